import 'leaflet/dist/leaflet.css';
import './map.css';

import type { LatLngBoundsLiteral, Map as LeafletMap } from 'leaflet';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { AttributionControl, MapContainer, Rectangle, TileLayer } from 'react-leaflet';

import { MAX_TILE_ZOOM } from '../../../domain/forecast/tiles';
import { getRegionBounds, type Bounds } from '../../../domain/mapRegion';
import type { MapViewProps } from '../../../services/map';
import { BaseMap } from './BaseMap';
import { HtmlMarker } from './HtmlMarker';
import { MapEvents } from './MapEvents';
import { PlaceLabels } from './PlaceLabels';

const WORLD_BOUNDS: Bounds = { south: -85, west: -180, north: 85, east: 180 };

export function LeafletMapView({
  ref,
  initialRegion,
  markers,
  areas = [],
  tileOverlays = [],
  isSatellite,
  maxZoom = 18,
  onRegionChange,
  onLongPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<LeafletMap>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => mapRef.current?.fitBounds(toCorners(getRegionBounds(region))),
  }));

  return (
    <div data-testid="map" className={isSatellite ? 'map map-satellite' : 'map'}>
      <MapContainer
        ref={mapRef}
        bounds={toCorners(getRegionBounds(initialRegion))}
        maxBounds={toCorners(WORLD_BOUNDS)}
        minZoom={2}
        maxZoom={maxZoom}
        zoomSnap={0.1}
        zoomControl={false}
        fadeAnimation={false}
        attributionControl={false}
      >
        <MapEvents onRegionChange={onRegionChange} onLongPress={onLongPress} />
        <AttributionControl position="bottomleft" prefix="Schematic preview map" />
        <BaseMap />
        <PlaceLabels markerPositions={markers.map(({ position }) => position)} />
        {tileOverlays.map(({ id, urlTemplate, opacity }) => (
          // Leaflet requests fractional zooms after a change of URL, so the layer is remounted.
          <TileLayer
            key={id + urlTemplate}
            url={urlTemplate}
            opacity={opacity}
            maxNativeZoom={MAX_TILE_ZOOM}
          />
        ))}
        {areas.map(({ id, bounds, fillColor, strokeColor, onPress }) => (
          <Rectangle
            key={id}
            bounds={toCorners(bounds)}
            pathOptions={{ fillColor, fillOpacity: 1, color: strokeColor, weight: 1 }}
            eventHandlers={{ click: () => onPress() }}
          />
        ))}
        {markers.map(({ id, position, label, content, anchor, onPress }) => (
          <HtmlMarker key={id} position={position} pane="markerPane">
            <button
              style={{ marginTop: anchor && anchor.height - 2 * anchor.y }}
              aria-label={label}
              disabled={!onPress}
              onClick={() => onPress?.()}
            >
              {content}
            </button>
          </HtmlMarker>
        ))}
      </MapContainer>
    </div>
  );
}

function toCorners({ south, west, north, east }: Bounds): LatLngBoundsLiteral {
  return [
    [south, west],
    [north, east],
  ];
}
