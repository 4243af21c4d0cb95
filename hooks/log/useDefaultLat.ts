import { usePlaceSelection } from '../today/usePlaceSelection';

/** Returns the latitude whose hemisphere applies to catches without a position; 0 is northern. */
export function useDefaultLat(): number {
  const { devicePosition, searchedPlace } = usePlaceSelection();
  return (devicePosition ?? searchedPlace)?.lat ?? 0;
}
