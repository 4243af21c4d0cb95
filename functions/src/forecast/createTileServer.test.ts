import { createNwsRadarSource } from './createNwsRadarSource';
import { createOpenMeteoModelSource } from './createOpenMeteoModelSource';
import { createTileServer } from './createTileServer';

vi.mock('firebase-functions/logger');

const TIME = Date.parse('2027-01-08T12:00Z');
const TILE = { z: 1, x: 0, y: 0 };
const OBSERVED_REQUEST = { frame: { kind: 'observed', regionId: 'conus', time: TIME }, tile: TILE };
const MODEL_REQUEST = {
  frame: { kind: 'model', layer: 'cape', runTimes: { us: null, global: TIME }, time: TIME },
  tile: TILE,
};
const LATEST_RUN = {
  completed: true,
  reference_time: '2027-01-08T12:00:00Z',
  valid_times: ['2027-01-08T12:00Z'],
};
const CAPABILITIES =
  '<Dimension name="time" units="ISO8601">2027-01-08T11:58:00.000Z,2027-01-08T12:00:00.000Z</Dimension>';

/** Returns a tile server with the real sources, whose requests createResponse answers. */
function createServer(createResponse) {
  vi.stubGlobal(
    'fetch',
    vi.fn(async (url, options) => createResponse(url, options)),
  );
  return createTileServer({
    modelSource: createOpenMeteoModelSource('http://127.0.0.1/models'),
    radarSource: createNwsRadarSource('http://127.0.0.1/radar'),
  });
}

afterEach(() => vi.unstubAllGlobals());

test('the manifest has the newest time of the observed radar', async () => {
  const server = createServer((url) =>
    url.includes('/radar/') ? new Response(CAPABILITIES) : Response.json(LATEST_RUN),
  );
  expect((await server.getManifest()).radarTimes.conus).toBe(TIME);
});

test('the manifest has null for each source that returns garbage', async () => {
  const server = createServer((url) =>
    url.includes('ecmwf') ? Response.json(LATEST_RUN) : new Response('<html>'),
  );
  expect(await server.getManifest()).toMatchObject({
    runs: { us: null, global: { runTime: TIME } },
    radarTimes: { conus: null },
  });
});

test('the manifest fails when both models do', async () => {
  const server = createServer(() => new Response('', { status: 503 }));
  await expect(server.getManifest()).rejects.toThrow('No model run');
});

test('an observed tile is requested by its Web Mercator box and time', async () => {
  const server = createServer(
    () => new Response('image', { headers: { 'Content-Type': 'image/png' } }),
  );
  await server.getTile(OBSERVED_REQUEST);
  expect(Object.fromEntries(new URL(fetch.mock.lastCall[0]).searchParams)).toMatchObject({
    layers: 'conus_bref_qcd',
    bbox: '-20037508.342789244,0,0,20037508.342789244',
    time: '2027-01-08T12:00:00.000Z',
  });
});

test('a WMS error document is not served as a tile', async () => {
  const server = createServer(() => new Response('<ServiceExceptionReport/>'));
  await expect(server.getTile(OBSERVED_REQUEST)).rejects.toThrow('content type');
});

test('a failed range request is an error, not a missing hour', async () => {
  const server = createServer((_, { method }) =>
    method === 'HEAD'
      ? new Response(null, { headers: { 'Content-Length': '1000' } })
      : new Response('', { status: 503 }),
  );
  await expect(server.getTile(MODEL_REQUEST)).rejects.toThrow('503');
});
