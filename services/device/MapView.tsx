import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, {
  Marker,
  Polygon,
  UrlTile,
  type LatLng,
  type Region,
} from 'react-native-maps';

import { MAX_TILE_ZOOM, TILE_SIZE } from '../../domain/forecast/tiles';
import type { MapRegion } from '../../domain/mapRegion';
import type { Position } from '../../domain/position';
import type { MapArea, MapMarker, MapTileOverlay, MapViewProps } from '../map';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';

/**
 * When a tile at maximumNativeZ fails, Android requests the tile of the current zoom unless
 * maximumZ forbids it. It still scales tiles above maximumZ, whereas Apple Maps would hide them.
 */
const MAXIMUM_Z = Platform.select({ android: MAX_TILE_ZOOM });

/** Apple Maps on iOS and Google Maps on Android. */
export function MapView({
  ref,
  initialRegion,
  markers,
  areas = [],
  tileOverlays = [],
  isSatellite,
  maxZoom,
  showsUserLocation,
  onRegionChange,
  onLongPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => mapRef.current?.animateToRegion(toNativeRegion(region)),
  }));

  const children = useAppendOnlyOrder([
    ...tileOverlays.map(renderTileOverlay),
    ...areas.map(renderArea),
    ...markers.map(renderMarker),
  ]);

  return (
    <NativeMapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      userInterfaceStyle="dark"
      maxZoomLevel={maxZoom}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={(region) => onRegionChange(fromNativeRegion(region))}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
    >
      {children}
    </NativeMapView>
  );
}

function renderTileOverlay({ id, urlTemplate, opacity }: MapTileOverlay): ReactElement {
  return (
    <UrlTile
      key={`tiles:${id}`}
      urlTemplate={urlTemplate}
      opacity={opacity}
      tileSize={TILE_SIZE}
      maximumNativeZ={MAX_TILE_ZOOM}
      maximumZ={MAXIMUM_Z}
    />
  );
}

function renderArea({ id, bounds, fillColor, strokeColor, onPress }: MapArea): ReactElement {
  const corners = [
    { latitude: bounds.south, longitude: bounds.west },
    { latitude: bounds.south, longitude: bounds.east },
    { latitude: bounds.north, longitude: bounds.east },
    { latitude: bounds.north, longitude: bounds.west },
  ];
  return (
    <Polygon
      key={`area:${id}`}
      tappable
      coordinates={corners}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={1}
      onPress={() => onPress()}
    />
  );
}

function renderMarker({ id, position, label, content, anchor, onPress }: MapMarker): ReactElement {
  return (
    <Marker
      key={`marker:${id}`}
      accessible
      accessibilityLabel={label}
      accessibilityRole={onPress ? 'button' : 'image'}
      coordinate={toLatLng(position)}
      // Google Maps reads anchor, and Apple Maps reads centerOffset.
      anchor={{ x: 0.5, y: anchor ? anchor.y / anchor.height : 0.5 }}
      centerOffset={{ x: 0, y: anchor ? anchor.height / 2 - anchor.y : 0 }}
      onPress={() => onPress?.()}
    >
      {/* Android sizes the marker's bitmap from its first native child. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function fromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lonDelta };
}

function fromNativeRegion({ latitudeDelta, longitudeDelta, ...center }: Region): MapRegion {
  // Android reports a negative width across the antimeridian.
  const lonDelta = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { ...fromLatLng(center), latDelta: latitudeDelta, lonDelta };
}
