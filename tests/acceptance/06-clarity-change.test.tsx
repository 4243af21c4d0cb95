import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { createMapServices, emitMapReady } from '../support/nativeMap';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

async function findRecommendedLureIds() {
  return (await screen.findAllByTestId(/^lure-/)).map(({ props }) => props.testID);
}

test('changing a saved spot from clear to muddy changes the lures, and the spot keeps it', async () => {
  const spot = { ...createSampleRecords().spots[0], clarity: 'clear' };
  const services = await renderApp('/spots', createMapServices({ records: { spots: [spot] } }));
  await emitMapReady();
  await pressControl(spot.name);
  await pressControl('See today’s bite here');
  await screen.findByRole('radio', { name: 'Clear', checked: true });
  const clearLureIds = await findRecommendedLureIds();

  await pressControl('Muddy', 'radio');
  await screen.findByRole('radio', { name: 'Muddy', checked: true });

  expect(await findRecommendedLureIds()).not.toEqual(clearLureIds);

  await restartApp('/spots', services);
  await emitMapReady();
  await pressControl(spot.name);

  expect(await screen.findByText('Muddy')).toBeOnTheScreen();
  expect(screen.queryByText('Clear')).toBeNull();
});
