import { LOOPBACK_HOST, PORTS } from '../../../dev/addresses';
import { createFakeReceipt } from '../../../dev/fakes/fakeReceipts';
import { FREE_LOGIN, PRO_LOGIN } from '../../../dev/seed/testLogins';
import type { Profile } from '../../../domain/profile';
import { DAY_MS } from '../../../domain/time';
import type { BillingStatus } from '../../../services/billing';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

const receipt = createFakeReceipt('scene', 0);
const EXPIRED_PROFILE: Profile = {
  displayName: FREE_LOGIN.displayName,
  createdAt: 0,
  isPro: false,
  proExpiresAt: Date.now() - 12 * DAY_MS,
};

/** Runs statement in the page before the app starts, with the variable `services` in scope. */
function changeServices(statement: string): Scene['prepareContext'] {
  return (context) =>
    context.addInitScript(`window.overrideRiffleServices = (services) => { ${statement} }`);
}

function changeStatus(changes: Partial<BillingStatus>): Scene['prepareContext'] {
  return changeServices(`Object.assign(services.billing.status, ${JSON.stringify(changes)})`);
}

const SCENES: Scene[] = [
  { name: 'offer', expectedText: 'Restore purchase' },
  { name: 'guest', login: undefined, expectedText: 'Sign in to get Pro' },
  {
    name: 'loading',
    prepareContext: changeServices('services.billing.getStatus = () => new Promise(() => {})'),
    expectedText: 'Fish by the moon',
  },
  {
    name: 'store-failed',
    prepareContext: changeServices(
      'services.billing.getStatus = () => Promise.reject(new Error())',
    ),
    expectedText: 'couldn’t reach the app store',
  },
  {
    name: 'unavailable',
    prepareContext: changeServices('services.billing = null'),
    expectedText: 'Purchases aren’t available',
  },
  {
    name: 'pending',
    prepareContext: changeStatus({ isPurchasePending: true }),
    expectedText: 'Waiting for approval',
  },
  {
    name: 'purchase-cancelled',
    prepareContext: changeServices("services.billing.outcome = 'cancelled'"),
    act: pressButtons('Get Pro'),
    expectedText: 'You weren’t charged',
  },
  {
    name: 'nothing-to-restore',
    act: pressButtons('Restore purchase'),
    expectedText: 'didn’t find',
  },
  {
    name: 'active',
    login: PRO_LOGIN,
    prepareContext: changeStatus({ receipt, willRenew: true }),
    expectedText: 'It renews on',
  },
  {
    name: 'renewal-cancelled',
    login: PRO_LOGIN,
    prepareContext: changeStatus({ receipt }),
    expectedText: 'Pro won’t renew',
  },
  {
    name: 'expired',
    ownerValues: { profile: { profile: EXPIRED_PROFILE } },
    prepareContext: (context) =>
      context.route(`http://${LOOPBACK_HOST}:${PORTS.firestore}/**`, (route) => route.abort()),
    expectedText: 'Your Pro has ended',
  },
];

export async function createScenes(): Promise<Scene[]> {
  return SCENES.map((scene) => ({ path: '/pro', login: FREE_LOGIN, ...scene }));
}
