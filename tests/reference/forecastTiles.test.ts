import { join } from 'node:path';

import sharp from 'sharp';

import { startRangeServer } from '../../dev/forecast/startRangeServer';
import {
  COLOR_SCALES,
  convertRainRateToReflectivity,
  getScaleColor,
} from '../../domain/forecast/layers';
import { HOUR_MS } from '../../domain/time';
import { createCellReader } from '../../functions/src/forecast/createCellReader';
import { createOpenMeteoModelSource } from '../../functions/src/forecast/createOpenMeteoModelSource';
import { createTileServer } from '../../functions/src/forecast/createTileServer';
import { sampleTile } from '../../functions/src/forecast/sampleTile';

const RUN_TIME = Date.parse('2027-01-08T12:00Z');
const US_RUN = { us: RUN_TIME, global: null };
const GLOBAL_RUN = { us: null, global: RUN_TIME };
const BOTH_RUNS = { us: RUN_TIME, global: RUN_TIME };

const MINNESOTA_TILE = { z: 7, x: 30, y: 46 };
const MINNEAPOLIS_TILE = { z: 10, x: 246, y: 368 };
const WISCONSIN_TILE = { z: 8, x: 62, y: 92 };
const NORTH_AMERICA_TILE = { z: 2, x: 0, y: 1 };
const ANTIMERIDIAN_TILE = { z: 8, x: 255, y: 157 };

// The formulas from which the fixtures were generated, in the units of the colour scales.
const calculateStorm = ({ lat, lon, hour }) =>
  Math.exp(-((lat - 45) ** 2 + (lon + 93.3 - 0.5 * hour) ** 2) / 2);
const FORMULAS = {
  cape: (point) => 3000 * calculateStorm(point),
  cloud: ({ lon, hour }) => Math.min(Math.max(2 * (lon + 120) + hour, 0), 100),
  gusts: (point) => 3.6 * (Math.abs(point.lat) / 5 + 15 * calculateStorm(point)),
  radar: (point) => 70 * calculateStorm(point) - 10,
  wind: ({ lat }) => (3.6 * Math.abs(lat)) / 5,
};

let bucket;
let modelSource;

beforeAll(async () => {
  bucket = await startRangeServer(
    join(process.env.REFERENCE_DIRECTORY, 'fixtures/om/synthetic/data_spatial'),
  );
  modelSource = createOpenMeteoModelSource(bucket.url);
});

afterAll(() => bucket.close());

function createFrame(layer, runTimes, hour) {
  return { kind: 'model', layer, runTimes, time: RUN_TIME + hour * HOUR_MS };
}

function readValues(frame, tile) {
  return sampleTile(createCellReader(modelSource), frame, tile);
}

/** Independent of domain/forecast/tiles.ts, so that it checks that module too. */
function getPixelPosition({ z, x, y }, index) {
  const worldSize = 256 * 2 ** z;
  const mercatorY = Math.PI - (2 * Math.PI * (y * 256 + Math.floor(index / 256) + 0.5)) / worldSize;
  return {
    lat: (360 / Math.PI) * Math.atan(Math.exp(mercatorY)) - 90,
    lon: (360 * (x * 256 + (index % 256) + 0.5)) / worldSize - 180,
  };
}

function calculateMaxError(values, tile, hour, formula) {
  const errors = values.map((value, index) =>
    Math.abs(value - formula({ ...getPixelPosition(tile, index), hour })),
  );
  return errors.reduce((a, b) => Math.max(a, b));
}

test.each([
  ['us', 2],
  ['global', 6],
])('reads the latest %s run, which is %i hours long', async (modelId, hourCount) => {
  expect(await modelSource.fetchLatestRun(modelId)).toEqual({
    runTime: RUN_TIME,
    lastValidTime: RUN_TIME + hourCount * HOUR_MS,
  });
});

