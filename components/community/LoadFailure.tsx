import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadState } from '../../hooks/community/loadState';
import { EmptyState } from '../ui/EmptyState';

/** The offline and error states of a screen. */
export function LoadFailure({ state }: { state: LoadState }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  if (state.status === 'offline') {
    return (
      <EmptyState
        icon="wifi-off"
        tone="data"
        title={t('load.offline.title')}
        message={t('load.offline.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert"
      tone="danger"
      title={t('load.error.title')}
      message={t('load.error.message')}
      action={{ label: t('common:retry'), onPress: state.retry }}
    />
  );
}
