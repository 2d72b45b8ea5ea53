/** Binary search for the last of the ascending `items` at or before `tick`. Returns -1 for none. */
export function findLastIndexAtTick(items: readonly { tick: number }[], tick: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (items[middleIndex].tick <= tick) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex - 1;
}
