import { GUEST_ID } from '../../domain/records';
import { writeBackup } from '../../services/transfer/writeBackup';
import { createMemoryPhotoFiles } from '../fakes/createMemoryPhotoFiles';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { createStorageEntries, type StoredState } from './createStorageEntries';

/** Returns the backup that a phone in this state makes at time. */
export async function createBackupArchive(
  state: StoredState & { photos?: Record<string, Uint8Array> },
  time = Date.now(),
): Promise<Uint8Array> {
  const storage = createMemoryStorage(createStorageEntries(state));
  const photoFiles = createMemoryPhotoFiles(new Map(Object.entries(state.photos ?? {})));
  const chunks: Uint8Array[] = [];
  await writeBackup(
    { storage, photoFiles, ownerId: state.account?.uid ?? GUEST_ID, time },
    (chunk) => chunks.push(chunk),
  );
  return new Uint8Array(Buffer.concat(chunks));
}
