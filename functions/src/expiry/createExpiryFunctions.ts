import type { Firestore } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

/** Deletes the short-lived documents that expired before time. */
export async function deleteExpiredDocuments(firestore: Firestore, time: number): Promise<void> {
  const queries = [
    firestore.collection('uploads').where('expiresAt', '<', time),
    firestore.collection('rateLimits').where('expiresAt', '<', time),
    firestore.collection('signInCodes').where('expiresAt', '<', time),
    firestore.collection('passkeyChallenges').where('expiresAt', '<', time),
  ];
  const writer = firestore.bulkWriter();
  for (const query of queries) {
    for (const { ref } of (await query.select().get()).docs) void writer.delete(ref);
  }
  await writer.close();
}

export function createExpiryFunctions({ firestore }: { firestore: Firestore }): {
  purgeExpiredDocuments: ScheduleFunction;
} {
  return {
    purgeExpiredDocuments: onSchedule('every 60 minutes', () =>
      deleteExpiredDocuments(firestore, Date.now()),
    ),
  };
}
