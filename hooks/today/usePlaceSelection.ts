import { useStore } from 'zustand';

import type { PlaceSelection } from '../../domain/currentPlace';
import type { Spot } from '../../domain/spots';
import { useSpots } from '../useRecords';
import { useStores } from '../useStores';

interface ResolvedSelection extends PlaceSelection {
  /** Null if no spot is selected, or if the selected one was deleted or has another owner. */
  spot: Spot | null;
  isSpotLoading: boolean;
}

export function usePlaceSelection(): ResolvedSelection {
  const selection = useStore(useStores().placeSelection).value;
  const { status, recordsById } = useSpots();
  const { spotId } = selection;
  return {
    ...selection,
    spot: spotId === null ? null : (recordsById.get(spotId) ?? null),
    isSpotLoading: spotId !== null && status === 'loading',
  };
}
