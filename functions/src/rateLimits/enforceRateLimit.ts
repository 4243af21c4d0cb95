import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

export interface RateLimit {
  bucket: string;
  /** A uid, recipient or IP address. It is stored only as a hash. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

interface RateWindow {
  count: number;
  expiresAt: number;
}

/** Counts one request at time, or throws resource-exhausted when the window holds maxCount. */
export async function enforceRateLimit(
  firestore: Firestore,
  { bucket, subject, maxCount, windowMs }: RateLimit,
  time: number,
): Promise<void> {
  const id = createHash('sha256').update(`${bucket}:${subject}`).digest('hex');
  const reference = firestore.collection('rateLimits').doc(id);
  await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as RateWindow | undefined;
    const { count, expiresAt } =
      stored && stored.expiresAt > time ? stored : { count: 0, expiresAt: time + windowMs };
    if (count >= maxCount) {
      throw new HttpsError(
        'resource-exhausted',
        `${bucket} is limited to ${maxCount} requests in ${windowMs} ms`,
      );
    }
    transaction.set(reference, { count: count + 1, expiresAt });
  });
}
