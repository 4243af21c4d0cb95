import { listSpecies } from '../../tests/support/weatherFactories';
import { planBringNext } from './bringNext';
import { recommendLures } from './recommendLures';

const CONTEXT = {
  speciesList: listSpecies('largemouth-bass'),
  clarity: 'muddy',
  cover: 'weedy',
  waterTempC: 20,
  isLowLight: false,
  isWindy: false,
};

function buildItem(id, fields = {}) {
  return { id, lureTypeId: 'spinnerbait', color: '', quantity: 1, ...fields };
}

function buildCatches(count, tackleItemId, speciesId) {
  return Array(count).fill({ tackleItemId, speciesId });
}

function listRankedIds(items, catches = []) {
  return planBringNext(items, catches, CONTEXT).suggestions.map(({ item }) => item.id);
}

test('ranks the type that suits the conditions first', () => {
  expect(
    listRankedIds([buildItem('quiet', { lureTypeId: 'spybait' }), buildItem('noisy')]),
  ).toEqual(['noisy', 'quiet']);
});

test('ranks the colour that suits the clarity first', () => {
  expect(
    listRankedIds([
      buildItem('natural', { color: 'Shad' }),
      buildItem('bright', { color: 'Chartreuse' }),
    ]),
  ).toEqual(['bright', 'natural']);
});

test('ranks catches of a target species above other catches, and both above none', () => {
  const catches = [
    ...buildCatches(3, 'pike', 'northern-pike'),
    ...buildCatches(2, 'bass', 'largemouth-bass'),
  ];
  expect(
    listRankedIds(
      ['unused', 'pike', 'bass'].map((id) => buildItem(id)),
      catches,
    ),
  ).toEqual(['bass', 'pike', 'unused']);
});

test('omits an item whose quantity is 0', () => {
  expect(listRankedIds([buildItem('lost', { quantity: 0 })])).toEqual([]);
});

test('includes a type made for other species only after it has caught a target species', () => {
  const items = ['proven', 'unproven'].map((id) => buildItem(id, { lureTypeId: 'tai-rubber' }));
  expect(listRankedIds(items, buildCatches(1, 'proven', 'largemouth-bass'))).toEqual(['proven']);
});

test('names the best recommended type that is not owned', () => {
  const [bestLure, secondLure] = recommendLures(CONTEXT);
  const items = [buildItem('owned', { lureTypeId: bestLure.lureType.id })];
  expect(planBringNext(items, [], CONTEXT).missingLure).toEqual(secondLure);
});
