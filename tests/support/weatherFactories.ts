import { findSpecies, findSpeciesAt } from '../../data/species';
import { calculateBiteOutlook, type BiteOutlookInput } from '../../domain/scoring/biteOutlook';
import { HOUR_MS } from '../../domain/time';
import {
  createWeatherHour,
  type WeatherHour,
  type WeatherReport,
} from '../../domain/weather/weatherReport';

export const MINNEAPOLIS = { lat: 44.9731, lon: -93.2654 };
export const MINNEAPOLIS_CELL = { lat: 45, lon: -93.3 };
/** 13:00 on 2026-06-15 in Minneapolis, where the sun rises at 05:26 and sets at 21:01. */
export const JUNE_MIDDAY = Date.parse('2026-06-15T18:00:00Z');

type HourFields = (hourOffset: number) => Partial<WeatherHour>;

/** Returns constant weather from a week before JUNE_MIDDAY to three days after it. */
export function buildHourly(getFields: HourFields = () => ({})) {
  return Array.from({ length: 240 }, (_, index) =>
    createWeatherHour(JUNE_MIDDAY + (index - 168) * HOUR_MS, {
      tempC: 20,
      windKph: 10,
      windDirectionDeg: 180,
      gustKph: 15,
      cloudPct: 40,
      pressureHpa: 1015,
      precipMm: 0,
      ...getFields(index - 168),
    }),
  );
}

export function buildReport(fields: Partial<WeatherReport> = {}): WeatherReport {
  return {
    ...MINNEAPOLIS_CELL,
    fetchedAt: JUNE_MIDDAY,
    provider: 'primary',
    hourly: buildHourly(),
    ...fields,
  };
}

export function buildOutlook(fields: Partial<BiteOutlookInput> = {}) {
  return calculateBiteOutlook({
    position: MINNEAPOLIS,
    time: JUNE_MIDDAY,
    speciesList: findSpeciesAt(MINNEAPOLIS),
    hourly: buildHourly(),
    clarity: 'stained',
    ...fields,
  });
}

export function listSpecies(...ids: string[]) {
  return ids.map((id) => findSpecies(id)!);
}
