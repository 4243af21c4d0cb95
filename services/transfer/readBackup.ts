import { sumBy } from '../../domain/arithmetic';
import {
  BACKUP_KINDS,
  getPhotoPath,
  getRecordsPathPrefix,
  MANIFEST_PATH,
  manifestSchema,
  type BackupKind,
  type BackupManifest,
} from '../../domain/transfer/backup/manifest';
import { isValidRecord, type BackupRecords } from '../../domain/transfer/backup/recordSchemas';
import { TransferError } from '../../domain/transfer/transferError';
import type { DocumentReader } from '../documents';
import { parseStoredJson } from '../storage/keyValueStorage';
import { FORMAT_VERSION } from '../storage/migrateStorage';
import type { ReportProgress } from './progress';
import type { ZipEntry } from './zipDirectory';
import { listSafeEntries, readEntry } from './zipEntries';

export interface Backup {
  createdAt: number;
  records: BackupRecords;
  /** Records that failed their checksum or validation, and are left out of records. */
  damagedRecordCount: number;
  hasPhoto(photoKey: string): boolean;
  /** Reads from the archive, whose reader must still be open. Returns null for a damaged photo. */
  readPhoto(photoKey: string): Promise<Uint8Array | null>;
}

/** Records are held in memory. 100,000 catches take about 90 MB. */
const MAX_RECORDS_BYTES = 128 * 2 ** 20;

/** Reads and validates the records of a backup. Throws a TransferError for an unusable archive. */
export async function readBackup(
  reader: DocumentReader,
  reportProgress?: ReportProgress,
): Promise<Backup> {
  const entriesByPath = indexEntries(await listSafeEntries(reader));
  const manifest = await readManifest(reader, entriesByPath.get(MANIFEST_PATH));
  const listEntries = (kind: BackupKind): ZipEntry[] =>
    [...entriesByPath]
      .filter(([path]) => path.startsWith(getRecordsPathPrefix(kind)))
      .map(([, entry]) => entry);

  const byteCount = sumBy(BACKUP_KINDS.flatMap(listEntries), (entry) => entry.byteCount);
  if (byteCount > MAX_RECORDS_BYTES)
    throw new TransferError('unsafeArchive', `The records take ${byteCount} bytes`);

  const records: BackupRecords = {
    catches: [],
    spots: [],
    tackleItems: [],
    drafts: [],
    identifications: [],
  };
  let validCount = 0;
  async function readRecords<Kind extends BackupKind>(kind: Kind, entry: ZipEntry): Promise<void> {
    for (const [line] of (await readText(reader, entry)).matchAll(/[^\n]+/g)) {
      await reportProgress?.(validCount / Math.max(manifest.recordCount, 1));
      const value = parseStoredJson(line);
      if (!isValidRecord(kind, value)) continue;
      records[kind].push(value);
      validCount++;
    }
  }
  for (const kind of BACKUP_KINDS) {
    for (const entry of listEntries(kind)) await readRecords(kind, entry);
  }

  return {
    createdAt: manifest.createdAt,
    records,
    damagedRecordCount: Math.max(manifest.recordCount - validCount, 0),
    hasPhoto: (photoKey) => entriesByPath.has(getPhotoPath(photoKey)),
    async readPhoto(photoKey) {
      const entry = entriesByPath.get(getPhotoPath(photoKey));
      return entry ? readEntry(reader, entry) : null;
    },
  };
}

/** Paths are relative to the manifest, since a backup that was unzipped and zipped again is nested. */
function indexEntries(entries: ZipEntry[]): Map<string, ZipEntry> {
  const manifestPath = entries.find(({ path }) => path.split('/').pop() === MANIFEST_PATH)?.path;
  const rootPath = manifestPath?.slice(0, -MANIFEST_PATH.length) ?? '';
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(rootPath))
      .map((entry) => [entry.path.slice(rootPath.length), entry]),
  );
}

async function readManifest(
  reader: DocumentReader,
  entry: ZipEntry | undefined,
): Promise<BackupManifest> {
  if (!entry) throw new TransferError('notBackup', `The archive has no ${MANIFEST_PATH}`);
  const json = await readText(reader, entry);
  if (json === '') throw new TransferError('damagedArchive', `${MANIFEST_PATH} is damaged`);

  const manifest = parseStoredJson(json);
  if (!manifestSchema.isValidSync(manifest))
    throw new TransferError('notBackup', `${MANIFEST_PATH} is invalid`);
  if (manifest.formatVersion > FORMAT_VERSION) {
    throw new TransferError(
      'newerBackup',
      `formatVersion ${manifest.formatVersion} is newer than ${FORMAT_VERSION}`,
    );
  }
  return manifest;
}

/** Returns the empty string for a damaged entry. */
async function readText(reader: DocumentReader, entry: ZipEntry): Promise<string> {
  const bytes = await readEntry(reader, entry);
  return bytes ? new TextDecoder().decode(bytes) : '';
}
