import { skipToken, useQuery } from '@tanstack/react-query';

import type { Place } from '../../domain/places';
import { roundPosition, type Position } from '../../domain/position';
import { useServices } from '../useServices';

/** Returns the best-known waters and towns around position; none until they have loaded. */
export function useNearbyPlaces(position: Position | null): Place[] {
  const { places } = useServices();
  const origin = position && roundPosition(position);
  const { data = [] } = useQuery({
    queryKey: ['nearbyPlaces', origin],
    queryFn: origin ? () => places.findNearbyPlaces(origin) : skipToken,
    staleTime: Infinity,
  });
  return data;
}
