import { useMemo } from 'react';

import type { NamedPosition, PlaceSelection } from '../../domain/currentPlace';
import { roundPosition, type Position } from '../../domain/position';
import { reportError } from '../../services/reportError';
import { useStores } from '../useStores';

interface PlaceActions {
  selectSpot(spotId: string): void;
  selectSearchedPlace(place: NamedPosition): void;
  selectDevicePosition(position: Position): void;
}

/** A selection applies at once. If its write fails, it lasts until the app is closed. */
export function usePlaceActions(): PlaceActions {
  const { placeSelection } = useStores();
  return useMemo<PlaceActions>(() => {
    function updateSelection(changes: Partial<PlaceSelection>): void {
      placeSelection.update(changes).catch(reportError);
    }
    return {
      selectSpot: (spotId) => updateSelection({ spotId }),
      selectSearchedPlace: ({ name, lat, lon }) =>
        updateSelection({ spotId: null, searchedPlace: { name, lat, lon } }),
      selectDevicePosition: (position) =>
        updateSelection({
          spotId: null,
          searchedPlace: null,
          devicePosition: roundPosition(position),
        }),
    };
  }, [placeSelection]);
}
