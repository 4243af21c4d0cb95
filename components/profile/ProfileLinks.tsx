import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openAngler } from '../../hooks/community/navigation';
import { useAccount } from '../../hooks/useAccount';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Logo } from '../ui/Logo';
import { Section } from '../ui/Section';

export function CommunitySection(): ReactElement | null {
  const { t } = useTranslation('profile');
  const account = useAccount();
  if (!account) return null;
  return (
    <Section title={t('community.title')}>
      <Card isFlush>
        <ListRow
          icon="card-account-details-outline"
          title={t('community.publicProfile')}
          onPress={() => openAngler(account.uid)}
        />
        <Divider />
        <ListRow
          icon="account-cancel-outline"
          title={t('community.blocked')}
          onPress={() => router.push('/blocked')}
        />
      </Card>
    </Section>
  );
}

export function AboutSection(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <Section title={t('about.title')}>
      <Card isFlush>
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          subtitle={t('about.privacy')}
          onPress={() => router.push('/privacy')}
        />
        <Divider />
        <ListRow
          icon="book-open-variant"
          title={t('credits.title')}
          subtitle={t('about.credits')}
          onPress={() => router.push('/credits')}
        />
        <Divider />
        <ListRow
          leading={<Logo size={40} />}
          title={t('common:appName')}
          subtitle={t('about.version', { version: Constants.expoConfig?.version })}
        />
      </Card>
    </Section>
  );
}
