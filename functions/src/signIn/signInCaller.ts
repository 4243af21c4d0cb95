import type { CallableRequest } from 'firebase-functions/v2/https';

import { createAccountError } from '../requests/createAccountError';
import { getCallerAddress } from '../requests/getCallerAddress';

export interface SignInCaller {
  /** Null for a guest. A signed-in caller is confirming their identity. */
  uid: string | null;
  ipAddress: string;
  time: number;
}

export function getSignInCaller(request: CallableRequest): SignInCaller {
  return { uid: request.auth?.uid ?? null, ipAddress: getCallerAddress(request), time: Date.now() };
}

/** Stops a signed-in caller from being switched to another account while confirming theirs. */
export function requireSameAccount(caller: SignInCaller, uid: string | undefined): void {
  if (caller.uid === null || caller.uid === uid) return;
  const message = 'The credential does not belong to the signed-in uid.';
  throw createAccountError('permission-denied', 'wrongAccount', message);
}
