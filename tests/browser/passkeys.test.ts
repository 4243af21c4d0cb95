import { createSignInFunctions } from '../../functions/src/signIn/createSignInFunctions';
import { launchBrowser } from '../../scripts/browser/launchBrowser';
import { openPreview } from '../../scripts/browser/openPreview';
import {
  createAccountProject,
  expectRefusal,
  runCallable,
} from '../emulator/accounts/createAccountProject';

const ORIGIN = 'http://localhost';

const { auth, firestore, createUser } = await createAccountProject('passkeys');
const functions = createFunctionsFor(ORIGIN);
const browser = await launchBrowser();

afterAll(() => browser.close());

function createFunctionsFor(origin) {
  const getSettings = () => ({
    codes: null,
    passkeys: { relyingPartyId: 'localhost', origins: [origin] },
  });
  return createSignInFunctions({ auth, firestore, signIn: { getSettings, secrets: [] } });
}

async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('an angler adds a passkey, signs out, and signs in with it', async () => {
  const password = 'passkey-journey';
  const { uid, email } = await createUser({ password });
  const page = await openPreview(browser, { path: '/profile', login: { uid, email, password } });
  await addVirtualAuthenticator(page);

  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByText('Passkey added').waitFor();
  for (const name of [
    'Sign out',
    'Yes, sign out',
    'Sign in or join',
    '13 or older',
    'Use a passkey',
  ]) {
    await page.getByRole('button', { name, exact: true }).click();
  }

  await expect.poll(() => page.getByText(email).isVisible(), { timeout: 60_000 }).toBe(true);
});

test('an account with an unverified email cannot add a passkey', async () => {
  const caller = { uid: 'ana', claims: { email: 'ana@example.com', email_verified: false } };
  await expectRefusal(
    runCallable(functions.startPasskeyRegistration, null, caller),
    'emailUnverified',
  );
});

describe('a passkey assertion is refused', () => {
  let uid;
  let assertion;

  beforeEach(async () => {
    const page = await browser.newPage();
    await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto(ORIGIN);
    await addVirtualAuthenticator(page);
    ({ uid } = await createUser());

    const credential = await page.evaluate(
      async (options) => {
        const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
        return (await navigator.credentials.create({ publicKey })).toJSON();
      },
      await runCallable(functions.startPasskeyRegistration, null, { uid }),
    );
    await runCallable(functions.finishPasskeyRegistration, credential, { uid });
    assertion = await page.evaluate(
      async (options) => {
        const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
        return (await navigator.credentials.get({ publicKey })).toJSON();
      },
      await runCallable(functions.startPasskeySignIn),
    );
    await page.close();
  });

  test('when it is replayed', async () => {
    await runCallable(functions.finishPasskeySignIn, assertion);
    await expect(runCallable(functions.finishPasskeySignIn, assertion)).rejects.toThrow(
      'challenge',
    );
  });

  test('when it was made for another origin', async () => {
    const { finishPasskeySignIn } = createFunctionsFor('https://riffle.test');
    await expect(runCallable(finishPasskeySignIn, assertion)).rejects.toThrow('origin');
  });

  test('when its signature was altered', async () => {
    const signature = Buffer.from(assertion.response.signature, 'base64url');
    signature[signature.length - 1] ^= 1;
    assertion.response.signature = signature.toString('base64url');
    await expect(runCallable(functions.finishPasskeySignIn, assertion)).rejects.toThrow(
      'signature',
    );
  });

  test('when its account was deleted', async () => {
    await auth.deleteUser(uid);
    await expectRefusal(runCallable(functions.finishPasskeySignIn, assertion), 'passkeyRefused');
  });
});
