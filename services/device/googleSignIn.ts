import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import type { IdentityProvider } from '../account/signInProviders';

const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Uses the authorization code flow with PKCE. clientId is this platform's OAuth client. */
export function createGoogleProvider(clientId: string): IdentityProvider {
  return {
    async requestToken() {
      const redirectUri = `${applicationId}:/oauthredirect`;
      const scopes = ['openid', 'email'];
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes,
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(ENDPOINTS);
      if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
      if (result.type !== 'success') return null;

      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code ?? '', extraParams },
        ENDPOINTS,
      );
      if (!idToken) throw new Error("Google's token response has no id_token.");
      return { idToken };
    },
  };
}
