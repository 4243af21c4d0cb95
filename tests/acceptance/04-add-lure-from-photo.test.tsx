import { screen } from '@testing-library/react-native';

import { renderLurePhoto } from '../../dev/seed/samplePhotos';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';

test('an identified lure is added to the tackle box with quantity 1', async () => {
  await renderApp('/identify', createTestServices({ photoBytes: await renderLurePhoto() }));
  await pressControl('Lure', 'radio');
  await pressControl('Take photo');
  await screen.findByText('Closest catalogue matches', {}, { timeout: 90_000 });

  await pressControl('Add to Tackle Box');

  expect(await screen.findByText('Quantity 1')).toBeVisible();
});
