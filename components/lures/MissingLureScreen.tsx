import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function MissingLureScreen(): ReactElement {
  const { t } = useTranslation('tackle');
  return (
    <Screen header={<StackHeader title={t('detail.title')} />}>
      <EmptyState
        icon="hook-off"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        action={{ label: t('box.fromCatalogue'), onPress: () => router.replace('/catalogue') }}
      />
    </Screen>
  );
}
