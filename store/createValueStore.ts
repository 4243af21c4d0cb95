import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportError } from '../services/reportError';
import {
  getValueKey,
  parseStoredJson,
  type KeyValueStorage,
} from '../services/storage/keyValueStorage';
import { createTaskQueue } from './createTaskQueue';

export interface ValueState<T> {
  isLoaded: boolean;
  value: T;
}

/** One small object under one key, for preferences and caches. An unreadable one is defaulted. */
export interface ValueStore<T> extends Omit<StoreApi<ValueState<T>>, 'setState'> {
  load(): Promise<void>;
  /** Shows changes before they are written, and rejects if the write fails. */
  update(changes: Partial<T>): Promise<void>;
}

export function createValueStore<T extends object>(
  storage: KeyValueStorage,
  ownerId: string,
  name: string,
  defaultValue: T,
): ValueStore<T> {
  const key = getValueKey(ownerId, name);
  const enqueueTask = createTaskQueue();
  const { setState, ...store } = createStore<ValueState<T>>(() => ({
    isLoaded: false,
    value: defaultValue,
  }));

  const load = (): Promise<void> =>
    enqueueTask(async () => {
      if (store.getState().isLoaded) return;
      const json = await storage.getItem(key).catch(reportError);
      setState({
        isLoaded: true,
        value: { ...defaultValue, ...Object(parseStoredJson(json ?? null)) },
      });
    });

  return {
    ...store,
    load,
    async update(changes) {
      if (!store.getState().isLoaded) await load();
      setState(({ value }) => ({ value: { ...value, ...changes } }));
      await enqueueTask(() => storage.multiSet([[key, JSON.stringify(store.getState().value)]]));
    },
  };
}
