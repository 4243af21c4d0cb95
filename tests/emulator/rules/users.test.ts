import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { createProfileDocument } from '../../../domain/profile';
import { saveProfile } from '../../../services/account/profileDocument';
import { createFirestoreProject } from '../createFirestoreProject';

const PROFILE = createProfileDocument('Ana', 'metric', 0);
const ENTITLEMENT = { isPro: true, proExpiresAt: 9_000_000_000_000 };
const PRIVILEGED_FIELDS = [
  { isPro: true },
  { proExpiresAt: ENTITLEMENT.proExpiresAt },
  { role: 'admin' },
];

const project = await createFirestoreProject('users');
const owner = project.signIn('ana');
const newUser = project.signIn('new');
const strangers = { 'another user': project.signIn('ben'), 'a guest': project.guest };
const metadata = { creationTime: new Date(0).toUTCString() };
const ownProfile = doc(owner, 'users/ana');

beforeEach(() => project.reset(['ana']));
afterAll(() => project.close());

describe('reading a profile', () => {
  test('is allowed for its owner', () => assertSucceeds(getDoc(ownProfile)));

  test('is allowed for another user', () => assertSucceeds(getDoc(doc(newUser, 'users/ana'))));

  test('is denied to a guest', () => assertFails(getDoc(doc(project.guest, 'users/ana'))));
});

describe('the owner', () => {
  test('can create the profile', () =>
    assertSucceeds(saveProfile(newUser, { uid: 'new', metadata }, { units: 'metric' })));

  test('can choose a name while the default profile is being created', async () => {
    const user = { uid: 'new', metadata };
    await Promise.all([
      saveProfile(newUser, user, { units: 'metric' }),
      saveProfile(newUser, user, { units: 'metric', displayName: 'Pike Mike' }),
    ]);
    expect((await getDoc(doc(newUser, 'users/new'))).get('displayName')).toBe('Pike Mike');
  });

  test('can rename a Pro profile, which stays Pro', async () => {
    await project.admin.doc('users/ana').update(ENTITLEMENT);
    await saveProfile(owner, { uid: 'ana', metadata }, { units: 'metric', displayName: 'Ána B' });
    expect((await getDoc(ownProfile)).data()).toMatchObject({
      searchName: 'ana b',
      ...ENTITLEMENT,
    });
  });

  test.each([
    { displayName: 'A' },
    { displayName: 'A'.repeat(31) },
    { units: 'cubits' },
    { createdAt: 1 },
  ])('cannot update %j', (changes) => assertFails(updateDoc(ownProfile, changes)));

  test('cannot delete the profile', () => assertFails(deleteDoc(ownProfile)));

  test.each([
    ['extend', ENTITLEMENT.proExpiresAt + 1],
    ['remove', deleteField()],
  ])('cannot %s proExpiresAt', async (_verb, proExpiresAt) => {
    await project.admin.doc('users/ana').update(ENTITLEMENT);
    await assertFails(updateDoc(ownProfile, { proExpiresAt }));
  });
});

describe.each(PRIVILEGED_FIELDS)('the owner cannot set %j', (fields) => {
  test('at creation', () =>
    assertFails(setDoc(doc(newUser, 'users/new'), { ...PROFILE, ...fields })));

  test('by update', () => assertFails(updateDoc(ownProfile, fields)));

  test('by merge', () => assertFails(setDoc(ownProfile, fields, { merge: true })));

  test('by overwriting', () => assertFails(setDoc(ownProfile, { ...PROFILE, ...fields })));

  test('by deleting and recreating the profile', () =>
    assertFails(
      writeBatch(owner)
        .delete(ownProfile)
        .set(ownProfile, { ...PROFILE, ...fields })
        .commit(),
    ));
});

describe.each(Object.keys(strangers))('%s', (name) => {
  const firestore = strangers[name];

  test('cannot create a profile', () => assertFails(setDoc(doc(firestore, 'users/new'), PROFILE)));

  test('cannot update a profile', () =>
    assertFails(updateDoc(doc(firestore, 'users/ana'), { units: 'imperial' })));

  test('cannot delete a profile', () => assertFails(deleteDoc(doc(firestore, 'users/ana'))));
});

describe('a session with an unverified email', () => {
  const profile = doc(project.signIn('ana', { email_verified: false }), 'users/ana');

  test('has access', () => assertSucceeds(getDoc(profile)));

  test('loses access once the account is reclaimed', async () => {
    await project.admin.doc('reclaimedAccounts/ana').set({ reclaimedAt: 1 });
    await assertFails(getDoc(profile));
  });
});

test('a verified session has access to a reclaimed account', async () => {
  await project.admin.doc('reclaimedAccounts/ana').set({ reclaimedAt: 1 });
  await assertSucceeds(getDoc(doc(project.signIn('ana', { email_verified: true }), 'users/ana')));
});

test.each([
  'accountDeletions',
  'billingAccounts',
  'passkeyChallenges',
  'passkeys',
  'reclaimedAccounts',
  'signInCodes',
  'subscriptions',
])('no client can read or write %s', async (collectionName) => {
  for (const firestore of [owner, ...Object.values(strangers)]) {
    await assertFails(getDoc(doc(firestore, collectionName, 'ana')));
    await assertFails(setDoc(doc(firestore, collectionName, 'ana'), { uid: 'ana' }));
  }
});
