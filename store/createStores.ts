import type { CatchDraft } from '../domain/catchForm/formValues';
import type { Catch } from '../domain/catches';
import { EMPTY_PLACE_SELECTION, type PlaceSelection } from '../domain/currentPlace';
import type { IdentificationRequest } from '../domain/identificationRequests';
import type { Profile } from '../domain/profile';
import type { StoredRecord, Tombstone } from '../domain/records';
import type { Settings } from '../domain/settings';
import type { Spot } from '../domain/spots';
import type { TackleItem } from '../domain/tackle';
import type { UnitSystem } from '../domain/units';
import type { WeatherCache } from '../domain/weather/weatherCache';
import { DEVICE_ID, type KeyValueStorage } from '../services/storage/keyValueStorage';
import { RECORD_KINDS } from '../services/storage/recordKinds';
import { createRecordStore, type RecordStore } from './createRecordStore';
import { createValueStore, type ValueStore } from './createValueStore';

/** Shared by everyone who uses the phone, and read before the first screen. */
export interface DeviceStores {
  settings: ValueStore<Settings>;
  placeSelection: ValueStore<PlaceSelection>;
  weatherCache: ValueStore<WeatherCache>;
}

/** The guest's or one account's data. Each store is read when it is first used. */
export interface OwnerStores {
  /** GUEST_ID or the account's uid. */
  ownerId: string;
  catches: RecordStore<Catch>;
  spots: RecordStore<Spot>;
  spotDeletions: RecordStore<StoredRecord>;
  tackleItems: RecordStore<TackleItem>;
  tombstones: RecordStore<Tombstone>;
  drafts: RecordStore<CatchDraft>;
  identifications: RecordStore<IdentificationRequest>;
  lastBackup: ValueStore<{ savedAt: number | null }>;
  profile: ValueStore<{ profile: Profile | null }>;
}

export type Stores = DeviceStores & OwnerStores;

export function createDeviceStores(storage: KeyValueStorage, units: UnitSystem): DeviceStores {
  return {
    settings: createValueStore<Settings>(storage, DEVICE_ID, 'settings', {
      units,
      isOnboarded: false,
    }),
    placeSelection: createValueStore(storage, DEVICE_ID, 'placeSelection', EMPTY_PLACE_SELECTION),
    weatherCache: createValueStore<WeatherCache>(storage, DEVICE_ID, 'weatherCache', {
      reports: [],
    }),
  };
}

export function createOwnerStores(storage: KeyValueStorage, ownerId: string): OwnerStores {
  return {
    ownerId,
    catches: createRecordStore(storage, ownerId, RECORD_KINDS.catches),
    spots: createRecordStore(storage, ownerId, RECORD_KINDS.spots),
    spotDeletions: createRecordStore(storage, ownerId, RECORD_KINDS.spotDeletions),
    tackleItems: createRecordStore(storage, ownerId, RECORD_KINDS.tackleItems),
    tombstones: createRecordStore(storage, ownerId, RECORD_KINDS.tombstones),
    drafts: createRecordStore(storage, ownerId, RECORD_KINDS.drafts),
    identifications: createRecordStore(storage, ownerId, RECORD_KINDS.identifications),
    lastBackup: createValueStore<{ savedAt: number | null }>(storage, ownerId, 'lastBackup', {
      savedAt: null,
    }),
    profile: createValueStore<{ profile: Profile | null }>(storage, ownerId, 'profile', {
      profile: null,
    }),
  };
}
