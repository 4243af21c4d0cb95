import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

test('an unknown link offers a way back to Today', async () => {
  await renderApp('/no-such-screen');

  expect(await screen.findByRole('button', { name: 'Go to Today' })).toBeVisible();
});
