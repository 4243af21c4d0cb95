import { HOUR_MS } from '../time';
import type { BiteHour, BiteOutlook } from './biteOutlook';

const MAX_SCORE_DROP = 3;
const MAX_PEAK_DISTANCE_MS = 3 * HOUR_MS;

export type DayPart = 'dawn' | 'dusk' | 'day' | 'night';

export interface BiteWindow {
  startTime: number;
  endTime: number;
  peakHour: BiteHour;
  dayPart: DayPart;
}

function classifyDayPart(peakHour: BiteHour, startTime: number, endTime: number): DayPart {
  const sunEvent = peakHour.conditions.nearestSunEvent;
  if (sunEvent && sunEvent.time > startTime - HOUR_MS && sunEvent.time < endTime + HOUR_MS) {
    return sunEvent.kind === 'sunrise' ? 'dawn' : 'dusk';
  }
  return peakHour.isDaylight ? 'day' : 'night';
}

/**
 * Returns the earliest hour with the highest score, extended over the adjacent hours that are
 * within 3 points and 3 hours of it. Hours with thunder are skipped, since the falling pressure
 * of a storm would otherwise favour them.
 */
export function findBestWindow({
  currentHour,
  hours,
}: Pick<BiteOutlook, 'currentHour' | 'hours'>): BiteWindow {
  const safeHours = hours.filter((hour) => !hour.weather?.hasThunder);
  const peakHour = safeHours.reduce(
    (best, hour) => (hour.score > best.score ? hour : best),
    safeHours[0] ?? currentHour,
  );
  const isNearPeak = (startTime: number): boolean =>
    Math.abs(startTime - peakHour.startTime) <= MAX_PEAK_DISTANCE_MS &&
    safeHours.some(
      (hour) => hour.startTime === startTime && hour.score >= peakHour.score - MAX_SCORE_DROP,
    );

  let startTime = peakHour.startTime;
  while (isNearPeak(startTime - HOUR_MS)) startTime -= HOUR_MS;
  let endTime = peakHour.startTime + HOUR_MS;
  while (isNearPeak(endTime)) endTime += HOUR_MS;

  return { startTime, endTime, peakHour, dayPart: classifyDayPart(peakHour, startTime, endTime) };
}

export function isInWindow({ startTime }: BiteHour, window: BiteWindow): boolean {
  return startTime >= window.startTime && startTime < window.endTime;
}
