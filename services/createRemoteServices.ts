import { createFirestoreNotifier } from './community/createFirestoreNotifier';
import type { FirebaseClient } from './firebase';
import { createForecastService } from './forecast';
import { createFunctionMediaStore } from './media/createFunctionMediaStore';
import type { PhotoFiles } from './photoFiles';
import { createPlaceService } from './places';
import type { RemoteServices } from './types';
import { createWeatherService } from './weather/createWeatherService';

export function createRemoteServices(
  firebase: FirebaseClient,
  photoFiles: PhotoFiles,
  nwsUrl: string,
): RemoteServices {
  const { functionsUrl } = firebase;
  return {
    firebase,
    mediaStore: createFunctionMediaStore(firebase, photoFiles),
    notifier: createFirestoreNotifier(firebase),
    weather: createWeatherService({ functionsUrl, nwsUrl }),
    forecast: createForecastService(functionsUrl),
    places: createPlaceService(functionsUrl),
  };
}
