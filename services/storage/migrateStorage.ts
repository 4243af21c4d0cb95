import type { KeyValueStorage } from './keyValueStorage';

/** Converts storage to the next format version. It runs again if the app is killed during it. */
export type Migration = (storage: KeyValueStorage) => Promise<void>;

export const FORMAT_VERSION_KEY = 'formatVersion';

/** The migration at index i converts format version i + 1 to i + 2. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export async function migrateStorage(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  const currentVersion = migrations.length + 1;
  if (storedVersion === null) {
    await storage.multiSet([[FORMAT_VERSION_KEY, String(currentVersion)]]);
    return;
  }
  if (Number(storedVersion) > currentVersion) {
    throw new Error(`Stored format version ${storedVersion} is newer than ${currentVersion}`);
  }
  for (let version = Number(storedVersion); version < currentVersion; version++) {
    await migrations[version - 1]?.(storage);
    await storage.multiSet([[FORMAT_VERSION_KEY, String(version + 1)]]);
  }
}
