import { splitIntoBatches } from '../../domain/batches';
import type { StoredRecord } from '../../domain/records';
import { getRecordKey, listKeys, parseStoredJson, type KeyValueStorage } from './keyValueStorage';

/** Records are read in batches, so that parsing never blocks the JavaScript thread for long. */
export const READ_BATCH_SIZE = 500;

export interface RecordKind<T extends StoredRecord> {
  name: string;
  /** The typeof of the fields without which a record counts as unreadable. */
  fieldTypes: { [Field in keyof T]?: 'string' | 'number' | 'object' };
  compare(a: T, b: T): number;
}

export interface ReadResult<T> {
  records: T[];
  /** The keys of damaged records, which stay in storage untouched. */
  unreadableKeys: string[];
}

/** Reads and writes one owner's records of one kind, each under its own key. */
export interface RecordStorage<T> {
  readAll(): Promise<ReadResult<T>>;
  write(records: readonly T[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

export function createRecordStorage<T extends StoredRecord>(
  storage: KeyValueStorage,
  ownerId: string,
  kind: RecordKind<T>,
): RecordStorage<T> {
  const getKey = (id: string): string => getRecordKey(ownerId, kind.name, id);
  const fieldTypes = Object.entries({ id: 'string', ...kind.fieldTypes });

  function isRecord(value: unknown): value is T {
    const fields: Record<string, unknown> = Object(value);
    return fieldTypes.every(
      ([name, type]) => fields[name] !== null && typeof fields[name] === type,
    );
  }

  return {
    async readAll() {
      const result: ReadResult<T> = { records: [], unreadableKeys: [] };
      for (const keys of splitIntoBatches(await listKeys(storage, getKey('')), READ_BATCH_SIZE)) {
        for (const [key, json] of await storage.multiGet(keys)) {
          const value = parseStoredJson(json);
          if (isRecord(value)) result.records.push(value);
          else result.unreadableKeys.push(key);
        }
      }
      return result;
    },
    async write(records) {
      if (records.length === 0) return;
      await storage.multiSet(records.map((record) => [getKey(record.id), JSON.stringify(record)]));
    },
    async remove(ids) {
      if (ids.length > 0) await storage.multiRemove(ids.map(getKey));
    },
  };
}
