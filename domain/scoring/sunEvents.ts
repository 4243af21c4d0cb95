import { toRadians, type Position } from '../position';
import { DAY_MS } from '../time';

// Today's first paint needs these times. The closed-form sunrise equation avoids loading
// astronomy-engine and running its searches at app start.

export interface SunEvent {
  kind: 'sunrise' | 'sunset';
  time: number;
}

const J2000_TIME = Date.UTC(2000, 0, 1, 12);
const OBLIQUITY_RAD = toRadians(23.437);
/** The altitude of the sun's centre when its refracted upper limb touches the horizon. */
const HORIZON_ALTITUDE_RAD = toRadians(-0.833);
const FULL_TURN_RAD = 2 * Math.PI;

/** Returns the sun's declination, and the offset of solar noon from mean noon, at time. */
function calculateSunCoordinates(time: number): { declinationRad: number; noonOffsetMs: number } {
  const dayCount = (time - J2000_TIME) / DAY_MS;
  const meanAnomalyRad = toRadians(357.528 + 0.9856003 * dayCount);
  const centreEquationRad = toRadians(
    1.915 * Math.sin(meanAnomalyRad) + 0.02 * Math.sin(2 * meanAnomalyRad),
  );
  const longitudeRad = toRadians(280.46 + 0.9856474 * dayCount) + centreEquationRad;
  const equatorReductionRad = toRadians(
    2.466 * Math.sin(2 * longitudeRad) - 0.053 * Math.sin(4 * longitudeRad),
  );
  return {
    declinationRad: Math.asin(Math.sin(OBLIQUITY_RAD) * Math.sin(longitudeRad)),
    noonOffsetMs: ((centreEquationRad - equatorReductionRad) / FULL_TURN_RAD) * DAY_MS,
  };
}

/** Returns the cosine of the hour angle of sunset: below -1 in polar day, above 1 in polar night. */
function calculateSunsetCosine(lat: number, declinationRad: number): number {
  const latRad = toRadians(lat);
  return (
    (Math.sin(HORIZON_ALTITUDE_RAD) - Math.sin(latRad) * Math.sin(declinationRad)) /
    (Math.cos(latRad) * Math.cos(declinationRad))
  );
}

function calculateSunEvent(
  kind: SunEvent['kind'],
  lat: number,
  meanNoonTime: number,
): SunEvent | null {
  const direction = kind === 'sunrise' ? -1 : 1;
  let time = meanNoonTime;
  // The second iteration uses the sun's coordinates at the event instead of at noon.
  for (let iteration = 0; iteration < 2; iteration++) {
    const { declinationRad, noonOffsetMs } = calculateSunCoordinates(time);
    const cosine = calculateSunsetCosine(lat, declinationRad);
    if (Math.abs(cosine) > 1) return null;
    time = meanNoonTime + noonOffsetMs + direction * (Math.acos(cosine) / FULL_TURN_RAD) * DAY_MS;
  }
  return { kind, time: Math.round(time) };
}

/** Returns the sunrises and sunsets from startTime to endTime, in order. Polar days have none. */
export function calculateSunEvents(
  { lat, lon }: Position,
  startTime: number,
  endTime: number,
): SunEvent[] {
  const events: SunEvent[] = [];
  const lastDayNumber = Math.floor(endTime / DAY_MS) + 1;
  for (
    let dayNumber = Math.floor(startTime / DAY_MS) - 1;
    dayNumber <= lastDayNumber;
    dayNumber++
  ) {
    const meanNoonTime = (dayNumber + 0.5 - lon / 360) * DAY_MS;
    for (const kind of ['sunrise', 'sunset'] as const) {
      const event = calculateSunEvent(kind, lat, meanNoonTime);
      if (event && event.time >= startTime && event.time <= endTime) events.push(event);
    }
  }
  return events;
}

export function isDaylight({ lat, lon }: Position, time: number): boolean {
  const { declinationRad, noonOffsetMs } = calculateSunCoordinates(time);
  const hourAngleRad = ((time - noonOffsetMs) / DAY_MS - 0.5) * FULL_TURN_RAD + toRadians(lon);
  return Math.cos(hourAngleRad) > calculateSunsetCosine(lat, declinationRad);
}

export function findNearestSunEvent(events: readonly SunEvent[], time: number): SunEvent | null {
  const [nearestEvent] = [...events].sort(
    (a, b) => Math.abs(a.time - time) - Math.abs(b.time - time),
  );
  return nearestEvent ?? null;
}
