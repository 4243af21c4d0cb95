import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { Marker, Polygon, UrlTile } from 'react-native-maps';

import { DEFAULT_REGION } from '../../../domain/mapRegion';
import { MapView } from '../../../services/device/MapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const TILE_OVERLAY = { id: '0', urlTemplate: 'http://127.0.0.1/{z}/{x}/{y}.png', opacity: 0.5 };

function createMap(props) {
  return <MapView initialRegion={DEFAULT_REGION} markers={[]} {...props} />;
}

function renderMap(props) {
  render(createMap(props));
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function createMarkers(...ids) {
  return ids.map((id) => ({ id, label: id, position: DEFAULT_REGION, content: <View /> }));
}

test('tiles are scaled up above zoom 10, and Android may not request them', () => {
  renderMap({ tileOverlays: [TILE_OVERLAY] });

  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    maximumNativeZ: 10,
    maximumZ: Platform.OS === 'android' ? 10 : undefined,
  });
});

test('a new marker is mounted after the existing ones', () => {
  renderMap({ markers: createMarkers('b', 'c', 'd') });

  screen.rerender(createMap({ markers: createMarkers('a', 'd', 'b') }));

  const labels = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['b', 'd', 'a']);
});

test('the satellite view has place names', () => {
  renderMap({ isSatellite: true });

  expect(screen.getByTestId('map')).toHaveProp('mapType', 'hybrid');
});

test('an area reports a press', () => {
  const onPress = jest.fn();
  renderMap({ areas: [{ id: 'a', bounds: { south: 0, west: 0, north: 1, east: 1 }, onPress }] });

  fireEvent.press(screen.UNSAFE_getByType(Polygon));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a region across the antimeridian has a positive width', () => {
  const onRegionChange = jest.fn();
  renderMap({ onRegionChange });

  const region = { latitude: -17, longitude: 180, latitudeDelta: 4, longitudeDelta: -358 };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { nativeEvent: { region } });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lon: 180, latDelta: 4, lonDelta: 2 });
});
