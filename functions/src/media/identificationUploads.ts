import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { enforceRateLimit } from '../rateLimits/enforceRateLimit';
import { encodeStoredJpeg } from './encodeStoredJpeg';

/** Counted for each account, or for each IP address of guests. */
export const IDENTIFICATION_LIMIT = { maxCount: 200, windowMs: HOUR_MS };

const UPLOAD_LIFETIME_MS = 10 * MINUTE_MS;

/** Stores a photo that is never served and names no owner. Returns its key. */
export async function putIdentificationUpload(
  firestore: Firestore,
  callerId: string,
  imageBytes: Buffer,
  time: number,
): Promise<string> {
  await enforceRateLimit(
    firestore,
    { ...IDENTIFICATION_LIMIT, bucket: 'identificationUpload', subject: callerId },
    time,
  );
  const key = randomUUID();
  const jpeg = await encodeStoredJpeg(imageBytes);
  await firestore
    .collection('uploads')
    .doc(key)
    .create({ jpeg, expiresAt: time + UPLOAD_LIFETIME_MS });
  return key;
}

/** Returns the uploaded JPEG and deletes it. */
export async function consumeIdentificationUpload(
  firestore: Firestore,
  key: string,
): Promise<Buffer> {
  const reference = firestore.collection('uploads').doc(key);
  const jpeg: Buffer | undefined = (await reference.get()).get('jpeg');
  if (!jpeg) throw new HttpsError('not-found', `No upload has key ${key}`);
  await reference.delete();
  return jpeg;
}
