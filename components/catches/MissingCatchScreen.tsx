import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatches } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { EmptyState } from '../ui/EmptyState';
import { LoadingScreen } from '../ui/LoadingScreen';
import { RecordsNotice } from '../ui/RecordsNotice';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

/** Shown for a catch id that is not in the log, or not yet read. */
export function MissingCatchScreen(): ReactElement {
  const { t } = useTranslation('catches');
  const { catches } = useStores();
  if (useCatches().status !== 'ready') {
    return (
      <LoadingScreen title={t('detail.title')}>
        <RecordsNotice store={catches} />
      </LoadingScreen>
    );
  }
  return (
    <Screen header={<StackHeader title={t('detail.title')} />}>
      <EmptyState
        icon="fish-off"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        action={{ label: t('detail.openLog'), onPress: () => router.dismissTo('/log') }}
      />
    </Screen>
  );
}
