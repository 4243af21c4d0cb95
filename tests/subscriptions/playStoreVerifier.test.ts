import { PRO_PRODUCT_ID } from '../../domain/subscription';
import { createPlayStoreVerifier } from '../../functions/src/subscriptions/playStoreVerifier';
import { startStoreMock } from './startStoreMock';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.riffle.test/purchases';
const PURCHASE = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token' },
  lineItems: [{ productId: PRO_PRODUCT_ID, expiryTime: '2028-01-08T12:00:00.123456789Z' }],
};

let store;
let verifier;

beforeEach(async () => {
  store = await startStoreMock();
  verifier = createPlayStoreVerifier({
    apiUrl: store.url,
    packageName: 'app.riffle.test',
    getAccessToken: async () => 'access-token',
  });
});

function getSubscriptionWith(changes = {}) {
  store.reply.body = { ...PURCHASE, ...changes };
  return verifier.getSubscription('abc.123');
}

test('requests the purchase with a bearer token', async () => {
  await getSubscriptionWith();
  expect(store.requests).toEqual([
    {
      method: 'GET',
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/abc.123`,
      authorization: 'Bearer access-token',
    },
  ]);
});

test('returns the expiry and account token of an active subscription', async () => {
  expect(await getSubscriptionWith()).toEqual({
    state: 'active',
    expiresAt: Date.UTC(2028, 0, 8, 12, 0, 0, 123),
    accountToken: 'account-token',
  });
});

test('returns no account token for a purchase made outside the app', async () => {
  const subscription = await getSubscriptionWith({ externalAccountIdentifiers: undefined });
  expect(subscription.accountToken).toBeNull();
});

test.each([
  ['IN_GRACE_PERIOD', 'active'],
  ['CANCELED', 'active'],
  ['PENDING', 'pending'],
  ['ON_HOLD', 'expired'],
  ['PAUSED', 'expired'],
  ['EXPIRED', 'expired'],
  ['NOT_YET_DEFINED', 'expired'],
])('reports state %s as %s', async (name, expected) => {
  const subscription = await getSubscriptionWith({
    subscriptionState: `SUBSCRIPTION_STATE_${name}`,
  });
  expect(subscription.state).toBe(expected);
});

test('acknowledges a new purchase', async () => {
  const subscription = await getSubscriptionWith({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  });
  await subscription.acknowledge();
  expect(store.requests.at(-1)).toMatchObject({
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/${PRO_PRODUCT_ID}/tokens/abc.123:acknowledge`,
  });
});

test('refuses another product', async () => {
  expect(await getSubscriptionWith({ lineItems: [{ productId: 'other' }] })).toBeNull();
});

test('refuses a token that the store does not know', async () => {
  store.reply.status = 410;
  expect(await getSubscriptionWith()).toBeNull();
});

test('throws when the store is down', async () => {
  store.reply.status = 503;
  await expect(getSubscriptionWith()).rejects.toThrow('HTTP 503');
});

test('throws for a malformed reply', async () => {
  await expect(getSubscriptionWith({ lineItems: 7 })).rejects.toThrow('lineItems');
});
