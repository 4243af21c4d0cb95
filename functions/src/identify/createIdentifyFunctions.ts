import type { Firestore } from 'firebase-admin/firestore';
import { onCall, type HttpsFunction } from 'firebase-functions/v2/https';
import { object, string } from 'yup';

import { IDENTIFICATION_MODES } from '../../../domain/recognition';
import { consumeIdentificationUpload, IDENTIFICATION_LIMIT } from '../media/identificationUploads';
import { enforceRateLimit } from '../rateLimits/enforceRateLimit';
import { createRecognizer } from '../recognition/createRecognizer';
import { getCallerAddress } from '../requests/getCallerAddress';
import { parseRequest } from '../requests/parseRequest';

export interface IdentifyDependencies {
  firestore: Firestore;
  modelDirectory: string;
}

const requestSchema = object({
  mode: string().oneOf(IDENTIFICATION_MODES).required(),
  key: string().uuid().required(),
});

export function createIdentifyFunctions({ firestore, modelDirectory }: IdentifyDependencies): {
  identify: HttpsFunction;
} {
  const recognizer = createRecognizer(modelDirectory);
  return {
    identify: onCall({ memory: '2GiB', cpu: 2, concurrency: 4 }, async (request) => {
      const { mode, key } = parseRequest(requestSchema, request.data);
      const subject = request.auth?.uid ?? getCallerAddress(request);
      await enforceRateLimit(
        firestore,
        { ...IDENTIFICATION_LIMIT, bucket: 'identify', subject },
        Date.now(),
      );
      return recognizer.identify(mode, await consumeIdentificationUpload(firestore, key));
    }),
  };
}
