export type Group<Item> = [Item, ...Item[]];

export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Like Map.groupBy, which Node 20 lacks, except that items whose key is null are left out. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Map<string, Group<Item>> {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) addToGroup(groups, key, item);
  }
  return groups;
}

/** Returns the groups of items with equal keys, in order of first occurrence. */
export function splitIntoGroups<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null,
): Group<Item>[] {
  return [...groupBy(items, getKey).values()];
}
