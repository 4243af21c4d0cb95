import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp, signUp } from '../support/renderApp';

test('a catch logged in airplane mode is pending, then synced once the phone is online', async () => {
  const services = createTestServices({ isOnline: false });
  await signUp(services);
  await renderApp('/catch/new?speciesId=walleye', services);
  await pressControl('Save catch');
  expect(await screen.findByText('Pending')).toBeVisible();

  act(() => services.network.setOnline(true));

  expect(await screen.findByText('Synced')).toBeVisible();
});
