import {
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';

import { PRO_PRODUCT_ID } from '../../../domain/subscription';
import type { ReceiptVerifier, StoreSubscription } from './receiptVerifier';

// App Review buys in the sandbox. Xcode and LocalTesting are excluded because the library skips
// signature verification for them.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

// A receipt only identifies a subscription, whose status is then fetched from Apple over TLS.
const ENABLE_REVOCATION_CHECKS = false;

export interface AppStoreSettings {
  bundleId: string;
  appAppleId: number;
  /** DER-encoded. */
  rootCertificates: Buffer[];
  createClient: (environment: Environment) => AppStoreServerAPIClient;
}

async function decodeSubscription(
  verifier: SignedDataVerifier,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<StoreSubscription | null> {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (transaction.productId !== PRO_PRODUCT_ID) return null;

  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  const expiresAt = isInGracePeriod
    ? (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate
    : transaction.expiresDate;
  const isActive = (status === Status.ACTIVE || isInGracePeriod) && !transaction.revocationDate;
  return {
    state: isActive ? 'active' : 'expired',
    expiresAt: expiresAt ?? null,
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
  };
}

/** The subscription id is "ENVIRONMENT:ORIGINAL_TRANSACTION_ID". */
export function createAppStoreVerifier(settings: AppStoreSettings): ReceiptVerifier {
  const { bundleId, appAppleId, rootCertificates, createClient } = settings;

  function createDataVerifier(environment: Environment): SignedDataVerifier {
    return new SignedDataVerifier(
      rootCertificates,
      ENABLE_REVOCATION_CHECKS,
      environment,
      bundleId,
      appAppleId,
    );
  }

  return {
    async getSubscriptionId(signedTransaction) {
      for (const environment of ENVIRONMENTS) {
        const verifier = createDataVerifier(environment);
        try {
          const transaction = await verifier.verifyAndDecodeTransaction(signedTransaction);
          return `${environment}:${transaction.originalTransactionId}`;
        } catch (error) {
          if (!(error instanceof VerificationException)) throw error;
        }
      }
      return null;
    },

    async getSubscription(subscriptionId) {
      const [environment, transactionId] = subscriptionId.split(':') as [Environment, string];
      const response = await createClient(environment).getAllSubscriptionStatuses(transactionId);
      const item = response.data
        ?.flatMap((group) => group.lastTransactions ?? [])
        .find(({ originalTransactionId }) => originalTransactionId === transactionId);
      return item ? decodeSubscription(createDataVerifier(environment), item) : null;
    },
  };
}
