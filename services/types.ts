import type { ComponentType } from 'react';

import type {
  CameraService,
  DateTimePickerProps,
  GalleryService,
  HapticsService,
  LocaleService,
  LocationService,
  NetworkMonitor,
} from './deviceTypes';
import type { FirebaseClient } from './firebase';
import type { MediaStore } from './media/mediaStore';
import type { Notifier } from './notifier';
import type { PhotoFiles } from './photoFiles';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** What the phone provides. */
export interface DeviceServices {
  storage: KeyValueStorage;
  photoFiles: PhotoFiles;
  network: NetworkMonitor;
  location: LocationService;
  camera: CameraService;
  gallery: GalleryService;
  haptics: HapticsService;
  locale: LocaleService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns the URI of an upright, downsized JPEG copy of the image at uri, with no metadata. */
  encodePhoto(uri: string): Promise<string>;
  /** Returns a random UUID. */
  createId(): string;
}

/** Everything outside the app's own code. An entry point builds it and passes it to createRoot. */
export interface Services extends DeviceServices {
  firebase: FirebaseClient;
  mediaStore: MediaStore;
  notifier: Notifier;
}
