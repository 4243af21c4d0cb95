import { lazy, Suspense, type ReactElement } from 'react';

import type { MapViewProps } from '../../../services/map';

const LeafletMapView = lazy(async () => ({
  default: (await import('./LeafletMapView')).LeafletMapView,
}));

/** The browser's substitute for the phone's map. Leaflet and the base map load on first use. */
export function MapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <LeafletMapView {...props} />
    </Suspense>
  );
}
