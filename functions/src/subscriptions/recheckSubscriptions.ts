import * as logger from 'firebase-functions/logger';

import { splitIntoBatches } from '../../../domain/batches';
import type { LoadVerifier, StoreSubscription } from './receiptVerifier';
import { saveSubscription, type SubscriptionRecord } from './subscriptionRecords';
import type { SubscriptionDependencies } from './verifyReceipt';

const MAX_RECORDS_PER_RUN = 2000;
const CONCURRENCY = 20;

async function fetchSubscription(
  loadVerifier: LoadVerifier,
  { store, subscriptionId }: SubscriptionRecord,
): Promise<StoreSubscription | null> {
  try {
    return await (await loadVerifier(store)).getSubscription(subscriptionId);
  } catch (error) {
    logger.error(`getSubscription failed for store ${store}.`, error);
    return null;
  }
}

async function recheckSubscription(
  { firestore, loadVerifier }: SubscriptionDependencies,
  record: SubscriptionRecord,
  time: number,
): Promise<void> {
  // Without an answer from the store, the stored status stands and lapses at its expiresAt.
  const subscription = await fetchSubscription(loadVerifier, record);
  await saveSubscription(firestore, { ...record, ...subscription }, time);
  await subscription?.acknowledge?.();
}

/** Updates every subscription whose recheckAt has passed. One failure does not stop the others. */
export async function recheckSubscriptions(
  dependencies: SubscriptionDependencies,
  time: number,
): Promise<void> {
  const { docs } = await dependencies.firestore
    .collection('subscriptions')
    .where('recheckAt', '<=', time)
    .limit(MAX_RECORDS_PER_RUN)
    .get();
  for (const batch of splitIntoBatches(docs, CONCURRENCY)) {
    await Promise.all(
      batch.map((document) =>
        recheckSubscription(dependencies, document.data() as SubscriptionRecord, time).catch(
          (error: unknown) => logger.error(`Recheck of ${document.ref.path} failed.`, error),
        ),
      ),
    );
  }
}
