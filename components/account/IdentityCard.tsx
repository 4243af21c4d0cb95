import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '../../domain/account';
import { useIsPro } from '../../hooks/account/useIsPro';
import { useProfile } from '../../hooks/account/useProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { AnglerAvatar } from '../community/AnglerAvatar';
import { ProBadge } from '../pro/ProBadge';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { NameForm } from './NameForm';

export function IdentityCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const profile = useProfile();
  const isPro = useIsPro();
  const [isEditing, setIsEditing] = useState(false);
  const displayName = profile?.displayName ?? null;
  const stopEditing = (): void => setIsEditing(false);

  return (
    <Card gradient="water">
      <Row align="flex-start" justify="space-between">
        <AnglerAvatar isLarge angler={{ id: account.uid, displayName }} />
        {profile && (
          <IconButton
            icon="pencil-outline"
            label={t('name.edit')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Row>
      <Column>
        <Text role="heading" variant="title">
          {displayName ?? t('section.defaultName')}
        </Text>
        {account.email !== null && <Text color="textMuted">{account.email}</Text>}
      </Column>
      {profile && (
        <Row isWrapping>
          {isPro && <ProBadge />}
          <Badge
            icon="calendar-blank-outline"
            label={t('section.joined', { date: formatDate(profile.createdAt) })}
          />
        </Row>
      )}
      <Sheet isOpen={isEditing} title={t('name.edit')} onClose={stopEditing}>
        <NameForm initialName={displayName ?? ''} onSaved={stopEditing} />
      </Sheet>
    </Card>
  );
}
