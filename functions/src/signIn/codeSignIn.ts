import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  CODE_LIFETIME_MINUTES,
  type CodeRecipient,
  type SignInGrant,
} from '../../../domain/signIn';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { enforceRateLimit } from '../rateLimits/enforceRateLimit';
import { createAccountError } from '../requests/createAccountError';
import { createCodeStore } from './codeStore';
import type { Mail } from './mailer';
import { reclaimAccount } from './reclaimAccount';
import { requireSameAccount, type SignInCaller } from './signInCaller';
import type { CodeSettings } from './signInSettings';

const CALLER_SEND_LIMIT = { bucket: 'codeCaller', maxCount: 20, windowMs: HOUR_MS };
const CALLER_ATTEMPT_LIMIT = { bucket: 'codeAttempts', maxCount: 100, windowMs: HOUR_MS };
const RECIPIENT_LIMITS = [
  { bucket: 'codeRecipientHour', maxCount: 5, windowMs: HOUR_MS },
  { bucket: 'codeRecipientDay', maxCount: 10, windowMs: DAY_MS },
];

export interface CodeDependencies {
  auth: Auth;
  firestore: Firestore;
  settings: CodeSettings;
}

function getMailAddress({ channel, address }: CodeRecipient, settings: CodeSettings): string {
  if (channel === 'email') return address;
  if (settings.smsGatewayDomain) return `${address.slice(1)}@${settings.smsGatewayDomain}`;
  throw createAccountError('failed-precondition', 'methodUnavailable', 'smsGatewayDomain is null.');
}

function createCodeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Riffle code',
    text: [
      `${code} is your Riffle sign-in code. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      "Don't share it. If you didn't ask for it, ignore this message.",
    ].join('\n'),
  };
}

/** Sends a code without looking the recipient up, so that no reply can reveal an account. */
export async function sendSignInCode(
  { firestore, settings }: CodeDependencies,
  caller: SignInCaller,
  recipient: CodeRecipient,
): Promise<void> {
  const { ipAddress, time } = caller;
  const mailAddress = getMailAddress(recipient, settings);
  await enforceRateLimit(firestore, { ...CALLER_SEND_LIMIT, subject: ipAddress }, time);
  for (const limit of RECIPIENT_LIMITS) {
    await enforceRateLimit(firestore, { ...limit, subject: recipient.address }, time);
  }

  const code = await createCodeStore(firestore, settings.hashKey).issueCode(recipient, time);
  try {
    await settings.sendMail(createCodeMail(mailAddress, code));
  } catch (error) {
    logger.error(`sendMail failed for channel ${recipient.channel}.`, error);
    throw createAccountError('unavailable', 'codeNotSent', 'The SMTP server refused the message.');
  }
}

/** Returns a custom token for the recipient's account, which is created if there is none. */
export async function verifySignInCode(
  dependencies: CodeDependencies,
  caller: SignInCaller,
  { code, ...recipient }: CodeRecipient & { code: string },
): Promise<SignInGrant> {
  const { auth, firestore, settings } = dependencies;
  const { ipAddress, time } = caller;
  await enforceRateLimit(firestore, { ...CALLER_ATTEMPT_LIMIT, subject: ipAddress }, time);
  const codeStore = createCodeStore(firestore, settings.hashKey);
  const verdict = await codeStore.consumeCode(recipient, code, time);
  if (verdict !== 'accepted') {
    throw createAccountError('permission-denied', verdict, `code was refused: ${verdict}.`);
  }

  const isEmail = recipient.channel === 'email';
  const identifier = isEmail ? { email: recipient.address } : { phoneNumber: recipient.address };
  const [user] = (await auth.getUsers([identifier])).users;
  requireSameAccount(caller, user?.uid);
  if (user && isEmail && !user.emailVerified) await reclaimAccount(dependencies, user, time);

  const { uid } = user ?? (await auth.createUser({ ...identifier, emailVerified: isEmail }));
  return { customToken: await auth.createCustomToken(uid), isNewAccount: !user };
}
