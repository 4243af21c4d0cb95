import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { IdentityProvider, IdentityToken } from '../account/signInProviders';

async function requestToken(): Promise<IdentityToken | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken) throw new Error('Sign in with Apple returned no identityToken.');
    return { idToken: identityToken, rawNonce };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Returns null on Android, which has no system prompt for Sign in with Apple. */
export function createAppleProvider(): IdentityProvider | null {
  return Platform.OS === 'ios' ? { requestToken } : null;
}
