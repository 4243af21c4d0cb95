import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { splitIntoBatches } from '../../domain/batches';
import { GUEST_ID } from '../../domain/records';
import {
  BACKUP_FORMAT,
  BACKUP_KINDS,
  getPhotoPath,
  getRecordsPathPrefix,
  MANIFEST_PATH,
  type BackupKind,
  type BackupManifest,
} from '../../domain/transfer/backup/manifest';
import type { WriteChunk } from '../documents';
import type { PhotoFiles } from '../photoFiles';
import { reportError } from '../reportError';
import { getRecordKey, type KeyValueStorage } from '../storage/keyValueStorage';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '../storage/migrateStorage';
import { READ_BATCH_SIZE } from '../storage/recordStorage';
import { PHOTO_REFERENCE_PATTERN } from '../storage/removeUnusedPhotos';
import type { ReportProgress } from './progress';

export interface BackupSource {
  storage: KeyValueStorage;
  photoFiles: PhotoFiles;
  ownerId: string;
  time: number;
}

export interface BackupCounts {
  catches: number;
  spots: number;
  tackleItems: number;
  photos: number;
}

export interface BackupSummary {
  counts: BackupCounts;
  /** Photos to which a record refers and which this phone does not hold or cannot read. */
  missingPhotoCount: number;
}

/** The share of the progress bar that the records take. */
const RECORDS_FRACTION = 0.1;

/**
 * Writes the records and photos of ownerId as a ZIP archive, holding one batch or one photo at a
 * time. Records are copied as stored, without parsing, so this works when no screen can open them.
 */
export async function writeBackup(
  { storage, photoFiles, ownerId, time }: BackupSource,
  writeChunk: WriteChunk,
  reportProgress?: ReportProgress,
): Promise<BackupSummary> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeChunk(chunk);
  });
  // Entries are not compressed: photos are JPEG already, and deflate is slow without a JIT.
  function addEntry(path: string, bytes: Uint8Array): void {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }

  const allKeys = await storage.getAllKeys();
  const recordCounts = { catches: 0, spots: 0, tackleItems: 0, drafts: 0, identifications: 0 };
  const photoKeys = new Set<string>();
  for (const kind of BACKUP_KINDS) {
    const batches = splitIntoBatches(filterKeys(allKeys, ownerId, kind), READ_BATCH_SIZE);
    for (const [batchIndex, keys] of batches.entries()) {
      await reportProgress?.((RECORDS_FRACTION * recordCounts.catches) / allKeys.length);
      const lines = (await storage.multiGet(keys)).flatMap(([, json]) => json ?? []);
      const text = lines.join('\n');
      addEntry(`${getRecordsPathPrefix(kind)}${batchIndex + 1}.jsonl`, strToU8(text));
      recordCounts[kind] += lines.length;
      for (const [, photoKey = ''] of text.matchAll(PHOTO_REFERENCE_PATTERN))
        photoKeys.add(photoKey);
    }
  }

  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    formatVersion: Number(await storage.getItem(FORMAT_VERSION_KEY)) || FORMAT_VERSION,
    createdAt: time,
    recordCount: Object.values(recordCounts).reduce((sum, count) => sum + count),
  };
  addEntry(MANIFEST_PATH, strToU8(JSON.stringify(manifest)));

  let photoCount = 0;
  for (const photoKey of photoKeys) {
    await reportProgress?.(
      RECORDS_FRACTION + ((1 - RECORDS_FRACTION) * photoCount) / photoKeys.size,
    );
    if (!photoFiles.hasFile(photoKey)) continue;
    const bytes = await photoFiles.readBytes(photoFiles.getUri(photoKey)).catch(reportError);
    if (!bytes) continue;
    addEntry(getPhotoPath(photoKey), bytes);
    photoCount++;
  }
  zip.end();

  const { catches, spots, tackleItems } = recordCounts;
  return {
    counts: { catches, spots, tackleItems, photos: photoCount },
    missingPhotoCount: photoKeys.size - photoCount,
  };
}

/** The guest's keys are included, because an account adopts each kind only when it is first read. */
function filterKeys(keys: readonly string[], ownerId: string, kind: BackupKind): string[] {
  const ownerPrefix = getRecordKey(ownerId, kind, '');
  const guestPrefix = getRecordKey(GUEST_ID, kind, '');
  return keys.filter((key) => key.startsWith(ownerPrefix) || key.startsWith(guestPrefix));
}
