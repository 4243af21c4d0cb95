import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { CommunityIllustration } from './CommunityIllustration';

/** Renders children for a signed-in user, and an invitation to sign in for a guest. */
export function SignInGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const account = useAccount();
  if (account) return children;
  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={<Button label={t('common:signIn')} onPress={() => router.push('/sign-in')} />}
    >
      <EmptyState
        illustration={<CommunityIllustration />}
        title={t('guest.title')}
        message={t('guest.message')}
      />
      <Notice icon="shield-lock-outline" tone="primary" message={t('guest.privacy')} />
    </Screen>
  );
}
