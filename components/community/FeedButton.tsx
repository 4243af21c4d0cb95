import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadFlag } from '../../hooks/community/useUnreadFlag';
import { IconButton } from '../ui/IconButton';

export function FeedButton(): ReactElement {
  const { t } = useTranslation('community');
  const { hasUnread } = useUnreadFlag();
  return (
    <IconButton
      icon="account-group"
      label={hasUnread ? t('feedButtonUnread') : t('feedButton')}
      hasDot={hasUnread}
      onPress={() => router.push('/feed')}
    />
  );
}
