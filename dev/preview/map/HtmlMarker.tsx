import { divIcon } from 'leaflet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

import type { Position } from '../../../domain/position';

interface HtmlMarkerProps {
  position: Position;
  pane: 'markerPane' | 'shadowPane';
  children: ReactNode;
}

/** Centres React content on a position. */
export function HtmlMarker({ position, pane, children }: HtmlMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const [icon] = useState(() =>
    divIcon({ html: element, iconSize: [0, 0], className: 'map-marker' }),
  );
  return (
    <Marker
      position={[position.lat, position.lon]}
      icon={icon}
      pane={pane}
      interactive={false}
      keyboard={false}
    >
      {createPortal(children, element)}
    </Marker>
  );
}
