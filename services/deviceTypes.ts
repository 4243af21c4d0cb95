import type { ComponentType, Ref } from 'react';

import type { ExifTags } from '../domain/photos';
import type { Position } from '../domain/position';
import type { UnitSystem } from '../domain/units';

/** "blocked" means that the system no longer asks, so only its Settings app can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface LocationService extends PermissionService {
  /** Never prompts. Returns null without permission, or when there is no fix in time. */
  getPosition(): Promise<Position | null>;
}

export interface CameraHandle {
  /** Takes a picture and returns its temporary URI. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface CameraService extends PermissionService {
  Preview: ComponentType<CameraPreviewProps>;
}

export interface GalleryService {
  /** Opens the system photo picker. Returns null when it is cancelled. */
  pickPhoto(): Promise<{ uri: string; exif: ExifTags } | null>;
  /** Adds the photo at uri to the gallery. Returns false when permission is refused. */
  addPhoto(uri: string): Promise<boolean>;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls listener when isOnline changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface HapticsService {
  playTap(): void;
  playSuccess(): void;
}

export interface LocaleService {
  getTimeZone(): string;
  getUnitSystem(): UnitSystem;
  uses24HourClock(): boolean;
}

/** Shown while mounted. value and the result of onConfirm are in the phone's time zone. */
export interface DateTimePickerProps {
  value: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}
