/** Binary search in `items`, which ascend by `key`. Returns -1 when all exceed `maxValue`. */
export function findLastIndexAtMost<Key extends string>(
  items: readonly Record<NoInfer<Key>, number>[],
  key: Key,
  maxValue: number,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (items[middleIndex][key] <= maxValue) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}
