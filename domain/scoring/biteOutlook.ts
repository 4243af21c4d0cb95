import { sumBy } from '../arithmetic';
import type { Position } from '../position';
import { getSeason } from '../season';
import type { Species } from '../species';
import { DAY_MS, HOUR_MS, toWallClockDate } from '../time';
import type { Clarity } from '../water';
import { getPressureTrend } from '../weather/pressureTrend';
import { estimateWaterTempC } from '../weather/waterTemperature';
import { findWeatherHour, floorToHour, type WeatherHour } from '../weather/weatherReport';
import { pickTopSpecies, type ScoringConditions, type SpeciesPick } from './speciesScore';
import { calculateSunEvents, findNearestSunEvent, isDaylight, type SunEvent } from './sunEvents';

const OUTLOOK_HOUR_COUNT = 48;
const BITE_SPECIES_COUNT = 3;
const SOLAR_MINUTES_PER_DEGREE = 4;

export type BiteRating = 'great' | 'good' | 'fair' | 'slow';

export interface BiteHour {
  startTime: number;
  /** The mean of the three best species scores, rounded; 0 when picks is empty. */
  score: number;
  picks: SpeciesPick[];
  conditions: ScoringConditions;
  weather: WeatherHour | null;
  isDaylight: boolean;
}

export interface BiteOutlook {
  currentHour: BiteHour;
  /** 48 consecutive hours, starting with currentHour. */
  hours: BiteHour[];
  /** The sunrises and sunsets that are still to come. */
  sunEvents: SunEvent[];
}

export interface BiteOutlookInput {
  position: Position;
  time: number;
  speciesList: readonly Species[];
  /** Empty when no weather is available. */
  hourly: readonly WeatherHour[];
  clarity: Clarity | null;
}

export function rateBiteScore(score: number): BiteRating {
  if (score >= 88) return 'great';
  if (score >= 75) return 'good';
  return score >= 55 ? 'fair' : 'slow';
}

function calculateBiteScore(picks: readonly SpeciesPick[]): number {
  const bestPicks = picks.slice(0, BITE_SPECIES_COUNT);
  if (bestPicks.length === 0) return 0;
  return Math.round(sumBy(bestPicks, (pick) => pick.score) / bestPicks.length);
}

function scoreHour(
  input: BiteOutlookInput,
  sunEvents: readonly SunEvent[],
  time: number,
): BiteHour {
  const { position, speciesList, hourly, clarity } = input;
  // Solar time gives the date at position without knowing its time zone.
  const solarDate = toWallClockDate(time, position.lon * SOLAR_MINUTES_PER_DEGREE);
  const conditions: ScoringConditions = {
    time,
    season: getSeason(solarDate.getUTCMonth(), position.lat),
    waterTempC: estimateWaterTempC(hourly, time),
    nearestSunEvent: findNearestSunEvent(sunEvents, time),
    clarity,
    pressureTrend: getPressureTrend(hourly, time),
  };
  const picks = pickTopSpecies(speciesList, conditions);
  return {
    startTime: floorToHour(time),
    score: calculateBiteScore(picks),
    picks,
    conditions,
    weather: findWeatherHour(hourly, time),
    isDaylight: isDaylight(position, time),
  };
}

/** Scores the current hour at input.time, and each later hour at its midpoint. */
export function calculateBiteOutlook(input: BiteOutlookInput): BiteOutlook {
  const { position, time } = input;
  const endTime = time + OUTLOOK_HOUR_COUNT * HOUR_MS;
  const sunEvents = calculateSunEvents(position, time - DAY_MS, endTime + DAY_MS);
  const currentHour = scoreHour(input, sunEvents, time);
  const laterHours = Array.from({ length: OUTLOOK_HOUR_COUNT - 1 }, (_, index) => {
    const startTime = currentHour.startTime + (index + 1) * HOUR_MS;
    return scoreHour(input, sunEvents, startTime + HOUR_MS / 2);
  });
  return {
    currentHour,
    hours: [currentHour, ...laterHours],
    sunEvents: sunEvents.filter((event) => event.time >= time),
  };
}
