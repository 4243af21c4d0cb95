import { collection, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import {
  getFirstRecentDay,
  rankTactics,
  toCommunityArea,
  type AreaActivity,
  type CommunityArea,
  type Tactic,
} from '../../domain/community/areas';
import { splitAtAntimeridian } from '../../domain/community/bounds';
import { listNearbyGeohashes } from '../../domain/community/geohash';
import type { Bounds } from '../../domain/mapRegion';
import type { Position } from '../../domain/position';
import { fetchAllDocuments, splitIntoFilterValues } from './documents';

const MAX_MAP_AREA_COUNT = 200;

export async function fetchNearbyTactics(
  firestore: Firestore,
  center: Position,
  time: number,
): Promise<Tactic[]> {
  const queries = splitIntoFilterValues(listNearbyGeohashes(center)).map((geohashes) =>
    query(
      collection(firestore, 'areas'),
      where('geohash', 'in', geohashes),
      where('lastCaughtDay', '>=', getFirstRecentDay(time)),
    ),
  );
  const documents = await fetchAllDocuments(queries);
  const activities = documents.map((document) => document.data() as AreaActivity);
  return rankTactics(activities, time);
}

/** Returns the areas in bounds with recent catches; the most recently fished if there are many. */
export async function fetchCommunityAreas(
  firestore: Firestore,
  bounds: Bounds,
  time: number,
): Promise<CommunityArea[]> {
  const queries = splitAtAntimeridian(bounds).map(({ south, north, west, east }) =>
    query(
      collection(firestore, 'areas'),
      where('lastCaughtDay', '>=', getFirstRecentDay(time)),
      where('roundedLat', '>=', south),
      where('roundedLat', '<=', north),
      where('roundedLon', '>=', west),
      where('roundedLon', '<=', east),
      orderBy('lastCaughtDay', 'desc'),
      orderBy('roundedLat'),
      orderBy('roundedLon'),
      limit(MAX_MAP_AREA_COUNT),
    ),
  );
  const documents = await fetchAllDocuments(queries);
  return documents.map((document) => toCommunityArea(document.data() as AreaActivity, time));
}
