import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { SPECIES } from '../../../data/species';
import { createSampleRecords, SAMPLE_POSITION } from '../../../dev/seed/createSampleRecords';
import type { Catch } from '../../../domain/catches';
import { renderFishSvg } from '../../../domain/illustrations/fish/renderFishSvg';
import { roundPosition } from '../../../domain/position';
import { DAY_MS } from '../../../domain/time';
import type { Scene } from '../scene';

type Control = readonly [role: 'button' | 'radio' | 'checkbox', name: string | RegExp];

function pressControls(...controls: Control[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const [role, name] of controls) await page.getByRole(role, { name }).first().click();
  };
}

function searchLog(query: string): Scene['act'] {
  return (page) => page.getByLabel('Search your catches').fill(query);
}

/** Makes every read of the catches fail, or never finish. */
function breakCatchReads(failure: 'reject' | 'hang'): Scene['prepareContext'] {
  return (context) =>
    context.addInitScript((mode) => {
      window.overrideRiffleServices = ({ storage }) => {
        const { multiGet } = storage;
        storage.multiGet = (keys) => {
          if (!keys.some((key) => key.includes('/catches/'))) return multiGet(keys);
          return mode === 'hang'
            ? new Promise(() => {})
            : Promise.reject(new Error('Simulated storage failure'));
        };
      };
    }, failure);
}

/** Returns one trophy-sized catch of every species, on consecutive days. */
function createCompleteCollection(): Catch[] {
  return createSampleRecords(SPECIES.length).catches.map((record, index) => ({
    ...record,
    speciesId: SPECIES[index]?.id ?? null,
    lengthCm: SPECIES[index]?.maxLengthCm ?? null,
    caughtAt: Date.now() - (index < 40 ? index : index * 4) * DAY_MS,
  }));
}

