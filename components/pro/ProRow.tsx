import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPro } from '../../hooks/account/useIsPro';
import { useProfile } from '../../hooks/account/useProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ProRow(): ReactElement {
  const { t } = useTranslation('pro');
  const { formatDate } = useFormatters();
  const expiresAt = useProfile()?.proExpiresAt;
  const isPro = useIsPro();
  const subtitle =
    isPro && expiresAt
      ? t('status.activeUntil', { date: formatDate(expiresAt) })
      : t('status.free');
  return (
    <Card isFlush gradient="trophy">
      <ListRow
        icon="crown"
        tone="trophy"
        title={t('name')}
        subtitle={subtitle}
        onPress={() => router.push('/pro')}
      />
    </Card>
  );
}
