import { screen } from '@testing-library/react-native';

import { renderFishPhoto } from '../../dev/seed/samplePhotos';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';

test('a photographed fish gives the top 3 species and a prefilled form, which saves to the log', async () => {
  await renderApp('/identify', createTestServices({ photoBytes: await renderFishPhoto() }));

  await pressControl('Take photo');

  await screen.findByText('Top matches', {}, { timeout: 90_000 });
  expect(screen.getAllByRole('radio', { name: /\d+% match$/ })).toHaveLength(3);
  expect(await screen.findByRole('button', { name: 'Species, Largemouth Bass' })).toBeVisible();

  await pressControl('Save catch');
  await pressControl('Done');

  expect(await screen.findByTestId('catch-list')).toHaveTextContent(/Largemouth Bass/);
});
