import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TabBar } from '../../components/root/TabBar';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useStores } from '../../hooks/useStores';

/** The log is rendered in the background while the angler reads Today, so that it opens at once. */
const LOG_PRELOAD_DELAY_MS = 1500;

export default function TabLayout(): ReactElement {
  const areCatchesRead = useStore(useStores().catches, ({ status }) => status === 'ready');
  const isLogPreloaded = useHasElapsed(LOG_PRELOAD_DELAY_MS) && areCatchesRead;
  return (
    <Tabs
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: route.name !== 'log' || !isLogPreloaded,
      })}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
