import { useRef, useState } from 'react';

import type { MapRegion } from '../domain/mapRegion';
import type { MapHandle, MapViewProps } from '../services/map';

export interface MapCamera {
  region: MapRegion;
  showRegion(region: MapRegion): void;
  /** Spread on the MapView. A map that mounts later starts at region. */
  mapProps: Pick<MapViewProps, 'ref' | 'initialRegion' | 'onRegionChange'>;
}

/** Tracks a map's region, which is defaultRegion until the map has reported or been given one. */
export function useMapCamera(defaultRegion: MapRegion): MapCamera {
  const mapRef = useRef<MapHandle>(null);
  const [movedRegion, setMovedRegion] = useState<MapRegion | null>(null);
  const region = movedRegion ?? defaultRegion;
  return {
    region,
    showRegion(nextRegion) {
      setMovedRegion(nextRegion);
      mapRef.current?.animateToRegion(nextRegion);
    },
    mapProps: { ref: mapRef, initialRegion: region, onRegionChange: setMovedRegion },
  };
}
