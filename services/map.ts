import type { ReactElement, Ref } from 'react';

import type { Bounds, MapRegion } from '../domain/mapRegion';
import type { Position } from '../domain/position';

export interface MapMarker {
  /** Must change whenever content does, because Android draws content to a bitmap once. */
  id: string;
  position: Position;
  /** The accessible name. */
  label: string;
  content: ReactElement;
  /** The height of content, and how far below its top position is. The default is its centre. */
  anchor?: { height: number; y: number };
  onPress?(): void;
}

export interface MapArea {
  id: string;
  bounds: Bounds;
  fillColor: string;
  strokeColor: string;
  onPress(): void;
}

/** Requested at MAX_TILE_ZOOM at most, and scaled up beyond it. */
export interface MapTileOverlay {
  id: string;
  /** Contains {z}, {x} and {y}. Changing it discards the tiles that are loaded. */
  urlTemplate: string;
  opacity: number;
}

export interface MapHandle {
  animateToRegion(region: MapRegion): void;
}

/** A north-up map that fills its parent. Markers are above areas, and areas above tile overlays. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  areas?: readonly MapArea[];
  tileOverlays?: readonly MapTileOverlay[];
  isSatellite?: boolean;
  maxZoom?: number;
  /** Pass true only with location permission, since iOS would otherwise prompt for it. */
  showsUserLocation?: boolean;
  /** Called when the map comes to rest. */
  onRegionChange(region: MapRegion): void;
  onLongPress?(position: Position): void;
}