describe.each([MINNESOTA_TILE, MINNEAPOLIS_TILE])('the US model at zoom $z', (tile) => {
  // Each tolerance is under the file's resolution.
  test.each([
    ['radar', 0.08],
    ['wind', 0.19],
    ['gusts', 0.2],
    ['cape', 6],
    ['cloud', 0.51],
  ])('matches the %s formula within %f at every pixel', async (layer, tolerance) => {
    const values = await readValues(createFrame(layer, US_RUN, 1), tile);
    expect(calculateMaxError(values, tile, 1, FORMULAS[layer])).toBeLessThan(tolerance);
  });
});

describe('the global model', () => {
  // Bilinear sampling of 0.25° cells flattens the storm's peak by up to 1.6%.
  test.each([
    ['wind', 0.26],
    ['gusts', 1.1],
    ['cape', 52],
    ['cloud', 0.51],
  ])('matches the %s formula within %f at every pixel', async (layer, tolerance) => {
    const values = await readValues(createFrame(layer, GLOBAL_RUN, 3), WISCONSIN_TILE);
    expect(calculateMaxError(values, WISCONSIN_TILE, 3, FORMULAS[layer])).toBeLessThan(tolerance);
  });

  test('draws radar from the hourly rate of the enclosing three-hour precipitation', async () => {
    const values = await readValues(createFrame('radar', GLOBAL_RUN, 2), WISCONSIN_TILE);
    const formula = (point) => convertRainRateToReflectivity((20 * calculateStorm(point)) / 3);
    expect(calculateMaxError(values, WISCONSIN_TILE, 3, formula)).toBeLessThan(0.2);
  });

  test('interpolates the hours between its time steps', async () => {
    const values = await readValues(createFrame('cloud', GLOBAL_RUN, 4), WISCONSIN_TILE);
    expect(calculateMaxError(values, WISCONSIN_TILE, 4, FORMULAS.cloud)).toBeLessThan(0.51);
  });

  test('leaves no gap at the antimeridian', async () => {
    const values = await readValues(createFrame('wind', BOTH_RUNS, 0), ANTIMERIDIAN_TILE);
    expect(calculateMaxError(values, ANTIMERIDIAN_TILE, 0, FORMULAS.wind)).toBeLessThan(0.26);
  });

  test('fills the pixels outside the US grid', async () => {
    const values = await readValues(createFrame('wind', BOTH_RUNS, 1), NORTH_AMERICA_TILE);
    expect(calculateMaxError(values, NORTH_AMERICA_TILE, 1, FORMULAS.wind)).toBeLessThan(0.26);
  });

  test('replaces an hour that the US model has not published', async () => {
    const values = await readValues(createFrame('cape', BOTH_RUNS, 6), WISCONSIN_TILE);
    expect(calculateMaxError(values, WISCONSIN_TILE, 6, FORMULAS.cape)).toBeLessThan(52);
  });
});

test('prefers the US model where both cover the tile', async () => {
  const values = await readValues(createFrame('radar', BOTH_RUNS, 2), MINNESOTA_TILE);
  expect(calculateMaxError(values, MINNESOTA_TILE, 2, FORMULAS.radar)).toBeLessThan(0.08);
});

test('returns null for a variable that the file lacks', async () => {
  expect(await readValues(createFrame('gusts', GLOBAL_RUN, 0), MINNESOTA_TILE)).toBeNull();
});

test('returns null for an hour that has no file', async () => {
  expect(await readValues(createFrame('cloud', BOTH_RUNS, 9), MINNESOTA_TILE)).toBeNull();
});

test('colours every pixel of the PNG by the formula at its position', async () => {
  const image = await createTileServer({ modelSource }).getTile({
    frame: createFrame('cape', BOTH_RUNS, 0),
    tile: MINNESOTA_TILE,
  });
  const channels = await sharp(image).raw().toBuffer();
  const errors = Array.from(channels, (channel, index) => {
    const cape = FORMULAS.cape({ ...getPixelPosition(MINNESOTA_TILE, index >> 2), hour: 0 });
    return Math.abs(channel - getScaleColor(COLOR_SCALES.cape, cape)[index % 4]);
  });
  expect(errors).toHaveLength(256 * 256 * 4);
  expect(errors.reduce((a, b) => Math.max(a, b))).toBeLessThanOrEqual(4);
});
