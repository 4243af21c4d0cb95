import { randomInt, randomUUID } from 'node:crypto';

import {
  GoogleAuthProvider,
  initializeAuth,
  linkWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { LOOPBACK_HOST } from '../../../dev/addresses';
import { createEmulatorClient } from '../../../dev/createEmulatorClient';
import { startMailServer } from '../../../dev/mail/startMailServer';
import { MINUTE_MS } from '../../../domain/time';
import { createCodeStore } from '../../../functions/src/signIn/codeStore';
import { createSignInFunctions } from '../../../functions/src/signIn/createSignInFunctions';
import { createSmtpSender } from '../../../functions/src/signIn/mailer';
import {
  createAccountProject,
  createEmail,
  expectRefusal,
  runCallable,
} from './createAccountProject';

const PASSWORD = 'first-registrant';

const { auth, firestore, createUser } = await createAccountProject('codes');
const clientAuth = createEmulatorClient({
  host: LOOPBACK_HOST,
  createAuth: initializeAuth,
}).getAuth();
const codesByRecipient = new Map();
const mailServer = await startMailServer({
  host: LOOPBACK_HOST,
  port: 0,
  onCode: ({ recipient, code }) => codesByRecipient.set(recipient, code),
});
const codes = {
  hashKey: 'test-key',
  sendMail: createSmtpSender(`smtp://${LOOPBACK_HOST}:${mailServer.port}`, 'codes@riffle.test'),
  smsGatewayDomain: 'sms.riffle.test',
};
const codeStore = createCodeStore(firestore, codes.hashKey);
const functions = createFunctionsWith(codes);

afterAll(() => mailServer.close());

function createFunctionsWith(codeSettings) {
  const getSettings = () => ({ codes: codeSettings, passkeys: null });
  return createSignInFunctions({ auth, firestore, signIn: { getSettings, secrets: [] } });
}

async function requestCode(address, caller) {
  await runCallable(functions.sendSignInCode, { channel: 'email', address }, caller);
  return codesByRecipient.get(address);
}

function submitCode(address, code, caller) {
  return runCallable(functions.verifySignInCode, { channel: 'email', address, code }, caller);
}

async function signInByCode(email) {
  const { customToken } = await submitCode(email, await requestCode(email));
  return (await signInWithCustomToken(clientAuth, customToken)).user;
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('signing in', () => {
  test('creates a verified account for a new email', async () => {
    const email = createEmail();
    expect(await signInByCode(email)).toMatchObject({ email, emailVerified: true });
  });

  test('opens the account that has the email', async () => {
    const { uid, email } = await createUser();
    expect((await signInByCode(email)).uid).toBe(uid);
  });

  test('works with a code sent through the SMS gateway', async () => {
    const digits = `1612${randomInt(1_000_000, 10_000_000)}`;
    const recipient = { channel: 'phone', address: `+${digits}` };
    await runCallable(functions.sendSignInCode, recipient);
    const code = codesByRecipient.get(`${digits}@sms.riffle.test`);
    const { customToken } = await runCallable(functions.verifySignInCode, { ...recipient, code });
    expect((await signInWithCustomToken(clientAuth, customToken)).user.phoneNumber).toBe(
      `+${digits}`,
    );
  });

  test("refuses another account's code to a user who is confirming theirs", async () => {
    const { email } = await createUser();
    await expectRefusal(
      submitCode(email, await requestCode(email), { uid: 'other' }),
      'wrongAccount',
    );
  });
});

describe('a code', () => {
  test('works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await submitCode(email, code);
    await expectRefusal(submitCode(email, code), 'codeExpired');
  });

  test.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'codeExpired'],
  ])('after %i ms is %s', async (time, expected) => {
    const recipient = { channel: 'email', address: createEmail() };
    const code = await codeStore.issueCode(recipient, 0);
    expect(await codeStore.consumeCode(recipient, code, time)).toBe(expected);
  });

  test.each([
    [4, 'accepted'],
    [5, 'codeExpired'],
  ])('after %i wrong attempts in parallel is %s', async (length, expected) => {
    const recipient = { channel: 'email', address: createEmail() };
    const code = await codeStore.issueCode(recipient, 0);
    await Promise.all(
      Array.from({ length }, () => codeStore.consumeCode(recipient, getWrongCode(code), 0)),
    );
    expect(await codeStore.consumeCode(recipient, code, 0)).toBe(expected);
  });

  test('is stored without its digits or its recipient', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const { docs } = await firestore.collection('signInCodes').get();
    const storedText = JSON.stringify(docs.map((document) => [document.id, document.data()]));
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });
});

