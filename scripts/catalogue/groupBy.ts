export type Group<Item> = [Item, ...Item[]];

/** Returns the groups of `items` with equal keys, in order of first occurrence. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}
