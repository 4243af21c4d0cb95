import type { Position } from '../../domain/position';
import { useNearbyPlaces } from './useNearbyPlaces';

/** Returns the name of a town near position. It never names a water, which could reveal a spot. */
export function usePlaceName(position: Position | null): string | null {
  return useNearbyPlaces(position).find(({ kind }) => kind === 'town')?.name ?? null;
}
