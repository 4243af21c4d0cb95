import { Platform } from 'react-native';

import type { SignInProviders } from '../account/signInProviders';
import { createAppleProvider } from './appleSignIn';
import { createGoogleProvider } from './googleSignIn';

export interface ProviderSettings {
  hasAppleSignIn: boolean;
  googleClientIds: { ios?: string; android?: string };
}

export function createSignInProviders(settings: ProviderSettings): SignInProviders {
  const googleClientId = Platform.select(settings.googleClientIds);
  return {
    apple: settings.hasAppleSignIn ? createAppleProvider() : null,
    google: googleClientId ? createGoogleProvider(googleClientId) : null,
  };
}
