import type { WaterDescription } from '../../domain/currentPlace';
import { editSpot, type Spot } from '../../domain/spots';
import { useStores } from '../useStores';
import { useWriteFeedback } from '../useWriteFeedback';
import { usePlaceSelection } from './usePlaceSelection';

type WaterChange = Partial<Pick<Spot, 'clarity' | 'cover'>>;

/** Returns the water of the selected spot, or the angler's last choice without a spot. */
export function useWater(): WaterDescription {
  const selection = usePlaceSelection();
  const { clarity, cover } = selection.spot ?? selection;
  return { clarity, cover };
}

/** Returns a function that saves a change to the selected spot, if there is one. */
export function useChangeWater(): (change: WaterChange) => void {
  const { spots, placeSelection } = useStores();
  const { spot } = usePlaceSelection();
  const confirmWrite = useWriteFeedback();
  return (change) => {
    const write = spot
      ? spots.update(spot.id, (current) => editSpot(current, change, Date.now()))
      : placeSelection.update(change);
    void confirmWrite(write);
  };
}
