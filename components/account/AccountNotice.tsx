import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getAccountErrorReason } from '../../services/account/accountErrors';
import { Notice } from '../ui/Notice';

/** Explains error in the user's words or, when there is none, that the phone is offline. */
export function AccountNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  if (error) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t(`errors.${getAccountErrorReason(error)}`)}
      />
    );
  }
  return isOnline ? null : <Notice icon="cloud-off-outline" message={t('offline')} />;
}
