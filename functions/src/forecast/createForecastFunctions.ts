import { HttpsError, onRequest, type HttpsFunction } from 'firebase-functions/v2/https';

import { FORECAST_LAYERS } from '../../../domain/forecast/layers';
import { parseTilePath } from '../../../domain/forecast/tilePaths';
import { MAX_TILE_ZOOM } from '../../../domain/forecast/tiles';
import { createPublicHandler } from '../requests/createPublicHandler';
import { createTileServer } from './createTileServer';
import type { ForecastSources } from './sources';

/** Playback requests up to 20 tiles a second. */
const MAX_REQUESTS_PER_MINUTE = 6000;

const INVALID_PATH_MESSAGE = `Expected a tile of ${FORECAST_LAYERS.join(', ')} or observed, at zoom ${MAX_TILE_ZOOM} or less`;

export interface ForecastDependencies {
  forecastSources: ForecastSources;
}

export function createForecastFunctions({ forecastSources }: ForecastDependencies): {
  forecast: HttpsFunction;
} {
  const tileServer = createTileServer(forecastSources);

  const handler = createPublicHandler(MAX_REQUESTS_PER_MINUTE, async (request, response) => {
    if (request.path === '/manifest') {
      const manifest = await tileServer.getManifest();
      response.set('Cache-Control', 'public, max-age=60').json(manifest);
      return;
    }

    const tileRequest = parseTilePath(request.path);
    if (!tileRequest) throw new HttpsError('invalid-argument', INVALID_PATH_MESSAGE);
    const image = await tileServer.getTile(tileRequest);
    if (!image) throw new HttpsError('not-found', 'No model has published this hour');
    response.set('Cache-Control', 'public, max-age=604800, immutable').type('png').send(image);
  });

  const options = { cors: true, memory: '512MiB', concurrency: 32, maxInstances: 20 } as const;
  return { forecast: onRequest(options, handler) };
}
