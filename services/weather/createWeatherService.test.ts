import { getPressureTrend } from '../../domain/weather/pressureTrend';
import { estimateWaterTempC } from '../../domain/weather/waterTemperature';
import { findWeatherHour } from '../../domain/weather/weatherReport';
import { startWeatherStack } from '../../tests/support/startWeatherStack';
import { MINNEAPOLIS } from '../../tests/support/weatherFactories';

vi.mock('../reportError');

const PARIS = { lat: 48.86, lon: 2.35 };
const realFetch = fetch;
let stack;

beforeEach(async () => {
  stack = await startWeatherStack();
});

afterEach(async () => {
  vi.restoreAllMocks();
  await stack.close();
});

/** Answers the first failureCount requests whose URL contains urlPart with status. */
function failRequests(urlPart, status, failureCount) {
  let remainingCount = failureCount;
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) =>
    url.includes(urlPart) && remainingCount-- > 0
      ? new Response('', { status })
      : realFetch(url, init),
  );
}

function summarizeReport({ hourly }, time) {
  const { tempC, windKph, cloudPct } = findWeatherHour(hourly, time);
  return [
    tempC,
    windKph,
    cloudPct,
    getPressureTrend(hourly, time),
    estimateWaterTempC(hourly, time),
  ];
}

test('uses only the primary source when it answers', async () => {
  expect((await stack.weather.fetchReport(MINNEAPOLIS, 7)).provider).toBe('primary');
  expect(stack.providerUrls).toHaveLength(1);
});

test.each(['rate-limit', 'server-error', 'invalid-json', 'nulls'])(
  'falls back to the NWS on the fault %s',
  async (fault) => {
    stack.setFault('primary', fault);
    expect((await stack.weather.fetchReport(MINNEAPOLIS, 7)).provider).toBe('nws');
  },
);

test('falls back to the NWS after a timeout of 8 s', async () => {
  stack.setFault('primary', 'timeout');
  const timeoutController = new AbortController();
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  const reportPromise = stack.weather.fetchReport(MINNEAPOLIS, 7);
  await vi.waitUntil(() => stack.providerUrls.length > 0, 5000);

  timeoutController.abort();

  expect((await reportPromise).provider).toBe('nws');
  expect(timeoutSpy).toHaveBeenNthCalledWith(1, 8000);
});

test('reads the same conditions from both protocols', async () => {
  const primaryReport = await stack.weather.fetchReport(MINNEAPOLIS, 7);
  stack.setFault('primary', 'server-error');
  const nwsReport = await stack.weather.fetchReport(MINNEAPOLIS, 7);
  const time = primaryReport.fetchedAt;
  expect(summarizeReport(nwsReport, time)).toEqual(summarizeReport(primaryReport, time));
});

describe('while the primary source is down', () => {
  beforeEach(() => stack.setFault('primary', 'server-error'));

  test('sends only the rounded position to either source', async () => {
    await stack.weather.fetchReport(MINNEAPOLIS, 7);
    const [{ url, headers, body }] = stack.functionRequests;
    expect([url, headers.authorization, body]).toEqual([
      '/weather',
      undefined,
      { lat: 45, lon: -93.3, pastDayCount: 7 },
    ]);
    expect(stack.providerUrls[1].pathname).toBe('/points/45,-93.3');
  });

  test('rejects for a position outside the United States', async () => {
    await expect(stack.weather.fetchReport(PARIS, 7)).rejects.toMatchObject({ status: 404 });
  });

  test.each(['rate-limit', 'server-error', 'invalid-json', 'nulls'])(
    'rejects on the NWS fault %s',
    async (fault) => {
      stack.setFault('nws', fault);
      await expect(stack.weather.fetchReport(MINNEAPOLIS, 7)).rejects.toThrow();
    },
  );

  test('retries an NWS request after status 500', async () => {
    failRequests('/points/', 500, 1);
    expect((await stack.weather.fetchReport(MINNEAPOLIS, 7)).provider).toBe('nws');
  });

  test('returns the forecast without pressure when observations fail', async () => {
    failRequests('/observations', 503, Infinity);
    const { hourly, fetchedAt } = await stack.weather.fetchReport(MINNEAPOLIS, 7);
    expect(findWeatherHour(hourly, fetchedAt)).toMatchObject({
      tempC: expect.any(Number),
      pressureHpa: null,
    });
  });

  test('does not ask the NWS for more than a week of history', async () => {
    await expect(stack.weather.fetchReport(MINNEAPOLIS, 31)).rejects.toMatchObject({ status: 503 });
  });
});
