import { DAY_MS } from '../../domain/time';
import type { Billing, BillingStatus, PurchaseResult } from '../../services/billing';
import { createFakeReceipt } from './fakeReceipts';

const SUBSCRIPTION_DURATION_MS = 365 * DAY_MS;

export interface FakeBilling extends Billing {
  /** The outcome of the next purchases. */
  outcome: PurchaseResult['outcome'];
  status: BillingStatus;
}

/** Returns a store that charges nothing. Its receipts are accepted only by loadFakeVerifier. */
export function createFakeBilling(): FakeBilling {
  const billing: FakeBilling = {
    outcome: 'purchased',
    status: {
      offer: {
        priceText: '$19.99',
        period: 'year',
        termsUrl: 'https://example.com/terms',
        privacyUrl: 'https://example.com/privacy',
      },
      receipt: null,
      willRenew: false,
      isPurchasePending: false,
      managementUrl: 'https://play.google.com/store/account/subscriptions',
    },

    async purchase(accountToken) {
      const { outcome } = billing;
      billing.status = { ...billing.status, isPurchasePending: outcome === 'pending' };
      if (outcome !== 'purchased') return { outcome };

      const receipt = createFakeReceipt(accountToken, Date.now() + SUBSCRIPTION_DURATION_MS);
      billing.status = { ...billing.status, receipt, willRenew: true };
      return { outcome, receipt };
    },
    restore: async () => billing.status.receipt,
    getStatus: async () => billing.status,
  };
  return billing;
}
