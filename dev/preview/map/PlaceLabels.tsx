import type { Point } from 'leaflet';
import { useState, type ReactElement } from 'react';
import { useMap, useMapEvent } from 'react-leaflet';

import type { Position } from '../../../domain/position';
import { HtmlMarker } from './HtmlMarker';
import { MIN_LAKE_ZOOM } from './LocalLakes';
import places from './places.json';

/** Keeps labels away from the edges, where they would be cut off or covered by controls. */
const EDGE_MARGIN_RATIO = 0.13;
const MIN_SPACING = { x: 104, y: 52 };

/** Labels the best-known places in view that are clear of each other and of markerPositions. */
export function PlaceLabels({ markerPositions }: { markerPositions: Position[] }): ReactElement[] {
  const map = useMap();
  const [bounds, setBounds] = useState(() => map.getBounds());
  useMapEvent('moveend', () => setBounds(map.getBounds()));

  const innerBounds = bounds.pad(-EDGE_MARGIN_RATIO);
  const toPoint = ({ lat, lon }: Position): Point => map.project([lat, lon]);
  const occupiedPoints = markerPositions.map(toPoint);
  const labels: ReactElement[] = [];
  for (const [index, place] of places.entries()) {
    if (!innerBounds.contains([place.lat, place.lon])) continue;
    if (place.kind === 'lake' && map.getZoom() < MIN_LAKE_ZOOM) continue;
    const point = toPoint(place);
    const overlaps = ({ x, y }: Point): boolean =>
      Math.abs(x - point.x) < MIN_SPACING.x && Math.abs(y - point.y) < MIN_SPACING.y;
    if (occupiedPoints.some(overlaps)) continue;

    occupiedPoints.push(point);
    labels.push(
      <HtmlMarker key={index} position={place} pane="shadowPane">
        <span aria-hidden className={`map-label map-label-${place.kind}`}>
          {place.name}
        </span>
      </HtmlMarker>,
    );
  }
  return labels;
}
