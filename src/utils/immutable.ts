// Every function returns its first argument itself when nothing changes.

/** Shallow merge that ignores the undefined values in `changes`. */
export function mergeChanges<T extends object>(record: T, changes: Partial<NoInfer<T>>): T {
  const changedEntries = Object.entries(changes).filter(
    ([key, value]) => value !== undefined && value !== record[key as keyof T],
  );
  if (changedEntries.length === 0) return record;
  return { ...record, ...Object.fromEntries(changedEntries) };
}

export function mapItems<T>(items: T[], transform: (item: T) => T): T[] {
  const mappedItems = items.map(transform);
  return mappedItems.every((item, index) => item === items[index]) ? items : mappedItems;
}

export function filterItems<T>(items: T[], predicate: (item: T) => boolean): T[] {
  const filteredItems = items.filter(predicate);
  return filteredItems.length === items.length ? items : filteredItems;
}

/** `toIndex` is the item's index in the result. */
export function moveItem<T>(items: T[], fromIndex: number, toIndex: number): T[] {
  if (!(toIndex in items)) {
    throw new RangeError(`toIndex ${toIndex} is not an index of ${items.length} items`);
  }
  if (fromIndex === toIndex) return items;
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}
