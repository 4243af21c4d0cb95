import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { DAY_MS } from '../../domain/time';
import { buildCatchRecord } from '../support/buildCatchRecord';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';

test('"Unused 90 days" lists a lure last used 100 days ago, and not one used yesterday', async () => {
  const [unusedItem, usedItem] = createSampleRecords(0).tackleItems;
  const catches = [
    buildCatchRecord({
      id: 'old',
      tackleItemId: unusedItem.id,
      caughtAt: Date.now() - 100 * DAY_MS,
    }),
    buildCatchRecord({ id: 'recent', tackleItemId: usedItem.id, caughtAt: Date.now() - DAY_MS }),
  ];
  await renderApp(
    '/tackle',
    createTestServices({
      position: null,
      records: { catches, tackleItems: [unusedItem, usedItem] },
    }),
  );

  await pressControl('Unused 90 days', 'checkbox');

  expect(screen.getByText(unusedItem.name)).toBeVisible();
  expect(screen.queryByText(usedItem.name)).toBeNull();
});
