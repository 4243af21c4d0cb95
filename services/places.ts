import type { Place } from '../domain/places';
import { roundPosition, type Position } from '../domain/position';
import { SECOND_MS } from '../domain/time';
import { postJson } from './fetchJson';

/** Long enough for a cold start, in which the function reads its data. */
const TIMEOUT_MS = 20 * SECOND_MS;

/** Positions are rounded to 0.1° before they are sent, and requests carry no identity. */
export interface PlaceService {
  /** Returns the best matches for query. Places near origin rank higher. */
  searchPlaces(query: string, origin: Position | null): Promise<Place[]>;
  /** Returns the best-known waters around origin, followed by the best-known towns. */
  findNearbyPlaces(origin: Position): Promise<Place[]>;
}

export function createPlaceService(functionsUrl: string): PlaceService {
  async function requestPlaces(query: string | null, origin: Position | null): Promise<Place[]> {
    const body = { query, origin: origin && roundPosition(origin) };
    const places = await postJson(`${functionsUrl}/places`, TIMEOUT_MS, body);
    if (!Array.isArray(places)) throw new Error('Place search returned no array');
    return places;
  }

  return { searchPlaces: requestPlaces, findNearbyPlaces: (origin) => requestPlaces(null, origin) };
}
