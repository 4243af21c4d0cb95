import type { Account } from '../../domain/account';
import { GUEST_ID, type StoredRecord } from '../../domain/records';
import type { Settings } from '../../domain/settings';
import {
  DEVICE_ID,
  getRecordKey,
  getValueKey,
  type StorageEntry,
} from '../../services/storage/keyValueStorage';
import type { RECORD_KINDS } from '../../services/storage/recordKinds';

/** The contents of a phone's storage. The default is an onboarded guest with imperial units. */
export interface StoredState {
  account?: Account;
  settings?: Partial<Settings>;
  records?: Partial<Record<keyof typeof RECORD_KINDS, StoredRecord[]>>;
  /** The values of value stores, by name. */
  deviceValues?: Record<string, object>;
  ownerValues?: Record<string, object>;
}

export function createStorageEntries({
  account,
  settings,
  records = {},
  deviceValues,
  ownerValues = {},
}: StoredState): StorageEntry[] {
  const ownerId = account?.uid ?? GUEST_ID;
  const valuesByKey = new Map<string, object>();
  const allDeviceValues = {
    session: { account: account ? { uid: account.uid, email: account.email } : null },
    settings: { units: 'imperial', isOnboarded: true, ...settings },
    ...deviceValues,
  };
  for (const [name, value] of Object.entries(allDeviceValues))
    valuesByKey.set(getValueKey(DEVICE_ID, name), value);
  for (const [name, value] of Object.entries(ownerValues))
    valuesByKey.set(getValueKey(ownerId, name), value);
  for (const [kind, recordsOfKind] of Object.entries(records)) {
    for (const record of recordsOfKind)
      valuesByKey.set(getRecordKey(ownerId, kind, record.id), record);
  }
  return [...valuesByKey].map(([key, value]) => [key, JSON.stringify(value)]);
}
