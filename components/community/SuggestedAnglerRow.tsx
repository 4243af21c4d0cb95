import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SuggestedAngler } from '../../domain/community/anglers';
import { useFormatters } from '../../hooks/useFormatters';
import { AnglerRow } from './AnglerRow';

export function SuggestedAnglerRow({ angler }: { angler: SuggestedAngler }): ReactElement {
  const { t } = useTranslation('community');
  const species = useFormatters().formatSpeciesName(angler.latestPost);
  return (
    <AnglerRow
      angler={angler}
      subtitle={angler.isNearby ? t('anglers.nearbySpecies', { species }) : species}
    />
  );
}
