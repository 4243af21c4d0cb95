import { useTranslation } from 'react-i18next';

import { createSyncFields } from '../../domain/records';
import { mergeWithOwnedItem, type TackleFields } from '../../domain/tackleBox';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useToast } from '../useToast';
import { useWriteFeedback } from '../useWriteFeedback';

/** Returns a function that adds a lure to the tackle box, and tells if it did. */
export function useAddTackleItem(): (fields: TackleFields) => Promise<boolean> {
  const { t } = useTranslation('tackle');
  const { createId } = useServices();
  const { ownerId, tackleItems } = useStores();
  const showToast = useToast();
  const confirmWrite = useWriteFeedback();

  return async (fields) => {
    const addedAt = Date.now();
    const item = { ...fields, ...createSyncFields(createId(), ownerId, addedAt), addedAt };
    const isAdded = await confirmWrite(
      tackleItems.transact((itemsById) => ({
        savedRecords: [mergeWithOwnedItem(item, [...itemsById.values()])],
      })),
    );
    if (isAdded) showToast({ message: t('box.added', { name: fields.name }) });
    return isAdded;
  };
}
