import type { Place } from '../domain/places';
import { roundPosition, type Position } from '../domain/position';
import { SECOND_MS } from '../domain/time';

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
  // The hosting platform logs URLs but not bodies, so the query and position are posted.
  async function requestPlaces(query: string | null, origin: Position | null): Promise<Place[]> {
    const response = await fetch(`${functionsUrl}/places`, {
      method: 'POST',
      credentials: 'omit',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ query, origin: origin && roundPosition(origin) }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Place search returned status ${response.status}`);
    const places: unknown = await response.json();
    if (!Array.isArray(places)) throw new Error('Place search returned no array');
    return places;
  }

  return { searchPlaces: requestPlaces, findNearbyPlaces: (origin) => requestPlaces(null, origin) };
}
