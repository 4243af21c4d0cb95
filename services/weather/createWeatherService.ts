import { roundPosition, type Position } from '../../domain/position';
import { FORECAST_PAST_DAY_COUNT, type PastDayCount } from '../../domain/weather/history';
import {
  findWeatherHour,
  parseWeatherReport,
  WEATHER_TIMEOUT_MS,
  WeatherFormatError,
  type WeatherReport,
} from '../../domain/weather/weatherReport';
import { postJson } from '../fetchJson';
import { reportError } from '../reportError';
import { fetchNwsReport } from './fetchNwsReport';

export const NWS_URL = 'https://api.weather.gov';

export interface WeatherService {
  /**
   * Returns pastDayCount days of history and the forecast for the 0.1° cell of position, from the
   * primary source or else from the US National Weather Service. Rejects if both fail.
   */
  fetchReport(position: Position, pastDayCount: PastDayCount): Promise<WeatherReport>;
}

interface WeatherEndpoints {
  functionsUrl: string;
  nwsUrl: string;
}

function requireCurrentHour(report: WeatherReport | null): WeatherReport {
  if (report && findWeatherHour(report.hourly, report.fetchedAt)) return report;
  throw new WeatherFormatError('The report is malformed or has no temperature at fetchedAt');
}

export function createWeatherService({ functionsUrl, nwsUrl }: WeatherEndpoints): WeatherService {
  return {
    async fetchReport(position, pastDayCount) {
      const cell = roundPosition(position);
      try {
        const body = { ...cell, pastDayCount };
        const json = await postJson(`${functionsUrl}/weather`, WEATHER_TIMEOUT_MS, body);
        return requireCurrentHour(parseWeatherReport(json));
      } catch (error) {
        // The National Weather Service keeps only a week of observations.
        if (pastDayCount > FORECAST_PAST_DAY_COUNT) throw error;
        reportError(error);
        return requireCurrentHour(await fetchNwsReport(nwsUrl, cell, Date.now()));
      }
    },
  };
}