describe('sending a code', () => {
  test('gives the same reply whether or not an account exists', async () => {
    const addresses = [(await createUser()).email, createEmail()];
    const replies = addresses.map((address) =>
      runCallable(functions.sendSignInCode, { channel: 'email', address }),
    );
    expect(await Promise.all(replies)).toEqual([undefined, undefined]);
  });

  test('is limited to 5 an hour for a recipient, however the address is capitalised', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count++) await requestCode(email);
    await expect(requestCode(email.toUpperCase())).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  test('is limited to 20 an hour for a caller', async () => {
    const { sendSignInCode } = createFunctionsWith({ ...codes, sendMail: vi.fn() });
    const caller = { ip: randomUUID() };
    const sendCode = () =>
      runCallable(sendSignInCode, { channel: 'email', address: createEmail() }, caller);
    for (let count = 0; count < 20; count++) await sendCode();
    await expect(sendCode()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('refuses an address with a second recipient', async () => {
    await expect(requestCode('a@example.com, b@example.com')).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('reports an SMTP failure', async () => {
    const { sendSignInCode } = createFunctionsWith({
      ...codes,
      sendMail: () => Promise.reject('550'),
    });
    await expectRefusal(
      runCallable(sendSignInCode, { channel: 'email', address: createEmail() }),
      'codeNotSent',
    );
  });
});

test.each([
  ['with SMTP and a gateway', codes, ['email', 'phone']],
  ['without a gateway', { ...codes, smsGatewayDomain: null }, ['email']],
  ['without SMTP', null, []],
])(
  'getSignInMethods lists the configured channels %s',
  async (_name, codeSettings, codeChannels) => {
    const { getSignInMethods } = createFunctionsWith(codeSettings);
    expect(await runCallable(getSignInMethods)).toEqual({ codeChannels, hasPasskeys: false });
  },
);

describe('when the owner of an unverified address signs in by code', () => {
  let email;
  let registrant;

  beforeAll(async () => {
    ({ email } = await createUser({ emailVerified: false, password: PASSWORD }));
    registrant = (await signInWithEmailAndPassword(clientAuth, email, PASSWORD)).user;
    await linkWithCredential(
      registrant,
      GoogleAuthProvider.credential(JSON.stringify({ sub: randomUUID() })),
    );
    // Revocation times are whole seconds.
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await signInByCode(email);
  });

  test("the registrant's password stops working", async () => {
    await expect(signInWithEmailAndPassword(clientAuth, email, PASSWORD)).rejects.toThrow(
      'wrong-password',
    );
  });

  test("the registrant's session is revoked", async () => {
    await expect(auth.verifyIdToken(registrant.accessToken, true)).rejects.toThrow('revoked');
  });

  test("the registrant's Google account is unlinked", async () => {
    const { providerData } = await auth.getUser(registrant.uid);
    expect(providerData.map(({ providerId }) => providerId)).toEqual(['password']);
  });

  test('the account is marked for the security rules', async () => {
    expect((await firestore.doc(`reclaimedAccounts/${registrant.uid}`).get()).exists).toBe(true);
  });
});

test('a verified account keeps its password after a sign-in by code', async () => {
  const { uid, email } = await createUser({ password: PASSWORD });
  await signInByCode(email);
  expect((await signInWithEmailAndPassword(clientAuth, email, PASSWORD)).user.uid).toBe(uid);
});
