import type { Place } from '../../../domain/places';
import { calculateDistanceKm, type Position } from '../../../domain/position';
import { COORDINATE_SCALE, getPlace, getPosition, type PlaceTable } from './placeTable';

const MAX_DISTANCE_KM = 50;
const MAX_LAT_DIFFERENCE = 0.5;
const PENALTY_PER_KM = 0.2;
const WATER_COUNT = 8;
const TOWN_COUNT = 3;

/** Returns the best-known waters around origin, followed by the best-known towns. */
export function findNearbyPlaces(table: PlaceTable, origin: Position): Place[] {
  const matches: { row: number; score: number }[] = [];
  table.lats.forEach((lat, row) => {
    if (Math.abs(lat / COORDINATE_SCALE - origin.lat) > MAX_LAT_DIFFERENCE) return;
    const distanceKm = calculateDistanceKm(origin, getPosition(table, row));
    const score = table.prominences[row]! - PENALTY_PER_KM * distanceKm;
    if (distanceKm <= MAX_DISTANCE_KM) matches.push({ row, score });
  });

  const places = matches.sort((a, b) => b.score - a.score).map(({ row }) => getPlace(table, row));
  return [
    ...places.filter(({ kind }) => kind !== 'town').slice(0, WATER_COUNT),
    ...places.filter(({ kind }) => kind === 'town').slice(0, TOWN_COUNT),
  ];
}
