import { configure, screen } from '@testing-library/react-native';

import { FUNCTION_TIMEOUT_MS } from '../../../constants/config';
import { createFakeReceipt } from '../../../dev/fakes/fakeReceipts';
import { createSampleRecords } from '../../../dev/seed/createSampleRecords';
import { createStorageEntries } from '../../../dev/seed/createStorageEntries';
import { HOUR_MS } from '../../../domain/time';
import { AccountError } from '../../../services/account/accountErrors';
import { createAngler } from '../../support/createAngler';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, readStoredRecords, renderApp } from '../../support/renderApp';

// A purchase waits for the cold starts of two functions.
configure({ asyncUtilTimeout: FUNCTION_TIMEOUT_MS });

/** Returns a new signed-in user with one catch on the phone. */
async function createMember({ isOnline = true, ownerValues = {} } = {}) {
  const { uid, services } = await createAngler('Sam', { isOnline });
  const records = { catches: createSampleRecords(1, uid).catches };
  await services.storage.multiSet(
    createStorageEntries({ account: { uid, email: null }, records, ownerValues }),
  );
  return { uid, services };
}

/** Makes the first call of the named function fail with reason. */
function failFirstCall({ firebase }, functionName, reason) {
  const { callFunction } = firebase;
  const callOnce = jest.fn(callFunction).mockRejectedValueOnce(new AccountError(reason));
  firebase.callFunction = (name, data) =>
    (name === functionName ? callOnce : callFunction)(name, data);
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Yes, delete everything');
}

describe('Pro', () => {
  test.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
  ])('a %s purchase is explained', async (outcome, expectedText) => {
    const { services } = await createMember();
    services.billing.outcome = outcome;
    await renderApp('/pro', services);
    await pressControl(/^Get Pro/);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('a purchase whose verification failed is submitted again', async () => {
    const { services } = await createMember();
    failFirstCall(services, 'verifyReceipt', 'network');
    await renderApp('/pro', services);
    await pressControl(/^Get Pro/);

    expect(await screen.findByText('You’re a Pro angler')).toBeVisible();
  });

  test('restoring a purchase grants Pro', async () => {
    const { uid, services } = await createMember();
    services.billing.restore = async () => createFakeReceipt(uid, Date.now() + HOUR_MS);
    await renderApp('/pro', services);
    await pressControl('Restore purchase');

    expect(await screen.findByText('You’re a Pro angler')).toBeVisible();
  });

  test.each([
    ['holds before', HOUR_MS, 'You’re a Pro angler'],
    ['ends after', -HOUR_MS, 'Your Pro has ended'],
  ])('offline, it %s proExpiresAt', async (_name, remainingMs, expectedText) => {
    const profile = {
      displayName: 'Sam',
      createdAt: 0,
      isPro: true,
      proExpiresAt: Date.now() + remainingMs,
    };
    const { services } = await createMember({
      isOnline: false,
      ownerValues: { profile: { profile } },
    });
    await renderApp('/pro', services);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('a build without billing says that purchases are unavailable', async () => {
    await renderApp('/pro', { ...createTestServices(), billing: null });

    expect(await screen.findByText('Purchases aren’t available')).toBeVisible();
  });
});

describe('deleting the account', () => {
  test('removes its local data at once', async () => {
    const { uid, services } = await createMember();
    await renderApp('/delete-account', services);
    await confirmDeletion();

    await screen.findByText('Your account is deleted');
    expect(JSON.stringify([...services.storage.values])).not.toContain(uid);
  });

  test('keeps local data until the sign-in is renewed', async () => {
    const { uid, services } = await createMember();
    failFirstCall(services, 'deleteAccount', 'signInNotRecent');
    await renderApp('/delete-account', services);
    await confirmDeletion();

    await screen.findByRole('button', { name: 'Confirm it’s you' });
    expect(readStoredRecords(services, 'catches', uid)).toHaveLength(1);
  });
});
