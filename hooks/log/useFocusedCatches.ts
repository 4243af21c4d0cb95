import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Catch } from '../../domain/catches';
import { reportError } from '../../services/reportError';
import type { RecordState } from '../../services/storage/recordCollection';
import { useStores } from '../useStores';

/**
 * Returns the catches as of the last time that the screen had focus, so that saving a catch does
 * not re-render the screens beneath the form.
 */
export function useFocusedCatches(): RecordState<Catch> {
  const store = useStores().catches;
  const [snapshot, setSnapshot] = useState({ store, state: store.getState() });

  useFocusEffect(
    useCallback(() => {
      function updateSnapshot(): void {
        const state = store.getState();
        setSnapshot((previous) => (previous.state === state ? previous : { store, state }));
      }
      updateSnapshot();
      store.load().catch(reportError);
      return store.subscribe(updateSnapshot);
    }, [store]),
  );

  // After a change of account, the previous owner's catches are dropped even without focus.
  return snapshot.store === store ? snapshot.state : store.getState();
}
