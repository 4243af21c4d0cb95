import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { PLACE_QUERY_MIN_LENGTH, type Place } from '../../domain/places';
import { roundPosition, type Position } from '../../domain/position';
import { useDebouncedValue } from '../useDebouncedValue';
import { useServices } from '../useServices';

const TYPING_DELAY_MS = 200;

export type PlaceSearchStatus = 'idle' | 'loading' | 'offline' | 'error' | 'empty' | 'ready';

export interface PlaceSearch {
  status: PlaceSearchStatus;
  /** Empty unless status is "ready". */
  results: Place[];
  retry(): void;
}

export function usePlaceSearch(text: string, nearPosition: Position | null): PlaceSearch {
  const { places } = useServices();
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const origin = nearPosition && roundPosition(nearPosition);
  const { data, isError, isPaused, refetch } = useQuery({
    queryKey: ['placeSearch', query, origin],
    queryFn: () => places.searchPlaces(query, origin),
    enabled: query.length >= PLACE_QUERY_MIN_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  function getStatus(): PlaceSearchStatus {
    if (query.length < PLACE_QUERY_MIN_LENGTH) return 'idle';
    if (isPaused) return 'offline';
    if (isError) return 'error';
    if (!data) return 'loading';
    return data.length > 0 ? 'ready' : 'empty';
  }

  const status = getStatus();
  return { status, results: status === 'ready' && data ? data : [], retry: () => void refetch() };
}
