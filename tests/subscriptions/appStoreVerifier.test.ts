import { generateKeyPairSync } from 'node:crypto';

import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';

import { PRO_PRODUCT_ID } from '../../domain/subscription';
import { createAppStoreVerifier } from '../../functions/src/subscriptions/appStoreVerifier';
import { createAppStoreSigner } from './createAppStoreSigner';
import { startStoreMock } from './startStoreMock';

const BUNDLE_ID = 'app.riffle.test';
const TRANSACTION = {
  bundleId: BUNDLE_ID,
  environment: 'Production',
  productId: PRO_PRODUCT_ID,
  originalTransactionId: '1000',
  transactionId: '1007',
  expiresDate: 1_900_000_000_000,
  appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
};
const GRACE_PERIOD_END = TRANSACTION.expiresDate + 1_000_000;

const signer = await createAppStoreSigner();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

let store;
let verifier;

class LoopbackClient extends AppStoreServerAPIClient {
  makeFetchRequest(path, _query, method, body, headers) {
    return fetch(store.url + path, { method, body, headers });
  }
}

beforeEach(async () => {
  store = await startStoreMock();
  verifier = createAppStoreVerifier({
    bundleId: BUNDLE_ID,
    appAppleId: 1,
    rootCertificates: [signer.rootCertificate],
    createClient: (environment) =>
      new LoopbackClient(apiKey, 'key', 'issuer', BUNDLE_ID, environment),
  });
});

function getSubscriptionWith(status, transactionChanges = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: signer.signPayload({ ...TRANSACTION, ...transactionChanges }),
    signedRenewalInfo: signer.signPayload({
      environment: 'Production',
      gracePeriodExpiresDate: GRACE_PERIOD_END,
    }),
  };
  store.reply.body = { data: [{ lastTransactions: [lastTransaction] }] };
  return verifier.getSubscription('Production:1000');
}

describe('getSubscriptionId', () => {
  test.each(['Production', 'Sandbox'])(
    'identifies a %s receipt by its original transaction',
    async (environment) => {
      const receipt = signer.signPayload({ ...TRANSACTION, environment });
      expect(await verifier.getSubscriptionId(receipt)).toBe(`${environment}:1000`);
    },
  );

  test.each([
    ['of another app', { bundleId: 'com.example.other' }],
    ['from Xcode', { environment: 'Xcode' }],
  ])('refuses a receipt %s', async (_name, changes) => {
    const receipt = signer.signPayload({ ...TRANSACTION, ...changes });
    expect(await verifier.getSubscriptionId(receipt)).toBeNull();
  });

  test('refuses a receipt signed under another root certificate', async () => {
    const receipt = (await createAppStoreSigner()).signPayload(TRANSACTION);
    expect(await verifier.getSubscriptionId(receipt)).toBeNull();
  });

  test('refuses text that is not a JWS', async () => {
    expect(await verifier.getSubscriptionId('fake:token:1')).toBeNull();
  });
});

describe('getSubscription', () => {
  test('requests the subscription statuses with a bearer token', async () => {
    await getSubscriptionWith(Status.ACTIVE);
    expect(store.requests).toEqual([
      {
        method: 'GET',
        url: '/inApps/v1/subscriptions/1000',
        authorization: expect.stringMatching(/^Bearer ey/),
      },
    ]);
  });

  test('returns the expiry and account token of an active subscription', async () => {
    expect(await getSubscriptionWith(Status.ACTIVE)).toEqual({
      state: 'active',
      expiresAt: TRANSACTION.expiresDate,
      accountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
    });
  });

  test('stays active until the end of a grace period', async () => {
    expect(await getSubscriptionWith(Status.BILLING_GRACE_PERIOD)).toMatchObject({
      state: 'active',
      expiresAt: GRACE_PERIOD_END,
    });
  });

  test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])(
    'reports status %s as expired',
    async (name) => {
      expect((await getSubscriptionWith(Status[name])).state).toBe('expired');
    },
  );

  test('reports a refunded transaction as expired', async () => {
    expect((await getSubscriptionWith(Status.ACTIVE, { revocationDate: 1 })).state).toBe('expired');
  });

  test('refuses another product', async () => {
    expect(await getSubscriptionWith(Status.ACTIVE, { productId: 'other' })).toBeNull();
  });

  test('throws when the store is down', async () => {
    store.reply.status = 503;
    await expect(verifier.getSubscription('Production:1000')).rejects.toMatchObject({
      httpStatusCode: 503,
    });
  });
});
