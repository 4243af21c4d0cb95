import { clampValue } from './arithmetic';
import type { Entitlement } from './profile';
import { DAY_MS, HOUR_MS } from './time';

/** The subscription's product id in both stores. */
export const PRO_PRODUCT_ID = 'riffle_pro';

export const STORE_NAMES = ['appStore', 'playStore'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export interface Receipt {
  store: StoreName;
  /** StoreKit's signed transaction (JWS), or Google Play's purchase token. */
  token: string;
}

export type SubscriptionState = 'active' | 'pending' | 'expired';

export interface SubscriptionStatus {
  /** A subscription whose renewal was cancelled stays active until expiresAt. */
  state: SubscriptionState;
  expiresAt: number | null;
}

/** The reply of the verifyReceipt function. */
export interface ReceiptVerdict {
  state: SubscriptionState;
  entitlement: Entitlement;
}

/** Both stores retry a failed renewal payment for up to this long. */
const BILLING_RETRY_MS = 60 * DAY_MS;

/** Returns status.state, except that an active subscription past its expiresAt is expired. */
export function getStateAt(status: SubscriptionStatus, time: number): SubscriptionState {
  const hasLapsed = status.state === 'active' && (status.expiresAt ?? 0) <= time;
  return hasLapsed ? 'expired' : status.state;
}

/** Returns what all the subscriptions of one account grant at time. */
export function calculateEntitlement(
  statuses: readonly SubscriptionStatus[],
  time: number,
): Entitlement {
  // A refunded subscription has ended although its expiresAt is in the future.
  const endTimes = statuses.flatMap(({ state, expiresAt }) => {
    if (expiresAt === null || state === 'pending') return [];
    return state === 'active' ? expiresAt : Math.min(expiresAt, time);
  });
  if (endTimes.length === 0) return { isPro: false, proExpiresAt: null };
  const proExpiresAt = Math.max(...endTimes);
  return { isPro: proExpiresAt > time, proExpiresAt };
}

/**
 * Returns when to query the store again, or null for never: at every scheduled run within an hour
 * of expiry, so that a renewal leaves no gap, and otherwise daily, for refunds and late payments.
 */
export function calculateRecheckTime(status: SubscriptionStatus, time: number): number | null {
  const { state, expiresAt } = status;
  if (state === 'pending') return time + HOUR_MS;
  if (expiresAt === null || time > expiresAt + BILLING_RETRY_MS) return null;
  if (time > expiresAt + HOUR_MS) return time + DAY_MS;
  return clampValue(expiresAt - HOUR_MS, time, time + DAY_MS);
}
