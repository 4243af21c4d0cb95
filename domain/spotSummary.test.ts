import { createCatch } from './catches';
import { summarizeSpot } from './spotSummary';

const JIG = { name: 'Jig', lureTypeId: 'jig-head', color: 'White' };
const FROG = { name: 'Frog', lureTypeId: 'hollow-body-frog', color: 'Green' };

function summarizeCatches(...fieldSets) {
  return summarizeSpot(
    fieldSets.map((fields) => createCatch({ caughtAt: 0, timeZone: 'UTC', ...fields })),
  );
}

test('the best lure is the one with the most catches', () => {
  const { bestLure } = summarizeCatches({ lure: FROG }, { lure: JIG }, { lure: JIG }, {}, {}, {});
  expect(bestLure).toEqual({ lure: JIG, catchCount: 2 });
});

test('a tie between lures goes to the most recent', () => {
  expect(summarizeCatches({ lure: FROG }, { lure: JIG }).bestLure.lure).toBe(FROG);
});

test('a species outside the list is counted', () => {
  expect(
    summarizeCatches({ speciesId: 'walleye' }, { customSpeciesName: 'Mooneye' }).speciesCount,
  ).toBe(2);
});

test('typed species names that differ only in case are one species', () => {
  const summary = summarizeCatches(
    { customSpeciesName: 'Mooneye' },
    { customSpeciesName: 'mooneye' },
  );
  expect(summary.speciesCount).toBe(1);
});

test('catches without details give no figures', () => {
  expect(summarizeCatches({})).toEqual({
    speciesCount: 0,
    longestLengthCm: null,
    topSpeciesId: null,
    bestLure: null,
  });
});
