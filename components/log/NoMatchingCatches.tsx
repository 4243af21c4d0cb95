import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function NoMatchingCatches({ onClear }: { onClear(): void }): ReactElement {
  const { t } = useTranslation('log');
  return (
    <EmptyState
      icon="magnify"
      tone="data"
      title={t('catches.noMatchTitle')}
      message={t('catches.noMatchMessage')}
      action={{ label: t('filters.clear'), variant: 'secondary', onPress: onClear }}
    />
  );
}
