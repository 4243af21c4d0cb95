import { ACCOUNT_ERROR_REASONS, type AccountErrorReason } from '../../domain/signIn';

/** Has the same details.reason as the errors that the account functions return. */
export class AccountError extends Error {
  readonly details: { reason: AccountErrorReason };

  constructor(reason: AccountErrorReason, cause?: unknown) {
    super(`Account operation failed with reason ${reason}`, { cause });
    this.details = { reason };
  }
}

const REASONS_BY_CODE: Record<string, AccountErrorReason> = {
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongPassword',
  'auth/network-request-failed': 'network',
  'auth/operation-not-allowed': 'methodUnavailable',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-mismatch': 'wrongAccount',
  'auth/user-not-found': 'wrongPassword',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'wrongPassword',
  'functions/deadline-exceeded': 'network',
  // The Functions SDK reports a failed connection as "internal".
  'functions/internal': 'network',
  'functions/resource-exhausted': 'tooManyAttempts',
  'functions/unavailable': 'network',
  unavailable: 'network',
};

export function getAccountErrorReason(error: unknown): AccountErrorReason {
  const { code = '', details }: { code?: string; details?: { reason?: string } } = Object(error);
  const reason = ACCOUNT_ERROR_REASONS.find((candidate) => candidate === details?.reason);
  return reason ?? REASONS_BY_CODE[code] ?? 'unknown';
}
