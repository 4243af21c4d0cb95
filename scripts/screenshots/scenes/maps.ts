import type { Page } from 'playwright-core';

import { createSampleRecords } from '../../../dev/seed/createSampleRecords';
import { FREE_LOGIN } from '../../../dev/seed/testLogins';
import { MAX_HOUR_OFFSET } from '../../../domain/forecast/frames';
import type { Scene } from '../scene';

const SPOT_NAME = 'Wayzata Bay weed line';
const LONG_SPOT_NAME = 'Second inside turn past Grandpa’s cabin';
const TILE_PATTERN = /\/forecast\/.*\.png$/;

type Action = (page: Page) => Promise<unknown>;

function pressControls(...names: string[]): Action {
  return async (page) => {
    for (const name of names) await page.getByLabel(name, { exact: true }).last().click();
  };
}

function searchPlace(query: string, prepare?: Action): Action {
  return async (page) => {
    await pressControls('Find a place')(page);
    await prepare?.(page);
    await page.getByLabel('Lake, river or town').fill(query);
  };
}

async function waitForTiles(page: Page): Promise<void> {
  await page.locator('.leaflet-tile-loaded').first().waitFor();
  await page.waitForFunction(
    () => !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)'),
  );
}

function showForecast(hourOffset: number, ...controlNames: string[]): Action {
  return async (page) => {
    await pressControls(...controlNames)(page);
    const slider = page.getByRole('slider');
    const { width } = (await slider.boundingBox())!;
    await slider.click({ position: { x: (width * hourOffset) / MAX_HOUR_OFFSET, y: 10 } });
    await page.waitForTimeout(500);
    await waitForTiles(page);
  };
}

async function goOffline(page: Page): Promise<void> {
  await page.getByTestId('map').waitFor();
  await page.context().setOffline(true);
}

export async function createScenes(): Promise<Scene[]> {
  const records = createSampleRecords();
  const longSpot = {
    ...records.spots[0]!,
    name: LONG_SPOT_NAME,
    notes: 'Drops from 8 to 14 feet. Best with a south wind.',
  };

  const spotScenes: Scene[] = [
    { name: 'spots-map', expectedText: SPOT_NAME },
    { name: 'spots-satellite', act: pressControls('Satellite'), expectedText: SPOT_NAME },
    { name: 'spots-empty', records: {}, expectedText: 'Schematic preview map' },
    { name: 'spots-list', act: pressControls('List'), expectedText: SPOT_NAME },
    {
      name: 'spots-list-empty',
      records: {},
      act: pressControls('List'),
      expectedText: 'Pick it on the map',
    },
    {
      name: 'spots-location-denied',
      records: {},
      position: null,
      act: pressControls('Add spot'),
      expectedText: 'Schematic preview map',
    },
    {
      name: 'spots-community',
      login: FREE_LOGIN,
      act: pressControls('Community'),
      expectedText: 'Exact spots are never shown',
    },
    { name: 'spots-community-guest', act: pressControls('Community'), expectedText: SPOT_NAME },
    { name: 'spot-sheet', act: pressControls(SPOT_NAME), expectedText: 'Best lure here' },
    {
      name: 'spot-sheet-no-catches',
      records: { spots: [longSpot] },
      act: pressControls(LONG_SPOT_NAME),
      expectedText: 'No catches here yet',
    },
    {
      name: 'spot-catches',
      async act(page) {
        await pressControls(SPOT_NAME)(page);
        await page.getByText('See all').click();
      },
      expectedText: SPOT_NAME,
    },
    {
      name: 'spot-new',
      act: pressControls('Add spot', 'Save spot'),
      expectedText: 'Give this spot a name',
    },
    { name: 'spot-edit', act: pressControls(SPOT_NAME, 'Edit'), expectedText: 'Edit spot' },
    { name: 'spot-move', act: pressControls(SPOT_NAME, 'Move'), expectedText: 'Put it here' },
    {
      name: 'spot-delete',
      act: pressControls(SPOT_NAME, 'Delete'),
      expectedText: 'Delete this spot?',
    },
    { name: 'places-nearby', act: pressControls('Find a place'), expectedText: 'Nearby' },
    {
      name: 'places-idle',
      records: {},
      position: null,
      act: pressControls('Find a place'),
      expectedText: 'Where are you fishing?',
    },
    { name: 'places-results', act: searchPlace('mud lake'), expectedText: /^Mud Lake$/ },
    {
      name: 'places-loading',
      act: searchPlace('mud lake', (page) => page.route('**/places', () => undefined)),
      expectedText: 'Find a place',
    },
    { name: 'places-empty', act: searchPlace('zzqq'), expectedText: 'No place by that name' },
    {
      name: 'places-offline',
      act: searchPlace('mud lake', goOffline),
      expectedText: 'Search needs a signal',
    },
    {
      name: 'places-error',
      act: searchPlace('mud lake', (page) => page.route('**/places', (route) => route.abort())),
      expectedText: 'Search isn’t answering',
    },
  ];

  const forecastScenes: Scene[] = [
    { name: 'forecast-radar-now', act: waitForTiles, expectedText: 'Live radar' },
    { name: 'forecast-radar', act: showForecast(14), expectedText: 'in/h' },
    { name: 'forecast-wind', act: showForecast(6, 'Wind'), expectedText: 'mph' },
    {
      name: 'forecast-gusts-lake',
      act: showForecast(6, 'Gusts', '4 spots, zoom in'),
      expectedText: SPOT_NAME,
    },
    { name: 'forecast-cape', act: showForecast(20, 'CAPE'), expectedText: 'Storm potential' },
    { name: 'forecast-cloud', act: showForecast(30, 'Cloud'), expectedText: 'Cloud cover' },
    {
      name: 'forecast-loading',
      prepareContext: (context) => context.route(TILE_PATTERN, () => undefined),
      expectedText: 'Schematic preview map',
    },
    { name: 'forecast-offline', act: goOffline, expectedText: 'You’re offline' },
    {
      name: 'forecast-missing-hour',
      prepareContext: (context) =>
        context.route(TILE_PATTERN, (route) => route.fulfill({ status: 404 })),
      act: pressControls('Gusts'),
      expectedText: 'No forecast for this hour yet',
    },
    {
      name: 'forecast-error',
      prepareContext: (context) => context.route('**/forecast/manifest', (route) => route.abort()),
      expectedText: 'Couldn’t load the weather',
    },
  ];

  return [
    ...spotScenes.map((scene) => ({ path: '/spots', records, ...scene })),
    ...forecastScenes.map((scene) => ({ path: '/forecast', records, ...scene })),
  ];
}
