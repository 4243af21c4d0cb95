import type { Response } from 'express';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CloudFunction } from 'firebase-functions/v2';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import {
  HttpsError,
  onRequest,
  type HttpsFunction,
  type Request,
} from 'firebase-functions/v2/https';

import { getCallerAddress } from '../requests/getCallerAddress';
import {
  putCatchPhoto,
  readCatchPhoto,
  removeCatchPhoto,
  removeReleasedPhoto,
} from './catchPhotos';
import { putIdentificationUpload } from './identificationUploads';

export interface MediaDependencies {
  firestore: Firestore;
  auth: Auth;
}

async function verifyUid(auth: Auth, request: Request): Promise<string | null> {
  const idToken = request.get('authorization')?.replace(/^Bearer /, '');
  if (!idToken) return null;
  const shouldCheckRevocation = true;
  const { uid } = await auth.verifyIdToken(idToken, shouldCheckRevocation).catch(() => {
    throw new HttpsError('unauthenticated', 'The ID token is invalid, expired or revoked');
  });
  return uid;
}

/** POST / uploads for identification. PUT, GET and DELETE /<key> act on a catch photo. */
async function handleMediaRequest(
  { firestore, auth }: MediaDependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const uid = await verifyUid(auth, request);
  const key = request.path.slice(1);
  const body = request.rawBody ?? Buffer.alloc(0);

  if (request.method === 'POST') {
    const callerId = uid ?? getCallerAddress({ rawRequest: request });
    response.json({ key: await putIdentificationUpload(firestore, callerId, body, Date.now()) });
  } else if (!uid) {
    throw new HttpsError('unauthenticated', 'The request has no ID token');
  } else if (request.method === 'PUT') {
    await putCatchPhoto(firestore, uid, key, body);
    response.json({ key });
  } else if (request.method === 'DELETE') {
    await removeCatchPhoto(firestore, uid, key);
    response.sendStatus(204);
  } else {
    const jpeg = await readCatchPhoto(firestore, uid, key);
    response
      .set('Cache-Control', 'private, max-age=3600')
      .vary('Authorization')
      .type('jpeg')
      .send(jpeg);
  }
}

export function createMediaFunctions(dependencies: MediaDependencies): {
  media: HttpsFunction;
  removeReplacedPhoto: CloudFunction<never>;
} {
  return {
    media: onRequest({ memory: '1GiB', concurrency: 8 }, async (request, response) => {
      try {
        await handleMediaRequest(dependencies, request, response);
      } catch (error) {
        if (!(error instanceof HttpsError)) throw error;
        response.status(error.httpErrorCode.status).json({ error: error.message });
      }
    }),
    removeReplacedPhoto: onDocumentUpdated(
      'users/{uid}/catches/{catchId}',
      async ({ data, params }) => {
        const key = data?.before.get('fields.mediaKey');
        if (!data || !key || key === data.after.get('fields.mediaKey')) return;
        await removeReleasedPhoto(dependencies.firestore, params.uid, key, data.after.updateTime);
      },
    ),
  };
}
