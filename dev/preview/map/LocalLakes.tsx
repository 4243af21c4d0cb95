import { useState, type ReactElement } from 'react';
import { Polygon, useMap, useMapEvent } from 'react-leaflet';

import { createPathProps } from './createPathProps';
import { ISLAND_OUTLINES, LAKE_OUTLINES } from './lakeOutlines';

export const MIN_LAKE_ZOOM = 9;

export function LocalLakes(): ReactElement | null {
  const map = useMap();
  const [zoom, setZoom] = useState(map.getZoom());
  useMapEvent('zoomend', () => setZoom(map.getZoom()));
  if (zoom < MIN_LAKE_ZOOM) return null;

  // The water covers the shore lines where bays overlap.
  return (
    <>
      <Polygon positions={LAKE_OUTLINES} {...createPathProps('map-shore')} />
      <Polygon positions={LAKE_OUTLINES} {...createPathProps('map-water')} />
      <Polygon positions={ISLAND_OUTLINES} {...createPathProps('map-land')} />
    </>
  );
}
