import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { ProRow } from '../pro/ProRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { AccountActions } from './AccountActions';
import { IdentityCard } from './IdentityCard';

function GuestCard(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card gradient="water">
      <Row gap="md" align="flex-start">
        <IconTile icon="account-outline" size={52} />
        <Column isFlexible gap="xxs">
          <Text role="heading" variant="bodyStrong">
            {t('guest.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('guest.message')}
          </Text>
        </Column>
      </Row>
      <Button label={t('guest.action')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}

/** The identity and subscription above children, and the account's actions below them. */
export function AccountSection({ children }: { children?: ReactNode }): ReactElement {
  const account = useAccount();
  return (
    <>
      {account ? <IdentityCard account={account} /> : <GuestCard />}
      <ProRow />
      {children}
      {account && <AccountActions />}
    </>
  );
}
