import { createHash } from 'node:crypto';

import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { SignInGrant } from '../../../domain/signIn';
import { HOUR_MS } from '../../../domain/time';
import { enforceRateLimit } from '../rateLimits/enforceRateLimit';
import { createAccountError } from '../requests/createAccountError';
import { consumeChallenge, saveChallenge } from './passkeyChallenges';
import { requireSameAccount, type SignInCaller } from './signInCaller';
import type { PasskeySettings } from './signInSettings';

const CHALLENGE_LIMIT = { bucket: 'passkeyChallenges', maxCount: 60, windowMs: HOUR_MS };

export interface PasskeyDependencies {
  auth: Auth;
  firestore: Firestore;
  settings: PasskeySettings;
}

export type SignedInCaller = SignInCaller & { uid: string };

interface PasskeyDocument {
  uid: string;
  credentialId: string;
  publicKey: Buffer;
  counter: number;
}

interface Expectations {
  expectedChallenge: (challenge: string) => Promise<boolean>;
  expectedOrigin: string[];
  expectedRPID: string;
}

function getReference(firestore: Firestore, credentialId: string): DocumentReference {
  const hash = createHash('sha256').update(credentialId).digest('hex');
  return firestore.collection('passkeys').doc(hash);
}

function getExpectations(
  { firestore, settings }: PasskeyDependencies,
  caller: SignInCaller,
): Expectations {
  return {
    expectedChallenge: (challenge) => consumeChallenge(firestore, caller, challenge),
    expectedOrigin: settings.origins,
    expectedRPID: settings.relyingPartyId,
  };
}

function refusePasskey(cause: unknown): never {
  throw createAccountError('permission-denied', 'passkeyRefused', `Passkey refused: ${cause}`);
}

export async function startPasskeyRegistration(
  { auth, firestore, settings }: PasskeyDependencies,
  caller: SignedInCaller,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const { uid, ipAddress, time } = caller;
  await enforceRateLimit(firestore, { ...CHALLENGE_LIMIT, subject: ipAddress }, time);
  const [{ generateRegistrationOptions }, user, passkeys] = await Promise.all([
    import('@simplewebauthn/server'),
    auth.getUser(uid),
    firestore.collection('passkeys').where('uid', '==', uid).get(),
  ]);
  const userName = user.email ?? user.phoneNumber ?? 'Riffle angler';
  const options = await generateRegistrationOptions({
    rpName: 'Riffle',
    rpID: settings.relyingPartyId,
    userID: new Uint8Array(Buffer.from(uid)),
    userName,
    userDisplayName: userName,
    excludeCredentials: passkeys.docs.map((passkey) => ({ id: passkey.get('credentialId') })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await saveChallenge(firestore, caller, options.challenge);
  return options;
}

export async function finishPasskeyRegistration(
  dependencies: PasskeyDependencies,
  caller: SignedInCaller,
  response: RegistrationResponseJSON,
): Promise<void> {
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  const result = await verifyRegistrationResponse({
    ...getExpectations(dependencies, caller),
    response,
  }).catch(refusePasskey);
  if (!result.verified) refusePasskey('the attestation is invalid.');

  const { id, publicKey, counter } = result.registrationInfo.credential;
  // create() fails for a known credential id, so that no one can take over another's passkey.
  await getReference(dependencies.firestore, id).create({
    uid: caller.uid,
    credentialId: id,
    publicKey: Buffer.from(publicKey),
    counter,
  } satisfies PasskeyDocument);
}

/** The options name no credential, so they reveal no account: the phone offers its own passkeys. */
export async function startPasskeySignIn(
  { firestore, settings }: PasskeyDependencies,
  caller: SignInCaller,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  await enforceRateLimit(firestore, { ...CHALLENGE_LIMIT, subject: caller.ipAddress }, caller.time);
  const { generateAuthenticationOptions } = await import('@simplewebauthn/server');
  const options = await generateAuthenticationOptions({
    rpID: settings.relyingPartyId,
    userVerification: 'required',
  });
  await saveChallenge(firestore, caller, options.challenge);
  return options;
}

/** Returns a custom token for the account that registered the passkey. */
export async function finishPasskeySignIn(
  dependencies: PasskeyDependencies,
  caller: SignInCaller,
  response: AuthenticationResponseJSON,
): Promise<SignInGrant> {
  const { auth, firestore } = dependencies;
  const reference = getReference(firestore, response.id);
  const passkey = (await reference.get()).data() as PasskeyDocument | undefined;
  if (!passkey) refusePasskey('the credential id is not registered.');

  const { uid, credentialId, publicKey, counter } = passkey;
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const result = await verifyAuthenticationResponse({
    ...getExpectations(dependencies, caller),
    response,
    credential: { id: credentialId, publicKey: new Uint8Array(publicKey), counter },
  }).catch(refusePasskey);
  if (!result.verified) refusePasskey('the signature is invalid.');
  requireSameAccount(caller, uid);

  // Signing in with a custom token would recreate an account whose deletion is in progress.
  await auth.getUser(uid).catch(refusePasskey);
  await reference.update({ counter: result.authenticationInfo.newCounter });
  return { customToken: await auth.createCustomToken(uid), isNewAccount: false };
}
