import { getCatchPosition, type Catch } from '../catches';
import type { Position } from '../position';
import type { StoredRecord } from '../records';
import type { UnitSystem } from '../units';
import { formatMeasurements, type MeasurementTexts } from './measurements';

/** The fields that the form holds in the same form as a catch. */
export type CopiedFields = Pick<
  Catch,
  | 'id'
  | 'speciesId'
  | 'customSpeciesName'
  | 'aiConfidence'
  | 'isReleased'
  | 'tackleItemId'
  | 'lure'
  | 'spotId'
  | 'timeZone'
  | 'notes'
  | 'photoKey'
  | 'shared'
  | 'caption'
  | 'sharedArea'
>;

export interface CatchFormValues extends CopiedFields, MeasurementTexts {
  isLengthEstimated: boolean;
  /** Null until the angler enters it, for a photo that does not say when it was taken. */
  caughtAt: number | null;
  /** The position recorded by the photo or by the catch being edited. */
  position: Position | null;
  /** Where the phone was while the form was open. It applies only to a catch of about that time. */
  deviceFix: { position: Position; time: number } | null;
}

/** A half-filled form. Its id names the form: NEW_DRAFT_ID, or the id of the catch. */
export interface CatchDraft extends StoredRecord {
  values: CatchFormValues;
  updatedAt: number;
}

export const NEW_DRAFT_ID = 'new';

export function pickCopiedFields(source: CopiedFields): CopiedFields {
  const { id, speciesId, customSpeciesName, aiConfidence, isReleased, tackleItemId, lure } = source;
  const { spotId, timeZone, notes, photoKey, shared, caption, sharedArea } = source;
  return {
    id,
    speciesId,
    customSpeciesName,
    aiConfidence,
    isReleased,
    tackleItemId,
    lure,
    spotId,
    timeZone,
    notes,
    photoKey,
    shared,
    caption,
    sharedArea,
  };
}

export function toFormValues(record: Catch, units: UnitSystem): CatchFormValues {
  return {
    ...pickCopiedFields(record),
    ...formatMeasurements(record, units),
    isLengthEstimated: record.lengthSource === 'estimated',
    caughtAt: record.caughtAt,
    position: getCatchPosition(record),
    deviceFix: null,
  };
}

/** Returns the fields of values that differ from baseValues. */
export function findChangedFields(
  values: CatchFormValues,
  baseValues: CatchFormValues,
): Partial<CatchFormValues> {
  const fieldNames = Object.keys(values) as (keyof CatchFormValues)[];
  const changedNames = fieldNames.filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(baseValues[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}

export function hasSpecies(record: Pick<Catch, 'speciesId' | 'customSpeciesName'>): boolean {
  return record.speciesId !== null || record.customSpeciesName !== null;
}
