import * as Location from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { LocationService } from '../deviceTypes';
import { reportError } from '../reportError';
import { withTimeout } from '../withTimeout';
import { toPermissionState } from './permissions';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const RECENT_FIX_OPTIONS = { maxAge: MINUTE_MS, requiredAccuracy: 100 };
// Android's settings dialog pauses the app, and each return to the foreground requests a position.
const NEW_FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export const location: LocationService = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    if ((await location.getPermission()) !== 'granted') return null;
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS)) ??
        (await withTimeout(Location.getCurrentPositionAsync(NEW_FIX_OPTIONS), FIX_TIMEOUT_MS));
      return { lat: coords.latitude, lon: coords.longitude };
    } catch (error) {
      reportError(error);
      return null;
    }
  },
};
