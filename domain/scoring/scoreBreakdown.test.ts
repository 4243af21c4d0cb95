import { buildHourly, buildOutlook, listSpecies } from '../../tests/support/weatherFactories';
import { buildScoreBreakdown } from './scoreBreakdown';

function listOutcomes(fields) {
  const { picks, conditions } = buildOutlook({
    speciesList: listSpecies('largemouth-bass'),
    ...fields,
  }).currentHour;
  return Object.fromEntries(
    buildScoreBreakdown(picks[0], conditions).map(({ term, outcome }) => [term, outcome]),
  );
}

test('the points of the five terms total the score', () => {
  const hourly = buildHourly((hourOffset) => ({ tempC: 33 + hourOffset / 37 }));
  for (const { picks, conditions } of buildOutlook({ hourly, clarity: null }).hours) {
    const totals = picks.map((pick) =>
      buildScoreBreakdown(pick, conditions).reduce((total, { points }) => total + points, 0),
    );
    expect(totals).toEqual(picks.map(({ score }) => score));
  }
});

test('labels each term without an input as unknown', () => {
  expect(listOutcomes({ hourly: [], clarity: null })).toMatchObject({
    temperature: 'unknownWater',
    clarity: 'unknownClarity',
    pressure: 'unknownPressure',
  });
});

test.each([
  [4, 'coldWater'],
  [22, 'idealWater'],
  [36, 'warmWater'],
])('%i °C is %s for largemouth bass', (tempC, expectedOutcome) => {
  expect(listOutcomes({ hourly: buildHourly(() => ({ tempC })) }).temperature).toBe(
    expectedOutcome,
  );
});
