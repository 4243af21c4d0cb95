import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel, type Firestore } from 'firebase/firestore';

import { createPostDocument } from '../../dev/seed/createPostDocument';
import { createCatch, type Catch } from '../../domain/catches';
import { getPostId } from '../../domain/community/posts';
import { createProfileDocument } from '../../domain/profile';

export const MINNETONKA = { lat: 44.9, lon: -93.6 };

export function createSharedCatch(fields: Partial<Catch> = {}): Catch {
  return createCatch({
    id: 'catch-1',
    userId: 'ana',
    caughtAt: Date.now(),
    timeZone: 'America/Chicago',
    updatedAt: Date.now(),
    speciesId: 'walleye',
    lengthCm: 52,
    lengthSource: 'measured',
    weightKg: 1.4,
    waterTempC: 14,
    lure: { name: 'Slim Minnow', lureTypeId: 'jerkbait', color: 'Perch' },
    conditions: {
      airTempC: 17,
      waterClarity: 'stained',
      windKph: 12,
      windDirectionDeg: 200,
      pressureHpa: 1009,
      pressureTrend: 'falling',
      cloudPct: 80,
      source: 'primary',
    },
    mediaKey: `${fields.userId ?? 'ana'}:photo.jpg`,
    shared: true,
    sharedArea: MINNETONKA,
    ...fields,
  });
}

/** Opens a Firestore project of its own on the emulator. It has the rules but no triggers. */
export async function createFirestoreProject(name: string) {
  setLogLevel('silent');
  const projectId = `demo-${name}`;
  const rules = readFileSync('firestore.rules', 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  const adminApp = initializeApp({ projectId }, projectId);
  const admin = getFirestore(adminApp);

  return {
    admin,
    guest: environment.unauthenticatedContext().firestore() as unknown as Firestore,
    signIn: (uid: string, claims = {}) =>
      environment.authenticatedContext(uid, claims).firestore() as unknown as Firestore,
    /** Empties the project, then creates a profile for each of uids. */
    async reset(uids: string[]) {
      await environment.clearFirestore();
      const batch = admin.batch();
      for (const uid of uids)
        batch.set(admin.doc(`users/${uid}`), createProfileDocument(uid, 'metric', 0));
      await batch.commit();
    },
    /** Writes a post for each of catchRecords, dated a second apart with the first the newest. */
    async addPosts(catchRecords: Catch[]) {
      const batch = admin.batch();
      const time = Date.now();
      catchRecords.forEach((catchRecord, index) => {
        const reference = admin.doc(`posts/${getPostId(catchRecord.userId, catchRecord.id)}`);
        batch.set(reference, createPostDocument(catchRecord, new Date(time - index * 1000)));
      });
      await batch.commit();
    },
    async close() {
      await environment.clearFirestore();
      await environment.cleanup();
      await deleteApp(adminApp);
    },
  };
}
