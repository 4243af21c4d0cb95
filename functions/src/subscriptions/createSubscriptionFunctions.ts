import type { Firestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { object, string } from 'yup';

import { STORE_NAMES } from '../../../domain/subscription';
import { parseRequest } from '../requests/parseRequest';
import { requireUid } from '../requests/requireUid';
import { getAccountToken } from './accountTokens';
import type { StoreConfiguration } from './receiptVerifier';
import { recheckSubscriptions } from './recheckSubscriptions';
import { verifyReceipt } from './verifyReceipt';

const RECEIPT_TOKEN_MAX_LENGTH = 20_000;

const receiptSchema = object({
  store: string().required().oneOf(STORE_NAMES),
  token: string()
    .required()
    .max(RECEIPT_TOKEN_MAX_LENGTH)
    .matches(/^[\w-][\w.:-]*$/),
}).required();

export interface SubscriptionFunctionDependencies {
  firestore: Firestore;
  stores: StoreConfiguration;
}

export function createSubscriptionFunctions({
  firestore,
  stores,
}: SubscriptionFunctionDependencies): Record<string, unknown> {
  const { loadVerifier, secrets } = stores;
  const dependencies = { firestore, loadVerifier };
  return {
    getAccountToken: onCall((request) => getAccountToken(firestore, requireUid(request))),

    verifyReceipt: onCall({ secrets }, (request) => {
      const uid = requireUid(request);
      return verifyReceipt(
        dependencies,
        uid,
        parseRequest(receiptSchema, request.data),
        Date.now(),
      );
    }),

    recheckSubscriptions: onSchedule(
      { schedule: 'every 15 minutes', timeoutSeconds: 540, secrets },
      () => recheckSubscriptions(dependencies, Date.now()),
    ),
  };
}
