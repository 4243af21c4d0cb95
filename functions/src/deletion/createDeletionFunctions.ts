import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { SECOND_MS } from '../../../domain/time';
import { requireUid } from '../requests/requireUid';
import {
  purgeAccount,
  requestAccountDeletion,
  resumeAccountDeletions,
  type DeletionDependencies,
} from './accountDeletion';

const timeoutSeconds = 540;

export function createDeletionFunctions(
  dependencies: DeletionDependencies,
): Record<string, unknown> {
  return {
    deleteAccount: onCall((request) => {
      const uid = requireUid(request);
      const signInTime = (request.auth?.token.auth_time ?? 0) * SECOND_MS;
      return requestAccountDeletion(dependencies, { uid, signInTime }, Date.now());
    }),

    purgeAccount: onDocumentCreated(
      { document: 'accountDeletions/{uid}', timeoutSeconds },
      ({ params }) => purgeAccount(dependencies, params.uid),
    ),

    resumeAccountDeletions: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds }, () =>
      resumeAccountDeletions(dependencies, Date.now()),
    ),
  };
}
