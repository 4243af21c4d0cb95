import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

test('an unknown link offers a way back to Today', async () => {
  await renderApp('/no-such-screen');

  expect(await screen.findByRole('button', { name: 'Go to Today' })).toBeVisible();
});

test('the app opens on retry after storage failed at start', async () => {
  const services = createTestServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database locked'));
  await renderApp('/', services);
  await screen.findByText('We hit a snag');

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeVisible();
});
