import { useTranslation } from 'react-i18next';

import type { SyncedKind, SyncedRecord } from '../domain/records';
import { reportError } from '../services/reportError';
import {
  deleteSyncedRecord,
  restoreSyncedRecord,
  type SyncedCollection,
} from '../services/storage/deleteSyncedRecord';
import { useStores } from './useStores';
import { useToast } from './useToast';

/** Returns a function that deletes a record, offers undo under message, and tells if it did. */
export function useUndoableDelete(
  kind: SyncedKind,
): (record: SyncedRecord, message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useToast();
  const collection: SyncedCollection<SyncedRecord> = {
    kind,
    records: stores[kind],
    tombstones: stores.tombstones,
  };

  function handleError(error: unknown): false {
    reportError(error);
    showToast({ message: t('saveFailed') });
    return false;
  }

  return (record, message) =>
    deleteSyncedRecord(collection, record, Date.now()).then(() => {
      const restoreRecord = (): unknown =>
        restoreSyncedRecord(collection, record, Date.now()).catch(handleError);
      showToast({ message, action: { label: t('undo'), onPress: restoreRecord } });
      return true;
    }, handleError);
}
