import type { MapRegion } from './mapRegion';
import type { Position } from './position';

export const PLACE_KINDS = ['town', 'lake', 'reservoir', 'river', 'bay'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const PLACE_QUERY_MIN_LENGTH = 2;
export const PLACE_QUERY_MAX_LENGTH = 80;

/** A town or a named water. */
export interface Place extends Position {
  id: string;
  name: string;
  kind: PlaceKind;
  /** For example "Hennepin County, Minnesota" or "Brazil". Empty for the open sea. */
  areaName: string;
}

const MAX_ORIGIN_LON_DELTA = 15;

/** Returns the centre of region, or null when region is too wide for anything to be "nearby". */
export function getSearchOrigin(region: MapRegion): Position | null {
  return region.lonDelta <= MAX_ORIGIN_LON_DELTA ? region : null;
}
