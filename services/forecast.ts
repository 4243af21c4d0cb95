import type { ForecastManifest, Frame } from '../domain/forecast/frames';
import { formatTilePathTemplate } from '../domain/forecast/tilePaths';
import { fillTileTemplate, type Tile } from '../domain/forecast/tiles';
import { SECOND_MS } from '../domain/time';

const TIMEOUT_MS = 20 * SECOND_MS;

export interface ForecastService {
  fetchManifest(): Promise<ForecastManifest>;
  getTileUrlTemplate(frame: Frame): string;
  /** Downloads one tile. The phones' maps report neither loaded nor failed tiles themselves. */
  isTilePublished(frame: Frame, tile: Tile): Promise<boolean>;
}

export function createForecastService(functionsUrl: string): ForecastService {
  const getTileUrlTemplate = (frame: Frame): string =>
    `${functionsUrl}/forecast${formatTilePathTemplate(frame)}`;
  const sendRequest = (url: string): Promise<Response> =>
    fetch(url, { credentials: 'omit', signal: AbortSignal.timeout(TIMEOUT_MS) });

  return {
    getTileUrlTemplate,

    async fetchManifest() {
      const response = await sendRequest(`${functionsUrl}/forecast/manifest`);
      if (!response.ok) throw new Error(`Forecast manifest returned status ${response.status}`);
      const { runs, radarTimes } = (await response.json()) as Partial<ForecastManifest>;
      if (!runs || !radarTimes) throw new Error('Forecast manifest lacks runs or radarTimes');
      return { runs, radarTimes };
    },

    async isTilePublished(frame, tile) {
      const response = await sendRequest(fillTileTemplate(getTileUrlTemplate(frame), tile));
      if (response.ok || response.status === 404) return response.ok;
      throw new Error(`Forecast tile returned status ${response.status}`);
    },
  };
}
