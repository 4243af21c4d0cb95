import type { Receipt } from '../../domain/subscription';
import type { ReceiptVerifier } from '../../functions/src/subscriptions/receiptVerifier';

const TOKEN_PATTERN = /^fake:([\w-]+):(\d+)$/;

export function createFakeReceipt(accountToken: string, expiresAt: number): Receipt {
  return { store: 'playStore', token: `fake:${accountToken}:${expiresAt}` };
}

/** Returns a verifier that accepts the receipts of createFakeReceipt and no others. */
export async function loadFakeVerifier(): Promise<ReceiptVerifier> {
  return {
    getSubscriptionId: async (token) => token,
    async getSubscription(token) {
      const [, accountToken, expiresAt] = TOKEN_PATTERN.exec(token) ?? [];
      return accountToken ? { state: 'active', expiresAt: Number(expiresAt), accountToken } : null;
    },
  };
}
