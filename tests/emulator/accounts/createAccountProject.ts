import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { PROJECT_ID } from '../../../dev/addresses';
import { createProfileDocument } from '../../../domain/profile';
import { createFirestoreProject } from '../createFirestoreProject';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Runs a callable function in this process. Each call comes from a new IP address by default. */
export async function runCallable(callable, data, { uid, claims = {}, ip = randomUUID() } = {}) {
  return callable.run({
    data,
    auth: uid && { uid, token: claims },
    rawRequest: { ip, get: () => undefined },
  });
}

export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

/** Opens a Firestore project of its own, with the shared project's Auth, which clients can reach. */
export async function createAccountProject(name) {
  const project = await createFirestoreProject(name);
  const auth = getAuth(initializeApp({ projectId: PROJECT_ID }, name));
  const firestore = project.admin;
  afterAll(() => project.close());

  return {
    ...project,
    auth,
    firestore,
    async createUser(fields = {}) {
      const user = await auth.createUser({ email: createEmail(), emailVerified: true, ...fields });
      await firestore.doc(`users/${user.uid}`).set(createProfileDocument('Ana', 'metric', 0));
      return user;
    },
  };
}
