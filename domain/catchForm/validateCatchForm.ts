import { number } from 'yup';

import { CATCH_LIMITS, type Catch } from '../catches';
import { MINUTE_MS } from '../time';
import { buildCatch, type CatchFormContext } from './buildCatch';
import { hasSpecies, type CatchFormValues } from './formValues';

export type CatchFormError =
  | 'speciesRequired'
  | 'notNumber'
  | 'notPositive'
  | 'outOfRange'
  | 'timeRequired'
  | 'timeInFuture'
  | 'areaRequired';

export type CatchFormErrors = Partial<Record<keyof CatchFormValues, CatchFormError>>;

const CLOCK_TOLERANCE_MS = MINUTE_MS;

const waterTempSchema = number()
  .min(CATCH_LIMITS.minWaterTempC)
  .max(CATCH_LIMITS.maxWaterTempC)
  .nullable();

function validateSize(value: number | null, maxValue: number): CatchFormError | undefined {
  if (value === null) return undefined;
  if (Number.isNaN(value)) return 'notNumber';
  if (value <= 0) return 'notPositive';
  return value > maxValue ? 'outOfRange' : undefined;
}

function validateWeight(
  { weight, ounces }: CatchFormValues,
  { weightKg }: Catch,
): CatchFormError | undefined {
  // Pounds and ounces can add up to a positive weight although one of them is negative.
  const hasNegativePart = [weight, ounces].some((text) => text.trim().startsWith('-'));
  return hasNegativePart ? 'notPositive' : validateSize(weightKg, CATCH_LIMITS.maxWeightKg);
}

function validateWaterTemp(waterTempC: number | null): CatchFormError | undefined {
  if (Number.isNaN(waterTempC)) return 'notNumber';
  return waterTempSchema.isValidSync(waterTempC) ? undefined : 'outOfRange';
}

function validateTime(caughtAt: number | null, time: number): CatchFormError | undefined {
  if (caughtAt === null) return 'timeRequired';
  return caughtAt > time + CLOCK_TOLERANCE_MS ? 'timeInFuture' : undefined;
}

/** Returns an error for each invalid field, and an empty object when the form can be saved. */
export function validateCatchForm(
  values: CatchFormValues,
  context: CatchFormContext,
  isSpeciesOptional = false,
): CatchFormErrors {
  const record = buildCatch(values, context);
  const errors: CatchFormErrors = {
    speciesId: hasSpecies(values) || isSpeciesOptional ? undefined : 'speciesRequired',
    length: validateSize(record.lengthCm, CATCH_LIMITS.maxLengthCm),
    weight: validateWeight(values, record),
    depth: validateSize(record.depthM, CATCH_LIMITS.maxDepthM),
    waterTemp: validateWaterTemp(record.waterTempC),
    caughtAt: validateTime(values.caughtAt, context.time),
    sharedArea: record.shared && !record.sharedArea ? 'areaRequired' : undefined,
  };
  return Object.fromEntries(Object.entries(errors).filter(([, error]) => error));
}
