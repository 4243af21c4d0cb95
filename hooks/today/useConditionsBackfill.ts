import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS } from '../../domain/time';
import { reportError } from '../../services/reportError';
import { backfillFromCache, backfillFromNetwork } from '../../services/weather/backfillConditions';
import { createTaskQueue } from '../../store/createTaskQueue';
import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';
import { useCatches } from '../useRecords';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Gives every catch with needsConditions the weather of its own time and position. */
export function useConditionsBackfill(): void {
  const { weather } = useServices();
  const { catches, weatherCache } = useStores();
  const cache = useStore(weatherCache).value;
  const { records } = useCatches();
  const isOnline = useIsOnline();
  const retryTime = useNow(RETRY_INTERVAL_MS);
  const [enqueueTask] = useState(createTaskQueue);

  // Changes only with the required lookups, so that an unrelated save causes no request.
  const pendingKey = useMemo(
    () =>
      records
        .filter((record) => record.needsConditions)
        .map(({ id, caughtAt, lat, lon }) => [id, caughtAt, lat, lon])
        .join(),
    [records],
  );

  useEffect(() => {
    if (pendingKey === '') return;
    let isSuperseded = false;
    async function backfillCatches(): Promise<void> {
      await backfillFromCache(catches, cache, retryTime);
      // The queue keeps a new pass from repeating the requests of one that is still running.
      await enqueueTask(async () => {
        if (isOnline && !isSuperseded) await backfillFromNetwork(catches, weather, retryTime);
      });
    }
    backfillCatches().catch(reportError);
    return () => {
      isSuperseded = true;
    };
  }, [pendingKey, catches, cache, weather, isOnline, retryTime, enqueueTask]);
}
