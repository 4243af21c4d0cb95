import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatchFormScreen } from '../../components/catchForm/CatchFormScreen';
import { findSpecies } from '../../data/species';
import { showSavedCatch } from '../../hooks/catches/showSavedCatch';

export default function NewCatchRoute(): ReactElement {
  const { t } = useTranslation('catches');
  const { speciesId, spotId, tackleItemId, repeatId } =
    useLocalSearchParams<Record<string, string>>();
  return (
    <CatchFormScreen
      title={t('form.newTitle')}
      speciesId={findSpecies(speciesId ?? null)?.id}
      spotId={spotId}
      tackleItemId={tackleItemId}
      repeatId={repeatId}
      onSaved={showSavedCatch}
    />
  );
}
