import { sumBy } from '../arithmetic';
import type { Catch } from '../catches';

/** The catches that share one value of some property. */
export interface CatchGroup<Key> {
  key: Key;
  count: number;
  /** The first member in input order, from which the group's name can be read. */
  example: Catch;
}

/** Groups catches by getKey, the largest group first. Catches whose key is null are left out. */
export function countCatchesBy<Key>(
  catches: readonly Catch[],
  getKey: (record: Catch) => Key | null,
): CatchGroup<Key>[] {
  const groupsByKey = new Map<Key, CatchGroup<Key>>();
  catches.forEach((record) => {
    const key = getKey(record);
    if (key === null) return;
    const group = groupsByKey.get(key);
    if (group) group.count++;
    else groupsByKey.set(key, { key, count: 1, example: record });
  });
  return [...groupsByKey.values()].sort((a, b) => b.count - a.count);
}

export function sumCounts(groups: readonly { count: number }[]): number {
  return sumBy(groups, ({ count }) => count);
}
