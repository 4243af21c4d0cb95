import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { createMapServices, emitMapReady } from '../support/nativeMap';
import { pressControl, readStoredRecords, renderApp } from '../support/renderApp';

test('a deleted spot disappears from the map, and its catches have no spot', async () => {
  const { spots, catches } = createSampleRecords(2);
  const [deletedSpot, , , otherSpot] = spots;
  const records = {
    spots: [deletedSpot, otherSpot],
    catches: [
      { ...catches[0], spotId: deletedSpot.id },
      { ...catches[1], spotId: otherSpot.id },
    ],
  };
  const services = await renderApp('/spots', createMapServices({ records }));
  await emitMapReady();

  await pressControl(deletedSpot.name);
  await pressControl('Delete');
  await pressControl('Delete spot');
  await screen.findByText('Spot deleted');

  expect(screen.queryByRole('button', { name: deletedSpot.name })).toBeNull();
  expect(screen.getByRole('button', { name: otherSpot.name })).toBeOnTheScreen();
  expect(readStoredRecords(services, 'catches').map(({ spotId }) => spotId)).toEqual([
    null,
    otherSpot.id,
  ]);
});
