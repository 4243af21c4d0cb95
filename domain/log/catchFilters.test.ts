import {
  buildCatchAt,
  buildCatchOn,
  TIME_ZONES,
  toDayNumber,
} from '../../tests/support/logFactories';
import { filterCatches, NO_CATCH_FILTERS } from './catchFilters';
import { listPeriods } from './periods';

const applyFilters = (catches, filters) =>
  filterCatches(catches, { ...NO_CATCH_FILTERS, ...filters }, toDayNumber('2026-06-15'));

test.each([
  [{ speciesKey: 'bluegill' }, { speciesId: 'bluegill' }],
  [{ speciesKey: 'custom:pacu' }, { speciesId: null, customSpeciesName: 'Pacu' }],
  [{ lureKey: 'nightcrawler' }, { lure: { name: 'Nightcrawler', lureTypeId: null, color: '' } }],
  [{ spotId: 'spot-1' }, { spotId: 'spot-1' }],
  [{ hasPhoto: true }, { photoKey: 'photo.jpg' }],
])('the filter %j keeps only matching catches', (filters, fields) => {
  const match = buildCatchOn('2026-06-01', fields);

  expect(applyFilters([buildCatchOn('2026-06-02'), match], filters)).toEqual([match]);
});

test('a catch must match every filter', () => {
  expect(
    applyFilters([buildCatchOn('2026-06-01')], { speciesKey: 'walleye', hasPhoto: true }),
  ).toEqual([]);
});

test('the last 7 days are today and the six days before', () => {
  const catches = ['2026-06-15', '2026-06-09', '2026-06-08'].map((date) => buildCatchOn(date));

  expect(applyFilters(catches, { period: { kind: 'lastDays', dayCount: 7 } })).toEqual(
    catches.slice(0, 2),
  );
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  const catches = [
    '2026-01-01T00:00',
    '2025-12-31T23:59',
    '2025-12-01T00:00',
    '2025-11-30T23:59',
  ].map((localTime) => buildCatchAt(localTime, { timeZone }));

  test('a month runs between local midnights', () => {
    expect(
      applyFilters(catches, { period: { kind: 'month', year: 2025, monthIndex: 11 } }),
    ).toEqual(catches.slice(1, 3));
  });

  test('a year ends at local midnight', () => {
    expect(applyFilters(catches, { period: { kind: 'year', year: 2025 } })).toEqual(
      catches.slice(1),
    );
  });
});

test('offers only the years and months that have catches', () => {
  const periods = listPeriods(
    ['2026-06-15', '2026-01-02', '2024-12-31'].map((date) => buildCatchOn(date)),
  );

  expect(periods.filter(({ kind }) => kind !== 'lastDays')).toEqual([
    { kind: 'year', year: 2026 },
    { kind: 'month', year: 2026, monthIndex: 5 },
    { kind: 'month', year: 2026, monthIndex: 0 },
    { kind: 'year', year: 2024 },
    { kind: 'month', year: 2024, monthIndex: 11 },
  ]);
});
