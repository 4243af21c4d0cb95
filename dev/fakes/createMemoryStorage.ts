import type { KeyValueStorage, StorageEntry } from '../../services/storage/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The UTF-8 size of all keys and values written so far. */
  writtenByteCount: number;
}

export function createMemoryStorage(initialEntries: StorageEntry[] = []): MemoryStorage {
  const values = new Map(initialEntries);
  const storage: MemoryStorage = {
    values,
    writtenByteCount: 0,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        values.set(key, value);
        storage.writtenByteCount += new TextEncoder().encode(key + value).length;
      }
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
