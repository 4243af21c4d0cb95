import type { IdentityProvider, SignInProviders } from '../../services/account/signInProviders';

/** Returns a provider whose unsigned token for email is accepted only by the Auth emulator. */
export function createFakeIdentityProvider(email: string): IdentityProvider {
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  return { requestToken: async () => ({ idToken }) };
}

export function createFakeSignInProviders(): SignInProviders {
  return {
    apple: createFakeIdentityProvider('apple@riffle.test'),
    google: createFakeIdentityProvider('google@riffle.test'),
  };
}
