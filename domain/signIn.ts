import { MINUTE_MS } from './time';

export const MIN_ACCOUNT_AGE_YEARS = 13;
export const PASSWORD_MIN_LENGTH = 8;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_MAX_ATTEMPT_COUNT = 5;

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

export const CODE_CHANNELS = ['email', 'phone'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

/** address is a lower-case email address or an E.164 phone number. */
export interface CodeRecipient {
  channel: CodeChannel;
  address: string;
}

/** The reply of the functions that complete a sign-in. */
export interface SignInGrant {
  customToken: string;
  isNewAccount: boolean;
}

/** The sign-in methods that depend on the functions' configuration. */
export interface ServerSignInMethods {
  codeChannels: CodeChannel[];
  hasPasskeys: boolean;
}

/** Why a sign-in, purchase or deletion failed. Functions send it as the error's details.reason. */
export const ACCOUNT_ERROR_REASONS = [
  'accountDisabled',
  'codeExpired',
  'codeNotSent',
  'emailInUse',
  'emailUnverified',
  'invalidReceipt',
  'methodUnavailable',
  'network',
  'passkeyRefused',
  'purchaseUnconfirmed',
  'receiptOfOtherAccount',
  'signInNotRecent',
  'tooManyAttempts',
  'unknown',
  'weakPassword',
  'wrongAccount',
  'wrongCode',
  'wrongPassword',
] as const;
export type AccountErrorReason = (typeof ACCOUNT_ERROR_REASONS)[number];

/** Returns whether a sign-in at signInTime is recent enough to delete the account at time. */
export function isRecentSignIn(signInTime: number, time: number): boolean {
  return time - signInTime <= RECENT_SIGN_IN_MS;
}
