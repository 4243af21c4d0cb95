import { HttpsError, type CallableRequest } from 'firebase-functions/v2/https';

export function requireUid({ auth }: Pick<CallableRequest, 'auth'>): string {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  return auth.uid;
}
