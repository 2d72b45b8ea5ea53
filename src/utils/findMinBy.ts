/** Returns the first of the non-empty `items` with the lowest cost. */
export function findMinBy<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}
