import type { Firestore } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { deleteDocuments } from '../deletion/deleteDocuments';

/** Deletes the short-lived documents that expired before time. */
export async function deleteExpiredDocuments(firestore: Firestore, time: number): Promise<void> {
  const queries = [
    firestore.collection('uploads').where('expiresAt', '<', time),
    firestore.collection('rateLimits').where('expiresAt', '<', time),
    firestore.collection('signInCodes').where('expiresAt', '<', time),
    firestore.collection('passkeyChallenges').where('expiresAt', '<', time),
  ];
  await Promise.all(queries.map(deleteDocuments));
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
