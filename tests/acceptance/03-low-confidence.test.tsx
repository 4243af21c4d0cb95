import { screen } from '@testing-library/react-native';

import { renderBlurredFishPhoto } from '../../dev/seed/samplePhotos';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';

test('a blurry photo gives "Not sure" and a manual picker', async () => {
  await renderApp('/identify', createTestServices({ photoBytes: await renderBlurredFishPhoto() }));

  await pressControl('Take photo');

  expect(await screen.findByText(/too blurry/, {}, { timeout: 90_000 })).toBeVisible();
  expect(screen.getByText('Not sure')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Species, Choose a species' })).toBeVisible();
});
