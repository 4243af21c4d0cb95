import { randomUUID } from 'node:crypto';

import { doc, setDoc } from 'firebase/firestore';

import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { getPostId } from '../../domain/community/posts';
import { createProfileDocument } from '../../domain/profile';
import { publishPost } from '../../services/community/publishPost';
import { saveRelationChange } from '../../services/community/relations';
import { createTestServices } from './createTestServices';
import { signUp } from './renderApp';

/** Far from the seed posts, so that tests do not add to the sample feed. */
const REMOTE_AREA = { lat: 61.5, lon: -114.5 };

/** Returns a new signed-in user with a profile, and the services of that user's phone. */
export async function createAngler(displayName, options = {}) {
  const services = createTestServices(options);
  const uid = await signUp(services);
  const firestore = services.firebase.getFirestore();
  await setDoc(
    doc(firestore, 'users', uid),
    createProfileDocument(displayName, 'imperial', Date.now()),
  );

  return {
    uid,
    services,
    firestore,
    /** Shares a sample catch with fields applied, and returns the id of its post. */
    async shareCatch(fields = {}) {
      const [sampleCatch] = createSampleRecords(1, uid).catches;
      const id = randomUUID();
      await publishPost(firestore, uid, {
        ...sampleCatch,
        id,
        shared: true,
        sharedArea: REMOTE_AREA,
        ...fields,
      });
      return getPostId(uid, id);
    },
    changeRelation: (kind, angler) =>
      saveRelationChange(firestore, uid, { kind, anglerId: angler.uid }),
  };
}
