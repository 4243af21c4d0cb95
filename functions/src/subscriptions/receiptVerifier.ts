import type { GlobalOptions } from 'firebase-functions/v2';

import type { StoreName, SubscriptionStatus } from '../../../domain/subscription';

export interface StoreSubscription extends SubscriptionStatus {
  /** The UUID that the app attached to the purchase. Null for a purchase made outside the app. */
  accountToken: string | null;
  /** Present while the store waits for confirmation that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

/** One store's server API. Both methods return null for a refusal and throw for an outage. */
export interface ReceiptVerifier {
  /** Returns an id that is the same for every receipt of one subscription, renewals included. */
  getSubscriptionId(receiptToken: string): Promise<string | null>;
  getSubscription(subscriptionId: string): Promise<StoreSubscription | null>;
}

export type LoadVerifier = (store: StoreName) => Promise<ReceiptVerifier>;

export interface StoreConfiguration {
  loadVerifier: LoadVerifier;
  secrets: GlobalOptions['secrets'];
}
