import { sendEmailVerification } from 'firebase/auth';

import type { FirebaseClient } from '../firebase';
import { requireUser } from './requireUser';
import type { PasskeyProvider } from './signInProviders';

export type AddPasskeyOutcome = 'added' | 'cancelled' | 'verificationSent';

/** Registers a passkey, or sends the verification link that an unverified email needs first. */
export async function addPasskey(
  firebase: FirebaseClient,
  provider: PasskeyProvider,
): Promise<AddPasskeyOutcome> {
  const user = await requireUser(firebase);
  const { claims } = await user.getIdTokenResult(true);
  if (claims.email && !claims.email_verified) {
    await sendEmailVerification(user);
    return 'verificationSent';
  }

  const options = await firebase.callFunction('startPasskeyRegistration');
  const credential = await provider.createCredential(options);
  if (!credential) return 'cancelled';
  await firebase.callFunction('finishPasskeyRegistration', credential);
  return 'added';
}
