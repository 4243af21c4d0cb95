import * as logger from 'firebase-functions/logger';
import { HttpsError, type HttpsFunction, type Request } from 'firebase-functions/v2/https';
import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../../../domain/time';
import { getCallerAddress } from './getCallerAddress';

const MAX_TRACKED_ADDRESS_COUNT = 10_000;

export type RequestHandler = (
  request: Request,
  response: Parameters<HttpsFunction>[1],
) => Promise<void>;

/**
 * Wraps the handler of a frequent, anonymous request. Each address may make maxPerMinute requests
 * to each instance, counted in memory, since a Firestore transaction would cost more than the
 * request. An HttpsError is sent with its status, and any other error as status 503.
 */
export function createPublicHandler(maxPerMinute: number, handler: RequestHandler): RequestHandler {
  const countsByAddress = new LRUCache<string, number>({
    max: MAX_TRACKED_ADDRESS_COUNT,
    ttl: MINUTE_MS,
    noUpdateTTL: true,
  });

  return async (request, response) => {
    try {
      const address = getCallerAddress({ rawRequest: request });
      const count = (countsByAddress.get(address) ?? 0) + 1;
      countsByAddress.set(address, count);
      if (count > maxPerMinute) {
        throw new HttpsError(
          'resource-exhausted',
          `The limit is ${maxPerMinute} requests a minute`,
        );
      }
      await handler(request, response);
    } catch (error) {
      if (error instanceof HttpsError) {
        response.status(error.httpErrorCode.status).json({ error: error.message });
        return;
      }
      logger.error(error);
      response.status(503).json({ error: 'The service is unavailable' });
    }
  };
}
