import type { Receipt } from '../domain/subscription';

export interface Offer {
  /** Formatted by the store in the buyer's currency, such as "$29.99". */
  priceText: string;
  period: 'month' | 'year';
  /** Both stores require these two links beside a subscription's price. */
  termsUrl: string;
  privacyUrl: string;
}

export interface BillingStatus {
  /** Null when the store cannot sell the product on this phone. */
  offer: Offer | null;
  /** The receipt of the store account's current subscription. */
  receipt: Receipt | null;
  /** Whether that subscription renews. False once it has been cancelled in the store. */
  willRenew: boolean;
  /** Whether a purchase awaits a parent's approval or a slow payment method. */
  isPurchasePending: boolean;
  /** The store's page for changing or cancelling subscriptions. */
  managementUrl: string;
}

export type PurchaseResult =
  { outcome: 'purchased'; receipt: Receipt } | { outcome: 'pending' | 'cancelled' };

/** The app store's billing for PRO_PRODUCT_ID. Only the server's verdict on a receipt grants Pro. */
export interface Billing {
  /** accountToken is StoreKit's appAccountToken, or Google Play's obfuscatedAccountId. */
  purchase(accountToken: string): Promise<PurchaseResult>;
  /** Returns the latest receipt, or null. The store may ask for its password. */
  restore(): Promise<Receipt | null>;
  /** Never prompts. */
  getStatus(): Promise<BillingStatus>;
}
