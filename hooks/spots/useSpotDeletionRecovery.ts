import { useEffect } from 'react';

import { reportError } from '../../services/reportError';
import { finishSpotDeletions } from '../../services/storage/deleteSpot';
import { useStores } from '../useStores';

/** Completes any spot deletion that was interrupted when the app last ran. */
export function useSpotDeletionRecovery(): void {
  const stores = useStores();
  useEffect(() => {
    finishSpotDeletions(stores).catch(reportError);
  }, [stores]);
}
