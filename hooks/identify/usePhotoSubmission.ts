import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredPhoto } from '../../domain/photos';
import { roundPosition } from '../../domain/position';
import type { IdentificationMode } from '../../domain/recognition';
import type { CameraHandle } from '../../services/deviceTypes';
import { reportError } from '../../services/reportError';
import { usePhotoSources } from '../catches/usePhotoSources';
import { useCurrentPlace } from '../today/useCurrentPlace';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useToast } from '../useToast';

export interface PhotoSubmission {
  isPreparing: boolean;
  submitGalleryPhoto(): Promise<void>;
  submitCameraPhoto(camera: CameraHandle): Promise<void>;
}

/** Stores a photo in the identification queue and opens its result screen. */
export function usePhotoSubmission(mode: IdentificationMode): PhotoSubmission {
  const { t } = useTranslation();
  const { createId, location } = useServices();
  const { identifications } = useStores();
  const { pickPhoto, capturePhoto } = usePhotoSources();
  const place = useCurrentPlace();
  const showToast = useToast();
  const [isPreparing, setIsPreparing] = useState(false);

  async function submitPhoto(id: string, pendingPhoto: Promise<StoredPhoto | null>): Promise<void> {
    setIsPreparing(true);
    try {
      const photo = await pendingPhoto;
      if (!photo) return;
      const anglerPosition = place && roundPosition(place);
      await identifications.save({
        id,
        mode,
        photo,
        anglerPosition,
        createdAt: Date.now(),
        status: 'queued',
        result: null,
      });
      router.push(`/identification/${id}`);
    } catch (error) {
      reportError(error);
      showToast({ message: t('saveFailed') });
    } finally {
      setIsPreparing(false);
    }
  }

  /** A fix can take seconds, so it is added to the request after its screen has opened. */
  async function attachPosition(id: string): Promise<void> {
    const position = await location.getPosition();
    await identifications.update(id, (request) => ({
      ...request,
      photo: { ...request.photo, position },
    }));
  }

  return {
    isPreparing,
    submitGalleryPhoto: () => submitPhoto(createId(), pickPhoto()),
    async submitCameraPhoto(camera) {
      const id = createId();
      await submitPhoto(id, capturePhoto(camera));
      if (mode === 'fish') attachPosition(id).catch(reportError);
    },
  };
}
