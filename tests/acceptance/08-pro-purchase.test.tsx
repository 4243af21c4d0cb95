import { configure, screen } from '@testing-library/react-native';

import { FUNCTION_TIMEOUT_MS } from '../../constants/config';
import { createAngler } from '../support/createAngler';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

// A purchase waits for the cold starts of two functions.
configure({ asyncUtilTimeout: FUNCTION_TIMEOUT_MS });

test('a free user sees the Pro prompt, and after a purchase a collapsed solunar countdown', async () => {
  const placeSelection = { devicePosition: { lat: 45, lon: -93.3 } };
  const { services } = await createAngler('Sam', { deviceValues: { placeSelection } });
  await renderApp('/', services);

  await pressControl('Solunar feeding times');
  expect(screen.getByText('Solunar times are part of Pro')).toBeVisible();
  expect(screen.queryByTestId('solunar-window')).toBeNull();

  await pressControl('See Riffle Pro');
  await pressControl(/^Get Pro/);
  await screen.findByText('You’re a Pro angler');

  await restartApp('/', services);
  await screen.findByRole('button', { name: 'Solunar feeding times', expanded: false });
  await pressControl('Solunar feeding times');
  expect(await screen.findByTestId('solunar-countdown')).toBeVisible();
  expect(screen.getAllByTestId('solunar-window').length).toBeGreaterThan(1);
});
