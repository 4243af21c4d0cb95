import type { Firestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { number, object } from 'yup';

import { HOUR_MS } from '../../../domain/time';
import {
  FORECAST_PAST_DAY_COUNT,
  PAST_DAY_COUNTS,
  type PastDayCount,
} from '../../../domain/weather/history';
import { enforceRateLimit } from '../rateLimits/enforceRateLimit';
import { createPublicHandler } from '../requests/createPublicHandler';
import { getCallerAddress } from '../requests/getCallerAddress';
import { parseRequest } from '../requests/parseRequest';
import { createWeatherProxy } from './createWeatherProxy';
import type { WeatherSettings } from './fetchOpenMeteoReport';

const MAX_REQUESTS_PER_MINUTE = 300;
/** Counts cache misses only, since those spend the Open-Meteo quota. */
const UPSTREAM_RATE_LIMIT = { bucket: 'weather', maxCount: 300, windowMs: HOUR_MS };

const requestSchema = object({
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
  pastDayCount: number<PastDayCount>().oneOf(PAST_DAY_COUNTS).default(FORECAST_PAST_DAY_COUNT),
});

export interface WeatherDependencies {
  firestore: Firestore;
  weather: WeatherSettings;
}

export function createWeatherFunctions({ firestore, weather }: WeatherDependencies): {
  weather: HttpsFunction;
} {
  const proxy = createWeatherProxy(weather);
  const options = {
    cors: true,
    timeoutSeconds: 20,
    secrets: weather.apiKey ? [weather.apiKey] : [],
  };
  const handler = createPublicHandler(MAX_REQUESTS_PER_MINUTE, async (request, response) => {
    const { pastDayCount, ...position } = parseRequest(requestSchema, request.body);
    const rateLimit = {
      ...UPSTREAM_RATE_LIMIT,
      subject: getCallerAddress({ rawRequest: request }),
    };
    const body = await proxy.getCompressedReport({
      position,
      pastDayCount,
      enforceQuota: () => enforceRateLimit(firestore, rateLimit, Date.now()),
    });
    response.type('json').set('Content-Encoding', 'gzip').send(body);
  });
  return { weather: onRequest(options, handler) };
}
