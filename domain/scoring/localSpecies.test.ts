import { buildHourly, buildOutlook, MINNEAPOLIS } from '../../tests/support/weatherFactories';
import { CLARITIES } from '../water';
import { listSpeciesCaughtNear } from './localSpecies';

const SAO_PAULO = { lat: -23.55, lon: -46.63 };
const EUROPEAN_SPECIES_IDS = [
  'zander',
  'european-perch',
  'wels-catfish',
  'roach',
  'tench',
  'common-bream',
  'chub',
  'barbel',
  'asp',
];

test.each([0, 8, 15, 22, 30])('Minneapolis at %i °C has no saltwater or foreign pick', (tempC) => {
  const hourly = buildHourly(() => ({ tempC }));
  const picks = CLARITIES.flatMap((clarity) => buildOutlook({ hourly, clarity }).currentHour.picks);
  expect(picks).toHaveLength(15);
  for (const { species } of picks) {
    expect(species.habitats).toContain('fresh');
    expect(EUROPEAN_SPECIES_IDS).not.toContain(species.id);
  }
});

test('lists each species caught within 200 km once', () => {
  const catches = [
    { speciesId: 'peacock-bass', ...SAO_PAULO },
    { speciesId: 'peacock-bass', lat: -23, lon: -46 },
    { speciesId: null, ...SAO_PAULO },
    { speciesId: 'walleye', ...MINNEAPOLIS },
    { speciesId: 'bluegill', lat: null, lon: null },
  ];
  expect(listSpeciesCaughtNear(catches, SAO_PAULO).map(({ id }) => id)).toEqual(['peacock-bass']);
});
