import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/types';

const routeContext = require.context('./app');

export function createRoot(services: Services): ComponentType {
  return function Root(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  };
}