export async function createScenes(): Promise<Scene[]> {
  const records = createSampleRecords(66);
  const deviceValues = { placeSelection: { devicePosition: roundPosition(SAMPLE_POSITION) } };
  const empty = { path: '/log', deviceValues };
  const sample = { ...empty, records };
  const complete = { ...empty, records: { catches: createCompleteCollection() } };

  const unknownFields = {
    speciesId: null,
    lengthCm: null,
    lure: null,
    spotId: null,
    depthM: null,
    waterTempC: null,
  };
  const customSpeciesName = 'Grandpa’s Spotted Tucunaré from the Upper Rio Negro';
  const sparse = {
    ...empty,
    records: {
      catches: records.catches
        .slice(0, 2)
        .map((record) => ({ ...record, ...unknownFields, customSpeciesName })),
    },
  };

  const photoKey = 'pike.jpg';
  const photo = await sharp(Buffer.from(renderFishSvg('northern-pike')), { density: 200 })
    .flatten({ background: 'cadetblue' })
    .jpeg()
    .toBuffer();
  const photoCatches = records.catches
    .slice(0, 6)
    .map((record) => (record.speciesId === 'northern-pike' ? { ...record, photoKey } : record));
  const withPhoto = { ...empty, photos: { [photoKey]: photo }, records: { catches: photoCatches } };

  const showSpecies: Control = ['radio', 'Species'];
  const showTrophies = pressControls(['radio', 'Trophies']);
  const showPatterns: Control = ['radio', 'Patterns'];
  const saveCatch = pressControls(['button', 'Save catch']);
  const openPicker = pressControls(['button', /Choose a species/]);

  return [
    { ...sample, name: 'catches', expectedText: 'Yesterday' },
    {
      ...empty,
      name: 'catches-empty',
      act: pressControls(['radio', 'Catches']),
      expectedText: 'Your story starts here',
    },
    {
      ...sample,
      name: 'catches-loading',
      prepareContext: breakCatchReads('hang'),
      expectedText: 'Angler Log',
    },
    {
      ...sample,
      name: 'catches-error',
      prepareContext: breakCatchReads('reject'),
      expectedText: 'Couldn’t open your records',
    },
    { ...withPhoto, name: 'catches-search', act: searchLog('husky'), expectedText: '1 found' },
    {
      ...sample,
      name: 'catches-no-match',
      act: searchLog('shark'),
      expectedText: 'No catches match',
    },
    {
      ...sample,
      name: 'catches-filter-dates',
      act: pressControls(['button', 'Dates']),
      expectedText: 'Last 7 days',
    },
    {
      ...sample,
      name: 'catches-filter-lure',
      act: pressControls(['button', /^Lure$/]),
      expectedText: 'All lures',
    },

    {
      ...sample,
      name: 'collection',
      height: 1200,
      act: pressControls(showSpecies),
      expectedText: 'Your collection',
    },
    { ...empty, name: 'collection-empty', expectedText: 'Log your first catch' },
    {
      ...sample,
      name: 'collection-caught',
      height: 1200,
      act: pressControls(showSpecies, ['checkbox', 'Caught']),
      expectedText: 'Your collection',
    },
    {
      ...sparse,
      name: 'collection-custom',
      act: pressControls(showSpecies, ['checkbox', 'Caught']),
      expectedText: 'Your own species',
    },

    {
      ...sample,
      name: 'trophies',
      height: 1700,
      act: showTrophies,
      expectedText: 'Your longest fish',
    },
    { ...withPhoto, name: 'trophies-photo', act: showTrophies, expectedText: 'Your longest fish' },
    {
      ...complete,
      name: 'trophies-complete',
      act: showTrophies,
      expectedText: 'Your longest fish',
    },
    {
      ...sparse,
      name: 'trophies-no-length',
      act: showTrophies,
      expectedText: 'Measure one for the wall',
    },
    { ...empty, name: 'trophies-empty', act: showTrophies, expectedText: 'Room for a trophy' },

    {
      ...sample,
      name: 'patterns',
      height: 3000,
      act: pressControls(showPatterns),
      expectedText: 'What stands out',
    },
    {
      ...sparse,
      name: 'patterns-too-few',
      height: 1700,
      act: pressControls(showPatterns),
      expectedText: 'Too soon to tell',
    },
    {
      ...empty,
      name: 'patterns-empty',
      act: pressControls(showPatterns),
      expectedText: 'Learn what works for you',
    },

    { ...sample, name: 'badges', path: '/badges', height: 1400, expectedText: 'Streaks' },
    {
      ...complete,
      name: 'badges-complete',
      path: '/badges',
      height: 1400,
      expectedText: 'Streaks',
    },
    {
      ...sample,
      name: 'badge-earned',
      path: '/badges',
      act: pressControls(['button', /^3-day/]),
      expectedText: '3 days in a row',
    },
    {
      ...empty,
      name: 'badge-locked',
      path: '/badges',
      act: pressControls(['button', /^7-day/]),
      expectedText: '7 days in a row',
    },
    {
      ...sample,
      name: 'badge-season',
      path: '/badges',
      act: pressControls(['button', /^First of fall/]),
      expectedText: 'Every fall',
    },

    {
      ...empty,
      name: 'celebration-first-catch',
      path: '/catch/new?speciesId=bluegill',
      act: saveCatch,
      expectedText: 'New species!',
    },
    {
      ...sample,
      name: 'celebration-personal-best',
      path: '/catch/new?speciesId=walleye',
      act: async (page) => {
        await page.getByLabel('Length', { exact: true }).fill('28');
        await saveCatch(page);
      },
      expectedText: 'Personal best!',
    },
    {
      ...withPhoto,
      name: 'celebration-streak',
      path: '/catch/new?speciesId=walleye',
      act: saveCatch,
      expectedText: '3-day streak!',
    },

    { ...sample, name: 'picker', path: '/catch/new', act: openPicker, expectedText: 'Near you' },
    {
      ...sample,
      name: 'picker-typed-name',
      path: '/catch/new',
      act: async (page) => {
        await openPicker(page);
        await page.getByLabel('Search or type a name').fill('Gar');
      },
      expectedText: 'Use “Gar”',
    },

    {
      ...sample,
      name: 'species',
      path: '/species/walleye',
      height: 2300,
      expectedText: 'First caught',
    },
    {
      ...empty,
      name: 'species-uncaught',
      path: '/species/lake-sturgeon',
      expectedText: 'Not caught yet',
    },
    {
      ...sample,
      name: 'species-catches',
      path: '/species/walleye',
      act: pressControls(['button', 'See all']),
      expectedText: 'Yesterday',
    },
    {
      ...empty,
      name: 'species-unknown',
      path: '/species/kraken',
      expectedText: 'We don’t know that fish',
    },
  ];
}
