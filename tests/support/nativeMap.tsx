import { act, fireEvent, screen } from '@testing-library/react-native';
import NativeMapView, { UrlTile } from 'react-native-maps';

import { MapView } from '../../services/device/MapView';
import { createTestServices } from './createTestServices';

// The library's JavaScript runs as it does on a phone. Only its native module is replaced.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

export const animateToRegion = jest
  .spyOn(NativeMapView.prototype, 'animateToRegion')
  .mockImplementation();

export function createMapServices(options) {
  return { ...createTestServices(options), MapView };
}

export async function emitMapEvent(name, nativeEvent = {}) {
  const map = await screen.findByTestId('map');
  await act(async () => fireEvent(map, name, { nativeEvent }));
}

/** The map renders its markers and overlays only after this event. */
export function emitMapReady() {
  return emitMapEvent('mapReady');
}

export function panMap(latitude, longitude) {
  return emitMapEvent('regionChangeComplete', {
    region: { latitude, longitude, latitudeDelta: 0.02, longitudeDelta: 0.02 },
  });
}

/** Returns the opacity of each mounted tile layer, by its URL template. */
export function getTileOpacities() {
  return Object.fromEntries(
    screen.UNSAFE_queryAllByType(UrlTile).map(({ props }) => [props.urlTemplate, props.opacity]),
  );
}
