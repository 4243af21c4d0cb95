import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { FREE_LOGIN, PRO_LOGIN } from '../../../dev/seed/testLogins';
import type { AccountErrorReason } from '../../../domain/signIn';
import type { Scene } from '../scene';

/** A button to press, or a field and the text to enter. */
type Step = string | [label: string, text: string];

const OF_AGE = '13 or older';
const OPEN_PASSWORD = [OF_AGE, 'Use a password'];
const SEND_CODE: Step[] = [
  OF_AGE,
  'Email me a code',
  ['Email', 'sam.rivers@example.com'],
  'Send code',
];
const CONFIRM_DELETION = ['Delete my account', 'Yes, delete everything'];

function runSteps(...steps: Step[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const step of steps) {
      if (typeof step === 'string')
        await page.getByRole('button', { name: step, exact: true }).click();
      else await page.getByRole('textbox', { name: step[0], exact: true }).fill(step[1]);
    }
  };
}

/** Answers each named function with an error of that reason, or with success for null. */
function stubFunctions(
  reasons: Record<string, AccountErrorReason | null>,
): Scene['prepareContext'] {
  return async (context) => {
    for (const [name, reason] of Object.entries(reasons)) {
      const json = reason
        ? { error: { status: 'PERMISSION_DENIED', details: { reason } } }
        : { result: null };
      await context.route(`**/${name}`, (route) => route.fulfill({ json }));
    }
  };
}

async function signUp(page: Page, email: string, password: string): Promise<void> {
  await runSteps(...OPEN_PASSWORD, ['Email', email], ['Password', password])(page);
  await page.getByRole('radio', { name: 'I’m new' }).click();
  await runSteps('Create account')(page);
}

const SIGN_IN_SCENES: Scene[] = [
  { name: 'age-question', expectedText: 'Never lose a catch' },
  { name: 'under-age', act: runSteps('Under 13'), expectedText: 'No account needed' },
  { name: 'methods', act: runSteps(OF_AGE), expectedText: 'Use a passkey' },
  {
    name: 'methods-offline',
    async act(page) {
      await page.getByText(OF_AGE).waitFor();
      await page.context().setOffline(true);
      await runSteps(OF_AGE)(page);
    },
    expectedText: 'You’re offline',
  },
  {
    name: 'methods-failed',
    prepareContext: stubFunctions({ getSignInMethods: 'unknown' }),
    act: runSteps(OF_AGE),
    expectedText: 'didn’t load',
  },
  { name: 'confirm-identity', login: FREE_LOGIN, expectedText: 'Use a passkey' },
  {
    name: 'password-refused',
    act: runSteps(
      ...OPEN_PASSWORD,
      ['Email', FREE_LOGIN.email],
      ['Password', 'incorrect'],
      'Sign in',
    ),
    expectedText: 'don’t match',
  },
  {
    name: 'sign-up-invalid',
    act: (page) => signUp(page, 'sam@', 'short'),
    expectedText: 'Use at least',
  },
  {
    name: 'choose-name',
    act: (page) => signUp(page, `${randomUUID()}@example.com`, randomUUID()),
    expectedText: 'Pick your angler name',
  },
  {
    name: 'reset-password',
    act: runSteps(...OPEN_PASSWORD, 'Forgot your password?'),
    expectedText: 'Send link',
  },
  {
    name: 'reset-sent',
    act: runSteps(
      ...OPEN_PASSWORD,
      ['Email', FREE_LOGIN.email],
      'Forgot your password?',
      'Send link',
    ),
    expectedText: 'Check your email',
  },
  {
    name: 'phone-invalid',
    act: runSteps(OF_AGE, 'Text me a code', 'Send code'),
    expectedText: 'country code',
  },
  {
    name: 'code-entry',
    prepareContext: stubFunctions({ sendSignInCode: null }),
    act: runSteps(...SEND_CODE, ['6-digit code', '482']),
    expectedText: 'Check your email',
  },
  {
    name: 'code-refused',
    prepareContext: stubFunctions({ sendSignInCode: null, verifySignInCode: 'wrongCode' }),
    act: runSteps(...SEND_CODE, ['6-digit code', '482913']),
    expectedText: 'not the right code',
  },
];

const PROFILE_SCENES: Scene[] = [
  { name: 'section-guest', expectedText: 'fishing as a guest' },
  { name: 'section-pro', login: PRO_LOGIN, expectedText: 'Active until' },
  {
    name: 'section-edit-name',
    login: FREE_LOGIN,
    act: runSteps('Change your name'),
    expectedText: 'Save name',
  },
  {
    name: 'section-sign-out',
    login: FREE_LOGIN,
    act: runSteps('Sign out'),
    expectedText: 'Yes, sign out',
  },
];

const DELETION_SCENES: Scene[] = [
  { name: 'deletion', login: PRO_LOGIN, expectedText: 'doesn’t cancel Pro' },
  {
    name: 'deletion-confirm',
    login: FREE_LOGIN,
    act: runSteps('Delete my account'),
    expectedText: 'gone for good',
  },
  {
    name: 'deletion-old-session',
    login: FREE_LOGIN,
    prepareContext: stubFunctions({ deleteAccount: 'signInNotRecent' }),
    act: runSteps(...CONFIRM_DELETION),
    expectedText: 'sign in once more',
  },
  {
    name: 'deletion-done',
    login: FREE_LOGIN,
    prepareContext: stubFunctions({ deleteAccount: null }),
    act: runSteps(...CONFIRM_DELETION),
    expectedText: 'Your account is deleted',
  },
  { name: 'deletion-guest', expectedText: 'No account to delete' },
];

export async function createScenes(): Promise<Scene[]> {
  return [
    ...SIGN_IN_SCENES.map((scene) => ({ ...scene, path: '/sign-in' })),
    ...PROFILE_SCENES.map((scene) => ({ ...scene, path: '/profile' })),
    ...DELETION_SCENES.map((scene) => ({ ...scene, path: '/delete-account' })),
  ];
}
