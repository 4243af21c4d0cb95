import { useTranslation } from 'react-i18next';

import type { SyncedKind, SyncedRecord } from '../domain/records';
import {
  deleteSyncedRecord,
  restoreSyncedRecord,
  type SyncedCollection,
} from '../services/storage/deleteSyncedRecord';
import { useStores } from './useStores';
import { useToast } from './useToast';
import { useWriteFeedback } from './useWriteFeedback';

/** Returns a function that deletes a record, offers undo under message, and tells if it did. */
export function useUndoableDelete(
  kind: SyncedKind,
): (record: SyncedRecord, message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useToast();
  const confirmWrite = useWriteFeedback();
  const collection: SyncedCollection<SyncedRecord> = {
    kind,
    records: stores[kind],
    tombstones: stores.tombstones,
  };

  return async (record, message) => {
    const isDeleted = await confirmWrite(deleteSyncedRecord(collection, record, Date.now()));
    const restoreRecord = (): unknown =>
      confirmWrite(restoreSyncedRecord(collection, record, Date.now()));
    if (isDeleted) showToast({ message, action: { label: t('undo'), onPress: restoreRecord } });
    return isDeleted;
  };
}
