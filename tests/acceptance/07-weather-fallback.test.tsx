import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { startWeatherStack } from '../support/startWeatherStack';

jest.mock('../../services/reportError');

let stack;

beforeAll(async () => {
  stack = await startWeatherStack();
});

afterAll(() => stack.close());

test('conditions load from the NWS, with no error, when the primary source fails', async () => {
  stack.setFault('primary', 'server-error');

  await renderApp('/', { ...createTestServices(), weather: stack.weather });

  expect(await screen.findByTestId('weather-source-nws')).toBeVisible();
  expect(await screen.findByText(/National Weather Service/)).toBeVisible();
  expect(screen.getByText(/^\d+ mph$/)).toBeVisible();
  expect(screen.getByText(/^Pressure (falling|steady|rising)$/)).toBeVisible();
  expect(screen.queryByText(/No weather/)).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});
