import { useTranslation } from 'react-i18next';

import { parsePhotoMetadata, type PhotoMetadata, type StoredPhoto } from '../../domain/photos';
import type { CameraHandle } from '../../services/deviceTypes';
import { reportError } from '../../services/reportError';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Each function returns null when it is cancelled, or when it fails and has told the angler. */
export interface PhotoSources {
  pickPhoto(): Promise<StoredPhoto | null>;
  capturePhoto(camera: CameraHandle): Promise<StoredPhoto | null>;
}

/** Copies photos into the app's photo directory, downsized and without metadata. */
export function usePhotoSources(): PhotoSources {
  const { t } = useTranslation('catches');
  const { gallery, photoFiles, encodePhoto, createId, locale } = useServices();
  const showToast = useToast();

  async function storePhoto(uri: string, metadata: PhotoMetadata): Promise<StoredPhoto> {
    const photoKey = `${createId()}.jpg`;
    await photoFiles.writeBytes(photoKey, await photoFiles.readBytes(await encodePhoto(uri)));
    return { photoKey, ...metadata };
  }

  function handleError(error: unknown): null {
    reportError(error);
    showToast({ message: t('photo.unreadable') });
    return null;
  }

  const timeZone = locale.getTimeZone();
  return {
    pickPhoto: () =>
      gallery
        .pickPhoto()
        .then((photo) => photo && storePhoto(photo.uri, parsePhotoMetadata(photo.exif, timeZone)))
        .catch(handleError),
    capturePhoto: (camera) =>
      camera
        .capturePhoto()
        .then((uri) => storePhoto(uri, { takenAt: Date.now(), timeZone, position: null }))
        .catch(handleError),
  };
}
