import { splitIntoBatches } from '../../domain/batches';
import { DAY_MS } from '../../domain/time';
import type { PhotoFiles } from '../photoFiles';
import { DEVICE_ID, getValueKey, parseStoredJson, type KeyValueStorage } from './keyValueStorage';
import { READ_BATCH_SIZE } from './recordStorage';

// Matching the raw text covers every kind of record, and damaged records too.
export const PHOTO_REFERENCE_PATTERN = /"photoKey":"([^"]+)"/g;

const LAST_SCAN_KEY = getValueKey(DEVICE_ID, 'lastPhotoScan');

interface PhotoScan {
  time: number;
  unusedPhotoKeys: string[];
}

/** Returns the keys of the photo files to which no stored record of any owner refers. */
async function findUnusedPhotoKeys(
  storage: KeyValueStorage,
  photoFiles: PhotoFiles,
): Promise<string[]> {
  const unusedPhotoKeys = new Set(await photoFiles.listKeys());
  if (unusedPhotoKeys.size === 0) return [];

  for (const keys of splitIntoBatches(await storage.getAllKeys(), READ_BATCH_SIZE)) {
    for (const [, json] of await storage.multiGet(keys)) {
      // A record was moved during the scan, so its photo may be in use under a key not listed.
      if (json === null) return [];
      for (const [, photoKey = ''] of json.matchAll(PHOTO_REFERENCE_PATTERN))
        unusedPhotoKeys.delete(photoKey);
    }
  }
  return [...unusedPhotoKeys];
}

export async function removeUnusedPhotos(
  storage: KeyValueStorage,
  photoFiles: PhotoFiles,
): Promise<void> {
  for (const photoKey of await findUnusedPhotoKeys(storage, photoFiles))
    await photoFiles.remove(photoKey);
}

/**
 * Scans at most once a day, and removes the photos that two scans in a row found unused. One scan
 * is not enough while the app is in use: a photo is written before its record, and undo brings a
 * record back.
 */
export async function removeUnusedPhotosDaily(
  storage: KeyValueStorage,
  photoFiles: PhotoFiles,
  time: number,
): Promise<void> {
  const lastScan = parseStoredJson(await storage.getItem(LAST_SCAN_KEY)) as PhotoScan | undefined;
  if (lastScan && time - lastScan.time < DAY_MS) return;

  const unusedPhotoKeys = await findUnusedPhotoKeys(storage, photoFiles);
  for (const photoKey of unusedPhotoKeys) {
    if (lastScan?.unusedPhotoKeys.includes(photoKey)) await photoFiles.remove(photoKey);
  }
  await storage.multiSet([[LAST_SCAN_KEY, JSON.stringify({ time, unusedPhotoKeys })]]);
}
