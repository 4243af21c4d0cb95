import sharp from 'sharp';

import { getFunctionsUrl, LOOPBACK_HOST } from '../../dev/addresses';
import { selectFrame } from '../../domain/forecast/frames';
import { fillTileTemplate } from '../../domain/forecast/tiles';
import { createForecastService } from '../../services/forecast';
import { createPlaceService } from '../../services/places';

const TILE = { z: 7, x: 30, y: 46 };
const forecast = createForecastService(getFunctionsUrl(LOOPBACK_HOST));
const places = createPlaceService(getFunctionsUrl(LOOPBACK_HOST));

async function fetchWindFrame() {
  const selection = {
    layer: 'wind',
    hourOffset: 48,
    center: { lat: 45, lon: -93.3 },
    currentTime: Date.now(),
  };
  return selectFrame(await forecast.fetchManifest(), selection);
}

async function fetchWindTile() {
  return fetch(fillTileTemplate(forecast.getTileUrlTemplate(await fetchWindFrame()), TILE));
}

test('the manifest leads to a PNG tile 48 hours ahead', async () => {
  const image = await (await fetchWindTile()).arrayBuffer();
  expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 256, height: 256 });
});

test('a tile is immutable', async () => {
  expect((await fetchWindTile()).headers.get('cache-control')).toContain('immutable');
});

test('a tile above zoom 10 is refused', async () => {
  await expect(
    forecast.isTilePublished(await fetchWindFrame(), { ...TILE, z: 11 }),
  ).rejects.toThrow('400');
});

test('a tile that no model covers is reported as not published', async () => {
  const frame = await fetchWindFrame();
  const usOnlyFrame = { ...frame, runTimes: { ...frame.runTimes, global: null } };
  expect(await forecast.isTilePublished(usOnlyFrame, { z: 7, x: 70, y: 37 })).toBe(false);
});

test('the place function searches the bundled data', async () => {
  expect((await places.searchPlaces('sao paulo', null))[0].name).toBe('São Paulo');
});

test('a query of over 80 characters is refused', async () => {
  await expect(places.searchPlaces('x'.repeat(81), null)).rejects.toThrow('400');
});
