import { create, get, isSupported } from 'react-native-passkeys';

import type { PasskeyProvider } from '../account/signInProviders';

/** The module identifies a cancellation by code on iOS, and only by message on Android. */
function resolveCancellation(error: { code?: string; message?: string }): null {
  if (error.code === 'ERR_USER_CANCELLED' || error.message === 'UserCancelled') return null;
  throw error;
}

/** Returns null before iOS 15 and Android 9. */
export function createPasskeyProvider(): PasskeyProvider | null {
  if (!isSupported()) return null;
  return {
    createCredential: (options) =>
      create(options as Parameters<typeof create>[0]).catch(resolveCancellation),
    getCredential: (options) =>
      get(options as Parameters<typeof get>[0]).catch(resolveCancellation),
  };
}
