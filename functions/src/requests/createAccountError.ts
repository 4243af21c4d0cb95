import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';

import type { AccountErrorReason } from '../../../domain/signIn';

/** Returns an error whose details.reason selects the message that the app shows. */
export function createAccountError(
  code: FunctionsErrorCode,
  reason: AccountErrorReason,
  message: string,
): HttpsError {
  return new HttpsError(code, message, { reason });
}
