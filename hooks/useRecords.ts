import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Catch } from '../domain/catches';
import type { Spot } from '../domain/spots';
import type { TackleItem } from '../domain/tackle';
import { reportError } from '../services/reportError';
import type { RecordState } from '../services/storage/recordCollection';
import type { RecordStore } from '../store/createRecordStore';
import { useStores } from './useStores';

/** Subscribes to store and starts reading it. */
export function useRecords<T>(store: RecordStore<T>): RecordState<T> {
  useEffect(() => {
    store.load().catch(reportError);
  }, [store]);
  return useStore(store);
}

export function useCatches(): RecordState<Catch> {
  return useRecords(useStores().catches);
}

export function useSpots(): RecordState<Spot> {
  return useRecords(useStores().spots);
}

export function useTackleItems(): RecordState<TackleItem> {
  return useRecords(useStores().tackleItems);
}
