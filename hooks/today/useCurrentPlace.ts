import { useMemo } from 'react';

import { resolveCurrentPlace, type CurrentPlace } from '../../domain/currentPlace';
import { usePlaceSelection } from './usePlaceSelection';

/** Returns the selected spot, the searched place or the device position. Never prompts. */
export function useCurrentPlace(): CurrentPlace | null {
  const { spot, searchedPlace, devicePosition, isSpotLoading } = usePlaceSelection();
  return useMemo(
    () => (isSpotLoading ? null : resolveCurrentPlace({ spot, searchedPlace, devicePosition })),
    [spot, searchedPlace, devicePosition, isSpotLoading],
  );
}
