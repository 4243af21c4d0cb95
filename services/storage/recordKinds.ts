import type { CatchDraft } from '../../domain/catchForm/formValues';
import type { Catch } from '../../domain/catches';
import type { IdentificationRequest } from '../../domain/identificationRequests';
import type { StoredRecord, Tombstone } from '../../domain/records';
import type { Spot } from '../../domain/spots';
import type { TackleItem } from '../../domain/tackle';
import type { RecordKind } from './recordStorage';

const catches: RecordKind<Catch> = {
  name: 'catches',
  fieldTypes: {
    caughtAt: 'number',
    utcOffsetMinutes: 'number',
    conditions: 'object',
    notes: 'string',
    updatedAt: 'number',
  },
  compare: (a, b) => b.caughtAt - a.caughtAt || (a.id < b.id ? -1 : 1),
};

const spots: RecordKind<Spot> = {
  name: 'spots',
  fieldTypes: { name: 'string', lat: 'number', lon: 'number', createdAt: 'number' },
  compare: (a, b) => b.createdAt - a.createdAt,
};

const tackleItems: RecordKind<TackleItem> = {
  name: 'tackleItems',
  fieldTypes: { name: 'string', lureTypeId: 'string', color: 'string', addedAt: 'number' },
  compare: (a, b) => b.addedAt - a.addedAt,
};

const tombstones: RecordKind<Tombstone> = {
  name: 'tombstones',
  fieldTypes: { kind: 'string', updatedAt: 'number' },
  compare: (a, b) => b.updatedAt - a.updatedAt,
};

const drafts: RecordKind<CatchDraft> = {
  name: 'drafts',
  fieldTypes: { values: 'object', updatedAt: 'number' },
  compare: (a, b) => b.updatedAt - a.updatedAt,
};

const identifications: RecordKind<IdentificationRequest> = {
  name: 'identifications',
  fieldTypes: { mode: 'string', photo: 'object', status: 'string', createdAt: 'number' },
  compare: (a, b) => b.createdAt - a.createdAt,
};

/** The ids of spots whose deletion has begun, so that it resumes after the app is killed. */
const spotDeletions: RecordKind<StoredRecord> = {
  name: 'spotDeletions',
  fieldTypes: {},
  compare: () => 0,
};

/** Every kind of local record. Each is listed newest first. */
export const RECORD_KINDS = {
  catches,
  spots,
  spotDeletions,
  tackleItems,
  tombstones,
  drafts,
  identifications,
};
