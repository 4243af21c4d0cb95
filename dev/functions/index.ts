import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/createFunctions';

initializeApp();

module.exports = createFunctions({ auth: getAuth(), firestore: getFirestore() });
