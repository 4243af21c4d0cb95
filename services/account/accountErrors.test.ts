import { AccountError, getAccountErrorReason } from './accountErrors';

test.each([
  [
    "a function's reason before its code",
    { code: 'functions/unavailable', details: { reason: 'codeNotSent' } },
    'codeNotSent',
  ],
  ['an AccountError', new AccountError('passkeyRefused'), 'passkeyRefused'],
  ['a missing user as a wrong password', { code: 'auth/user-not-found' }, 'wrongPassword'],
  ['a timeout', { code: 'functions/deadline-exceeded' }, 'network'],
  ['a reason from a newer server', { details: { reason: 'newReason' } }, 'unknown'],
  ['a value that is not an error', null, 'unknown'],
])('getAccountErrorReason classifies %s', (_name, error, expected) => {
  expect(getAccountErrorReason(error)).toBe(expected);
});
