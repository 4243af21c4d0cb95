import { useEffect } from 'react';

import { identifyQueuedPhotos } from '../../services/identification/identifyQueuedPhotos';
import { startRetryingTask } from '../../services/startRetryingTask';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** Identifies stored photos whenever the phone is online, whichever screen is open. */
export function useIdentificationQueue(): void {
  const services = useServices();
  const { identifications, catches } = useStores();

  useEffect(() => {
    const task = startRetryingTask(services.network, (signal) =>
      identifyQueuedPhotos({ ...services, identifications, catches, signal }),
    );
    const unsubscribe = identifications.subscribe(() => {
      if (identifications.getState().records.some(({ status }) => status === 'queued'))
        task.requestRun();
    });
    return () => {
      unsubscribe();
      task.stop();
    };
  }, [services, identifications, catches]);
}
