import { router } from 'expo-router';

import { usePlaceActions } from './usePlaceActions';

/** Returns a function that shows Today for a saved spot. */
export function useOpenToday(): (spotId: string) => void {
  const { selectSpot } = usePlaceActions();
  return (spotId) => {
    selectSpot(spotId);
    router.navigate('/');
  };
}
