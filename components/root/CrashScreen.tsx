import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RescueBackupButton } from '../transfer/RescueBackupButton';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<RescueBackupButton />}>
      <EmptyState
        tone="trophy"
        icon="hook-off"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
