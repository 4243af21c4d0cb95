import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { onCall, type CallableRequest } from 'firebase-functions/v2/https';
import { object, string } from 'yup';

import { CODE_CHANNELS, type CodeRecipient } from '../../../domain/signIn';
import { addressSchemas, codeSchema } from '../../../domain/signInSchemas';
import { createAccountError } from '../requests/createAccountError';
import { parseRequest } from '../requests/parseRequest';
import { requireUid } from '../requests/requireUid';
import { sendSignInCode, verifySignInCode } from './codeSignIn';
import {
  finishPasskeyRegistration,
  finishPasskeySignIn,
  startPasskeyRegistration,
  startPasskeySignIn,
  type SignedInCaller,
} from './passkeys';
import { getSignInCaller } from './signInCaller';
import { listSignInMethods, type SignInConfiguration } from './signInSettings';

export interface SignInDependencies {
  auth: Auth;
  firestore: Firestore;
  signIn: SignInConfiguration;
}

const channelSchema = object({ channel: string().required().oneOf(CODE_CHANNELS) }).required();
const credentialSchema = object({ id: string().required() }).required();

function parseRecipient({ data }: CallableRequest): CodeRecipient {
  const { channel } = parseRequest(channelSchema, data);
  const { address } = parseRequest(object({ address: addressSchemas[channel] }), data);
  return { channel, address };
}

/** Refuses an unverified email: a passkey would let its registrant back in after a reclaim. */
function requireVerifiedCaller(request: CallableRequest): SignedInCaller {
  const uid = requireUid(request);
  if (request.auth?.token.email && !request.auth.token.email_verified) {
    throw createAccountError('failed-precondition', 'emailUnverified', 'email_verified is false.');
  }
  return { ...getSignInCaller(request), uid };
}

export function createSignInFunctions({
  auth,
  firestore,
  signIn,
}: SignInDependencies): Record<string, unknown> {
  const { getSettings, secrets } = signIn;

  function requireMethod<Settings>(settings: Settings | null): {
    auth: Auth;
    firestore: Firestore;
    settings: Settings;
  } {
    if (settings) return { auth, firestore, settings };
    const message = 'This sign-in method is not configured.';
    throw createAccountError('failed-precondition', 'methodUnavailable', message);
  }

  return {
    getSignInMethods: onCall({ secrets }, () => listSignInMethods(getSettings())),

    sendSignInCode: onCall({ secrets }, (request) =>
      sendSignInCode(
        requireMethod(getSettings().codes),
        getSignInCaller(request),
        parseRecipient(request),
      ),
    ),

    verifySignInCode: onCall({ secrets }, (request) => {
      const { code } = parseRequest(object({ code: codeSchema }), request.data);
      const attempt = { ...parseRecipient(request), code };
      return verifySignInCode(
        requireMethod(getSettings().codes),
        getSignInCaller(request),
        attempt,
      );
    }),

    startPasskeyRegistration: onCall({ secrets }, (request) =>
      startPasskeyRegistration(
        requireMethod(getSettings().passkeys),
        requireVerifiedCaller(request),
      ),
    ),

    finishPasskeyRegistration: onCall<RegistrationResponseJSON>({ secrets }, (request) => {
      const caller = requireVerifiedCaller(request);
      return finishPasskeyRegistration(requireMethod(getSettings().passkeys), caller, request.data);
    }),

    startPasskeySignIn: onCall({ secrets }, (request) =>
      startPasskeySignIn(requireMethod(getSettings().passkeys), getSignInCaller(request)),
    ),

    finishPasskeySignIn: onCall<AuthenticationResponseJSON>({ secrets }, (request) => {
      // The other fields are validated by @simplewebauthn/server.
      const response = { ...request.data, id: parseRequest(credentialSchema, request.data).id };
      return finishPasskeySignIn(
        requireMethod(getSettings().passkeys),
        getSignInCaller(request),
        response,
      );
    }),
  };
}
