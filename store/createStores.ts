import type { CatchDraft } from '../domain/catchForm/formValues';
import type { Catch } from '../domain/catches';
import type { IdentificationRequest } from '../domain/identificationRequests';
import type { Tombstone } from '../domain/records';
import type { Settings } from '../domain/settings';
import type { Spot } from '../domain/spots';
import type { TackleItem } from '../domain/tackle';
import type { UnitSystem } from '../domain/units';
import { DEVICE_ID, type KeyValueStorage } from '../services/storage/keyValueStorage';
import { RECORD_KINDS } from '../services/storage/recordKinds';
import { createRecordStore, type RecordStore } from './createRecordStore';
import { createValueStore, type ValueStore } from './createValueStore';

/** Shared by everyone who uses the phone, and read before the first screen. */
export interface DeviceStores {
  settings: ValueStore<Settings>;
}

/** The guest's or one account's data. Each store is read when it is first used. */
export interface OwnerStores {
  /** GUEST_ID or the account's uid. */
  ownerId: string;
  catches: RecordStore<Catch>;
  spots: RecordStore<Spot>;
  tackleItems: RecordStore<TackleItem>;
  tombstones: RecordStore<Tombstone>;
  drafts: RecordStore<CatchDraft>;
  identifications: RecordStore<IdentificationRequest>;
}

export type Stores = DeviceStores & OwnerStores;

export function createDeviceStores(storage: KeyValueStorage, units: UnitSystem): DeviceStores {
  return {
    settings: createValueStore<Settings>(storage, DEVICE_ID, 'settings', {
      units,
      isOnboarded: false,
    }),
  };
}

export function createOwnerStores(storage: KeyValueStorage, ownerId: string): OwnerStores {
  return {
    ownerId,
    catches: createRecordStore(storage, ownerId, RECORD_KINDS.catches),
    spots: createRecordStore(storage, ownerId, RECORD_KINDS.spots),
    tackleItems: createRecordStore(storage, ownerId, RECORD_KINDS.tackleItems),
    tombstones: createRecordStore(storage, ownerId, RECORD_KINDS.tombstones),
    drafts: createRecordStore(storage, ownerId, RECORD_KINDS.drafts),
    identifications: createRecordStore(storage, ownerId, RECORD_KINDS.identifications),
  };
}
