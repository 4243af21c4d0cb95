import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { SolunarCountdown } from '../../../components/today/SolunarCountdown';
import { createFakeWeather } from '../../../dev/fakes/createFakeWeather';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useWeather } from '../../../hooks/today/useWeather';
import { ServicesContext } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { createI18n } from '../../../locales/i18n';
import { createDeviceStores } from '../../../store/createStores';
import { JUNE_MIDDAY, MINNEAPOLIS } from '../../support/weatherFactories';

jest.mock('../../../hooks/useStores');
jest.mock('expo-router', () => ({}));

const START_TIME = JUNE_MIDDAY + 20 * MINUTE_MS;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

describe('weather', () => {
  async function renderWeather() {
    const weather = { fetchReport: jest.fn(createFakeWeather().fetchReport) };
    const queryClient = new QueryClient();
    useStores.mockReturnValue(createDeviceStores(createMemoryStorage(), 'metric'));
    const { result } = renderHook(() => useWeather(MINNEAPOLIS, START_TIME), {
      wrapper: ({ children }) => (
        <ServicesContext value={{ weather }}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      ),
    });
    await advanceTime(0);
    return { result, fetchReport: weather.fetchReport };
  }

  test('refreshes on each hour', async () => {
    const { result, fetchReport } = await renderWeather();

    await advanceTime(2 * HOUR_MS);

    expect(fetchReport).toHaveBeenCalledTimes(3);
    expect(result.current.report.fetchedAt).toBe(JUNE_MIDDAY + 2 * HOUR_MS);
  });

  test('refreshes when the app regains focus', async () => {
    const { fetchReport } = await renderWeather();
    focusManager.setFocused(false);
    await advanceTime(10 * MINUTE_MS);

    focusManager.setFocused(true);
    await advanceTime(0);

    expect(fetchReport).toHaveBeenCalledTimes(2);
  });

  test('falls back to the cache when a refresh fails', async () => {
    const { result, fetchReport } = await renderWeather();
    fetchReport.mockRejectedValue(new Error('Both sources failed'));

    await advanceTime(HOUR_MS);

    expect(result.current).toMatchObject({ source: 'cache', report: { fetchedAt: START_TIME } });
  });
});

describe('solunar countdown', () => {
  beforeEach(() => {
    const startTime = START_TIME + 3 * SECOND_MS;
    render(
      <I18nextProvider i18n={createI18n()}>
        <SolunarCountdown
          windows={[{ kind: 'major', startTime, endTime: startTime + 2 * HOUR_MS }]}
        />
      </I18nextProvider>,
    );
  });

  test('ticks each second with no render of its parent', async () => {
    expect(screen.getByTestId('solunar-countdown')).toHaveTextContent('0:00:03');
    await advanceTime(SECOND_MS);
    expect(screen.getByTestId('solunar-countdown')).toHaveTextContent('0:00:02');
  });

  test('counts to the end of a window once it has started', async () => {
    await advanceTime(4 * SECOND_MS);
    expect(screen.getByRole('timer')).toHaveTextContent(/Ends in\s*1:59:59/);
  });
});
