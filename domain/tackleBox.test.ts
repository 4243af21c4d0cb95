import { createSampleRecords } from '../dev/seed/createSampleRecords';
import { buildCatchRecord, CATCH_TIME } from '../tests/support/buildCatchRecord';
import { filterTackleEntries, listTackleEntries, mergeWithOwnedItem } from './tackleBox';
import { DAY_MS } from './time';

const items = createSampleRecords(0).tackleItems.slice(0, 3);

function buildUse(tackleItemId, ageInDays) {
  return buildCatchRecord({ tackleItemId, caughtAt: CATCH_TIME - ageInDays * DAY_MS });
}

function listFilteredIds(catches, filter) {
  return filterTackleEntries(listTackleEntries(items, catches), filter, CATCH_TIME).map(
    ({ item }) => item.id,
  );
}

test('logging an old catch does not move lastUsedAt backwards', () => {
  const [entry] = listTackleEntries(items, [buildUse('tackle-0', 0), buildUse('tackle-0', 400)]);

  expect(entry).toMatchObject({ catchCount: 2, lastUsedAt: CATCH_TIME });
});

test('"unused" lists items last used more than 90 days ago, or never', () => {
  expect(listFilteredIds([buildUse('tackle-0', 90), buildUse('tackle-1', 91)], 'unused')).toEqual([
    'tackle-1',
    'tackle-2',
  ]);
});

test('"topProducers" ranks the items that have catches', () => {
  const catches = [buildUse('tackle-0', 1), buildUse('tackle-1', 2), buildUse('tackle-1', 3)];

  expect(listFilteredIds(catches, 'topProducers')).toEqual(['tackle-1', 'tackle-0']);
});

describe('mergeWithOwnedItem', () => {
  const ownedItem = { ...items[0], lureProductId: 'zman-chatterbait', quantity: 2 };
  const newItem = { ...ownedItem, id: 'new', quantity: 1 };

  test('raises the quantity of the same product and colour', () => {
    expect(mergeWithOwnedItem(newItem, [ownedItem])).toMatchObject({
      id: ownedItem.id,
      quantity: 3,
    });
  });

  test('keeps another colour as its own item', () => {
    expect(mergeWithOwnedItem({ ...newItem, color: 'White' }, [ownedItem]).id).toBe('new');
  });
});
