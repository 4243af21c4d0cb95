import { HttpsError } from 'firebase-functions/v2/https';
import { ValidationError, type Schema } from 'yup';

/** Returns data validated by schema, without unknown fields, or throws invalid-argument. */
export function parseRequest<T>(schema: Schema<T>, data: unknown): T {
  try {
    return schema.validateSync(data, { stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) throw new HttpsError('invalid-argument', error.message);
    throw error;
  }
}
