import type { Catch } from '../catches';
import { getMediaKey } from '../media';
import type { SyncedRecord, Tombstone } from '../records';
import type { TackleItem } from '../tackle';

/** One version of a record as the server stores it. fields is null once the record is deleted. */
export interface SyncDocument {
  id: string;
  updatedAt: number;
  fields: Record<string, unknown> | null;
}

/** What a catch holds on a phone that has only downloaded it. */
export const CATCH_LOCAL_DEFAULTS = { spotId: null, lat: null, lon: null, needsConditions: false };

// These are allow-lists, so a field added to a record stays on the phone until it is listed here.
const CATCH_FIELD_NAMES = [
  'speciesId',
  'customSpeciesName',
  'aiConfidence',
  'lengthCm',
  'lengthSource',
  'weightKg',
  'waterTempC',
  'depthM',
  'isReleased',
  'tackleItemId',
  'lure',
  'caughtAt',
  'timeZone',
  'utcOffsetMinutes',
  'conditions',
  'notes',
  'photoKey',
  'mediaKey',
  'shared',
  'caption',
  'sharedArea',
] as const;
const TACKLE_FIELD_NAMES = [
  'lureProductId',
  'name',
  'lureTypeId',
  'color',
  'quantity',
  'addedAt',
] as const;

function toDocument<T extends SyncedRecord>(
  record: T,
  fieldNames: readonly (keyof T)[],
): SyncDocument {
  const fields = Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
  return { id: record.id, updatedAt: record.updatedAt, fields };
}

export function toCatchDocument(record: Catch): SyncDocument {
  const mediaKey = record.photoKey && getMediaKey(record.userId, record.photoKey);
  return toDocument({ ...record, mediaKey }, CATCH_FIELD_NAMES);
}

export function toTackleDocument(item: TackleItem): SyncDocument {
  return toDocument(item, TACKLE_FIELD_NAMES);
}

export function toTombstoneDocument({ id, updatedAt }: Tombstone): SyncDocument {
  return { id, updatedAt, fields: null };
}

/** The conflict rule: the later updatedAt wins, and a deletion wins a tie. */
export function isNewerDocument(candidate: SyncDocument, current: SyncDocument): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.fields === null && current.fields !== null;
}
