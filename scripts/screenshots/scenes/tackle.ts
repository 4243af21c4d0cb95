import sharp from 'sharp';

import { createSampleRecords } from '../../../dev/seed/createSampleRecords';
import {
  createSampleRequest,
  SAMPLE_LURE_RESULT,
  SAMPLE_PHOTO_KEY,
} from '../../../dev/seed/sampleIdentifications';
import { renderLureSvg } from '../../../domain/illustrations/lures/renderLureSvg';
import type { LureIdentification } from '../../../domain/recognition';
import type { Scene } from '../scene';

export async function createScenes(): Promise<Scene[]> {
  const records = createSampleRecords();
  const photo = await sharp(Buffer.from(renderLureSvg('jerkbait', 'firetiger')))
    .resize(900)
    .flatten({ background: '#C9BBA0' })
    .jpeg()
    .toBuffer();
  const showResult = (result: LureIdentification): Partial<Scene> => ({
    path: '/identification/request',
    photos: { [SAMPLE_PHOTO_KEY]: photo },
    records: {
      identifications: [createSampleRequest({ mode: 'lure', status: 'identified', result })],
    },
  });

  return [
    { name: 'tackle-empty', path: '/tackle', expectedText: 'Fill your tackle box' },
    { name: 'tackle-box', path: '/tackle', records, height: 1400, expectedText: 'Quantity 1' },
    { name: 'tackle-item', path: '/tackle-item/tackle-2', records, expectedText: 'Your lure' },
    {
      name: 'tackle-type-picker',
      path: '/tackle-item/new',
      act: (page) => page.getByRole('button', { name: /^Lure type/ }).click(),
      expectedText: 'Lipless Crankbait',
    },
    { name: 'catalogue', path: '/catalogue', expectedText: /\d lures/ },
    {
      name: 'catalogue-filter',
      path: '/catalogue',
      act: (page) => page.getByRole('button', { name: 'Species' }).click(),
      expectedText: /^Any$/,
    },
    {
      name: 'catalogue-no-results',
      path: '/catalogue',
      act: (page) => page.getByLabel('Search lures').fill('qqqqzzzz'),
      expectedText: 'No lures match',
    },
    {
      name: 'lure-product',
      path: '/lure/rapala-huskyjerk',
      height: 1400,
      act: (page) => page.getByRole('button', { name: 'Show details' }).click(),
      expectedText: 'Hide details',
    },
    { name: 'lure-type', path: '/lure-type/spinnerbait', expectedText: 'Ideal conditions' },
    { name: 'lure-missing', path: '/lure/unknown', expectedText: 'Lure not found' },
    {
      name: 'identify-lure',
      ...showResult(SAMPLE_LURE_RESULT),
      height: 1400,
      expectedText: 'Closest catalogue matches',
    },
    {
      name: 'identify-lure-not-sure',
      ...showResult({ ...SAMPLE_LURE_RESULT, issue: 'blurry' }),
      expectedText: 'Not sure',
    },
  ];
}
