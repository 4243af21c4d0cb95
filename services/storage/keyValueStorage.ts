export type StorageEntry = [key: string, value: string];

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: StorageEntry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The owner of values that belong to the phone and not to an account, such as the settings. */
export const DEVICE_ID = 'device';

export function getRecordKey(ownerId: string, kind: string, id: string): string {
  return `${ownerId}/${kind}/${id}`;
}

export function getValueKey(ownerId: string, name: string): string {
  return getRecordKey(ownerId, 'values', name);
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the parsed value of json, or undefined when json is missing or malformed. */
export function parseStoredJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}
