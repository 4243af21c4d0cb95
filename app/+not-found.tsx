import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-off-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
