import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { LOOPBACK_HOST } from '../../../dev/addresses';
import { createEmulatorClient } from '../../../dev/createEmulatorClient';
import { createFakeIdentityProvider } from '../../../dev/fakes/createFakeSignInProviders';
import { createSampleRecords } from '../../../dev/seed/createSampleRecords';
import { FREE_LOGIN } from '../../../dev/seed/testLogins';
import { AccountError } from '../../../services/account/accountErrors';
import { requireUser } from '../../../services/account/requireUser';
import { signInWithPassword, signUpWithPassword } from '../../../services/account/signIn';
import { createTestServices } from '../../support/createTestServices';
import {
  enterText,
  pressControl,
  readStoredRecords,
  renderApp,
  signUp,
} from '../../support/renderApp';

const CATCH_COUNT = 2;

/** Opens the list of methods from the Pro screen, as a guest with catches. */
async function openSignIn(signInProviders = {}) {
  const services = createTestServices({ records: createSampleRecords(CATCH_COUNT) });
  Object.assign(services.signInProviders, signInProviders);
  await renderApp('/pro', services);
  await pressControl('Sign in to get Pro');
  await pressControl('13 or older');
  return services;
}

async function submitPassword({ email, password }) {
  await pressControl('Use a password');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

async function expectProScreenOfMember() {
  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeVisible();
}

function expectGuestWithCatches(services) {
  expect(services.firebase.getAuth().currentUser).toBeNull();
  expect(readStoredRecords(services, 'catches')).toHaveLength(CATCH_COUNT);
}

afterEach(() => jest.restoreAllMocks());

test('signing in with a password returns to the screen that asked for it', async () => {
  const { firebase } = await openSignIn();
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await signUpWithPassword(createTestServices().firebase, login);
  await submitPassword(login);

  await expectProScreenOfMember();
  expect(firebase.getAuth().currentUser.email).toBe(login.email);
});

test.each([
  ['apple', 'Continue with Apple'],
  ['google', 'Continue with Google'],
])('a new %s account chooses its public name', async (name, label) => {
  const services = await openSignIn({
    [name]: createFakeIdentityProvider(`${randomUUID()}@example.com`),
  });
  await pressControl(label);
  await enterText('Your name', ' Pike Mike ');
  await pressControl('Save name');

  await expectProScreenOfMember();
  const profileKey = `${services.firebase.getAuth().currentUser.uid}/values/profile`;
  await waitFor(() => expect(services.storage.values.get(profileKey)).toContain('"Pike Mike"'));
});

test('the sixth digit submits the code for the normalised number', async () => {
  const { firebase } = await openSignIn();
  await pressControl('Text me a code');
  const callFunction = jest.spyOn(firebase, 'callFunction');
  callFunction.mockResolvedValueOnce(null).mockRejectedValueOnce(new AccountError('wrongCode'));
  await enterText('Phone number', '+1 (612) 555-0142');
  await pressControl('Send code');
  await enterText('6-digit code', '482 913');

  await screen.findByText(/not the right code/);
  expect(callFunction).toHaveBeenLastCalledWith('verifySignInCode', {
    channel: 'phone',
    address: '+16125550142',
    code: '482913',
  });
});

test('a refused password leaves a guest with all catches', async () => {
  const services = await openSignIn();
  await submitPassword({ ...FREE_LOGIN, password: 'incorrect' });

  await screen.findByText('That email and password don’t match.');
  expectGuestWithCatches(services);
});

test.each([
  ['cancelled', async () => null],
  ['slow', () => new Promise(() => undefined)],
])('a guest can go back from a %s sign-in with all catches', async (_name, requestToken) => {
  const services = await openSignIn({ google: { requestToken } });
  await pressControl('Continue with Google');
  await pressControl('Back');

  await screen.findByRole('button', { name: 'Sign in to get Pro' });
  expectGuestWithCatches(services);
});

test('a method that is not configured is not offered', async () => {
  await openSignIn({ apple: null });

  await screen.findByRole('button', { name: 'Email me a code' });
  expect(screen.queryByRole('button', { name: /Apple|passkey/ })).toBeNull();
});

test('a child under 13 is offered no form, even by a deep link', async () => {
  await renderApp('/sign-in-password');
  await pressControl('Under 13');

  await screen.findByText('No account needed');
  expect(screen.queryByLabelText('Email')).toBeNull();
});

test("confirming one's identity refuses another account's password", async () => {
  const services = createTestServices();
  const uid = await signUp(services);
  await renderApp('/sign-in', services);
  await submitPassword(FREE_LOGIN);

  await screen.findByText(/That’s a different account/);
  expect(services.firebase.getAuth().currentUser.uid).toBe(uid);
});

test('a session survives a restart with no network', async () => {
  const values = new Map();
  const persistence = getReactNativePersistence({
    getItem: async (key) => values.get(key),
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  });
  const createAuth = (app) => initializeAuth(app, { persistence });
  const startClient = () =>
    createEmulatorClient({ host: LOOPBACK_HOST, appName: 'restart', createAuth });
  const firstClient = startClient();
  await signInWithPassword(firstClient, FREE_LOGIN);
  await deleteApp(firstClient.getAuth().app);
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  expect((await requireUser(startClient())).uid).toBe(FREE_LOGIN.uid);
});
