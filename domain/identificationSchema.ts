import { array, number, object, string } from 'yup';

import { LURE_TYPE_IDS } from './lures';
import type { Identification, IdentificationMode } from './recognition';

const candidateSchema = object({
  id: string().required(),
  confidence: number().min(0).max(1).required(),
});
const issueSchema = string().oneOf(['blurry', 'noSubject']).nullable().defined();
const lengthSchema = number().positive().required();

const SCHEMAS = {
  fish: object({
    mode: string().oneOf(['fish']).required(),
    candidates: array(candidateSchema).required(),
    issue: issueSchema,
    length: object({ lengthCm: lengthSchema, minCm: lengthSchema, maxCm: lengthSchema }).nullable(),
  }).required(),
  lure: object({
    mode: string().oneOf(['lure']).required(),
    candidates: array(
      candidateSchema.shape({
        lureTypeIds: array(string().oneOf(LURE_TYPE_IDS)).min(1).required(),
      }),
    ).required(),
    issue: issueSchema,
    similarProducts: array(
      object({ brand: string().defined(), model: string().defined() }),
    ).required(),
  }).required(),
};

/** Returns the reply of the identify function, or throws a ValidationError if it is malformed. */
export function parseIdentification(mode: IdentificationMode, reply: unknown): Identification {
  SCHEMAS[mode].validateSync(reply, { strict: true });
  return reply as Identification;
}
