import { splitIntoBatches } from '../../domain/batches';
import { DAY_MS } from '../../domain/time';
import type { PhotoFiles } from '../photoFiles';
import { DEVICE_ID, getValueKey, type KeyValueStorage } from './keyValueStorage';
import { READ_BATCH_SIZE } from './recordStorage';

// Matching the raw text covers every kind of record, and damaged records too.
export const PHOTO_REFERENCE_PATTERN = /"photoKey":"([^"]+)"/g;

/** Removes each photo file to which no stored record of any owner refers. */
export async function removeUnusedPhotos(
  storage: KeyValueStorage,
  photoFiles: PhotoFiles,
): Promise<void> {
  const unusedPhotoKeys = new Set(await photoFiles.listKeys());
  if (unusedPhotoKeys.size === 0) return;

  for (const keys of splitIntoBatches(await storage.getAllKeys(), READ_BATCH_SIZE)) {
    for (const [, json] of await storage.multiGet(keys)) {
      // A record was moved during the scan, so its photo may be in use under a key not listed.
      if (json === null) return;
      for (const [, photoKey = ''] of json.matchAll(PHOTO_REFERENCE_PATTERN)) {
        unusedPhotoKeys.delete(photoKey);
      }
    }
  }
  for (const photoKey of unusedPhotoKeys) await photoFiles.remove(photoKey);
}

/** Calls removeUnusedPhotos, which reads all of storage, at most once a day. */
export async function removeUnusedPhotosDaily(
  storage: KeyValueStorage,
  photoFiles: PhotoFiles,
  time: number,
): Promise<void> {
  const key = getValueKey(DEVICE_ID, 'photosCleanedAt');
  if (time - Number(await storage.getItem(key)) < DAY_MS) return;
  await removeUnusedPhotos(storage, photoFiles);
  await storage.multiSet([[key, String(time)]]);
}
