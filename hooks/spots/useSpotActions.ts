import { useTranslation } from 'react-i18next';

import type { Position } from '../../domain/position';
import { editSpot, type SpotDetails } from '../../domain/spots';
import { deleteSpot } from '../../services/storage/deleteSpot';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useToast } from '../useToast';
import { useWriteFeedback } from '../useWriteFeedback';

/** Each action shows a toast once it is stored. */
export interface SpotActions {
  /** Rejects when the write fails, so that the form can say so and keep its text. */
  createSpot(position: Position, details: SpotDetails): Promise<void>;
  /** Rejects like createSpot. */
  updateSpot(spotId: string, details: SpotDetails): Promise<void>;
  moveSpot(spotId: string, position: Position): Promise<void>;
  removeSpot(spotId: string): Promise<void>;
}

export function useSpotActions(): SpotActions {
  const { t } = useTranslation('maps');
  const { createId, haptics } = useServices();
  const stores = useStores();
  const showToast = useToast();
  const confirmWrite = useWriteFeedback();

  function showSuccess(message: string): void {
    haptics.playSuccess();
    showToast({ message });
  }

  return {
    async createSpot({ lat, lon }, details) {
      const now = Date.now();
      const identity = { id: createId(), userId: stores.ownerId };
      await stores.spots.save({
        ...identity,
        ...details,
        lat,
        lon,
        createdAt: now,
        updatedAt: now,
      });
      showSuccess(t('spots.form.saved'));
    },

    async updateSpot(spotId, details) {
      await stores.spots.update(spotId, (spot) => editSpot(spot, details, Date.now()));
      showSuccess(t('spots.form.saved'));
    },

    async moveSpot(spotId, { lat, lon }) {
      const write = stores.spots.update(spotId, (spot) => editSpot(spot, { lat, lon }, Date.now()));
      if (await confirmWrite(write)) showSuccess(t('spots.placement.moved'));
    },

    async removeSpot(spotId) {
      if (await confirmWrite(deleteSpot(stores, spotId))) showSuccess(t('spots.deletion.done'));
    },
  };
}
