import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedButton } from '../community/FeedButton';
import { IconButton } from '../ui/IconButton';

/** The Feed and Profile buttons of a TabHeader. */
export function HeaderButtons(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FeedButton />
      <IconButton icon="account" label={t('profile')} onPress={() => router.push('/profile')} />
    </>
  );
}
