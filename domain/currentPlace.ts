import type { Position } from './position';
import type { Spot } from './spots';
import type { Clarity, Cover } from './water';

export interface NamedPosition extends Position {
  name: string;
}

/** The place whose conditions Today shows. A device position is rounded to 0.1°. */
export interface CurrentPlace extends Position {
  kind: 'device' | 'search' | 'spot';
  /** Null for the device position. */
  name: string | null;
  spotId: string | null;
}

/** A field is null until the angler chooses it. */
export interface WaterDescription {
  clarity: Clarity | null;
  cover: Cover | null;
}

/** The angler's choices on Today. clarity and cover apply while no saved spot is selected. */
export interface PlaceSelection extends WaterDescription {
  spotId: string | null;
  searchedPlace: NamedPosition | null;
  /** The last position fix, rounded to 0.1°. */
  devicePosition: Position | null;
}

export const EMPTY_PLACE_SELECTION: PlaceSelection = {
  spotId: null,
  searchedPlace: null,
  devicePosition: null,
  clarity: null,
  cover: null,
};

interface PlaceCandidates {
  spot: Spot | null;
  searchedPlace: NamedPosition | null;
  devicePosition: Position | null;
}

/** Returns the first of spot, searchedPlace and devicePosition that is not null. */
export function resolveCurrentPlace(candidates: PlaceCandidates): CurrentPlace | null {
  const { spot, searchedPlace, devicePosition } = candidates;
  if (spot) return { kind: 'spot', name: spot.name, spotId: spot.id, lat: spot.lat, lon: spot.lon };
  if (searchedPlace) return { kind: 'search', spotId: null, ...searchedPlace };
  return devicePosition && { kind: 'device', name: null, spotId: null, ...devicePosition };
}
