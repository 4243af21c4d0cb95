import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueBrowser } from '../components/catalogue/CatalogueBrowser';
import { LoadingScreen } from '../components/ui/LoadingScreen';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { NO_FILTERS } from '../domain/catalogue/searchCatalogue';
import { LURE_TYPE_IDS } from '../domain/lures';
import { useHasPainted } from '../hooks/useHasPainted';

export default function CatalogueRoute(): ReactElement {
  const { t } = useTranslation('tackle');
  const params = useLocalSearchParams();
  const lureTypeId = LURE_TYPE_IDS.find((id) => id === params.lureTypeId) ?? null;

  // The catalogue is decoded on first use, after the skeleton has been drawn.
  if (!useHasPainted()) return <LoadingScreen title={t('catalogue.title')} />;
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('catalogue.title')} />}>
      <CatalogueBrowser initialFilters={{ ...NO_FILTERS, lureTypeId }} />
    </Screen>
  );
}
