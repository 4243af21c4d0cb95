import type { LatLng, Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useMapEvents } from 'react-leaflet';

import type { MapViewProps } from '../../../services/map';

const LONG_PRESS_MS = 500;

/** Reports the region and long presses: a held mouse button, a held finger or a right click. */
export function MapEvents({
  onRegionChange,
  onLongPress,
}: Pick<MapViewProps, 'onRegionChange' | 'onLongPress'>): null {
  const timerRef = useRef<number>(undefined);
  const cancelLongPress = (): void => window.clearTimeout(timerRef.current);

  function reportLongPress({ lat, lng }: LatLng): void {
    cancelLongPress();
    onLongPress?.({ lat, lon: lng });
  }

  function reportRegion(map: LeafletMap): void {
    const bounds = map.getBounds();
    onRegionChange({
      lat: map.getCenter().lat,
      lon: map.getCenter().lng,
      latDelta: bounds.getNorth() - bounds.getSouth(),
      lonDelta: bounds.getEast() - bounds.getWest(),
    });
  }

  const map = useMapEvents({
    moveend: ({ target }) => reportRegion(target),
    mousedown: ({ latlng }) => {
      timerRef.current = window.setTimeout(() => reportLongPress(latlng), LONG_PRESS_MS);
    },
    mouseup: cancelLongPress,
    movestart: cancelLongPress,
    contextmenu: ({ latlng }) => reportLongPress(latlng),
  });

  const handleResize = useEffectEvent(() => {
    // A screen below the top of the stack has no size.
    if (map.getContainer().clientWidth > 0) reportRegion(map.invalidateSize());
  });

  useEffect(() => {
    const observer = new ResizeObserver(() => handleResize());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  return null;
}
