import { array, date, object, string } from 'yup';

import { PRO_PRODUCT_ID, type SubscriptionState } from '../../../domain/subscription';
import type { ReceiptVerifier } from './receiptVerifier';

const REQUEST_TIMEOUT_MS = 15_000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** Any other state, an unknown one included, is expired. */
const STATES: Record<string, SubscriptionState> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const purchaseSchema = object({
  subscriptionState: string().required(),
  acknowledgementState: string(),
  externalAccountIdentifiers: object({ obfuscatedExternalAccountId: string() }),
  lineItems: array(object({ productId: string().required(), expiryTime: date() })).required(),
});

export interface PlayStoreSettings {
  apiUrl: string;
  packageName: string;
  getAccessToken: () => Promise<string | null | undefined>;
}

function requireSuccess(response: Response): Response {
  if (response.ok) return response;
  throw new Error(`The Google Play Developer API returned HTTP ${response.status}.`);
}

/** The subscription id is the purchase token, which Google Play keeps across renewals. */
export function createPlayStoreVerifier(settings: PlayStoreSettings): ReceiptVerifier {
  const { apiUrl, packageName, getAccessToken } = settings;

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      method,
      headers: { Authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    getSubscriptionId: async (purchaseToken) => purchaseToken,

    async getSubscription(purchaseToken) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendRequest('GET', `subscriptionsv2/${tokenPath}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      const purchase = await purchaseSchema.validate(await requireSuccess(response).json());
      const lineItem = purchase.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
      if (!lineItem) return null;

      // Google refunds a purchase that is not acknowledged within three days.
      async function acknowledge(): Promise<void> {
        const path = `subscriptions/${PRO_PRODUCT_ID}/${tokenPath}:acknowledge`;
        requireSuccess(await sendRequest('POST', path));
      }

      const state = STATES[purchase.subscriptionState] ?? 'expired';
      const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        state,
        expiresAt: lineItem.expiryTime?.getTime() ?? null,
        accountToken: purchase.externalAccountIdentifiers.obfuscatedExternalAccountId ?? null,
        ...(state === 'active' && isUnacknowledged && { acknowledge }),
      };
    },
  };
}
