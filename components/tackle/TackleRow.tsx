import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { TackleEntry } from '../../domain/tackleBox';
import { useFormatters } from '../../hooks/useFormatters';
import { LureThumbnail } from '../lures/LureThumbnail';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function TackleRow({
  entry: { item, catchCount, lastUsedAt },
}: {
  entry: TackleEntry;
}): ReactElement {
  const { t } = useTranslation('tackle');
  const { formatDate } = useFormatters();
  const lastUse =
    lastUsedAt === null ? t('box.neverUsed') : t('box.lastUsed', { date: formatDate(lastUsedAt) });

  return (
    <Card isFlush style={styles.row} onPress={() => router.push(`/tackle-item/${item.id}`)}>
      <LureThumbnail lureTypeId={item.lureTypeId} color={item.color} />
      <Column isFlexible gap="xs">
        <Text variant="bodyStrong">{item.name}</Text>
        <Text variant="caption" color="textMuted">
          {[item.color, lastUse].filter(Boolean).join(' · ')}
        </Text>
        <Row isWrapping gap="xs">
          <Badge
            tone={catchCount > 0 ? 'primary' : 'neutral'}
            icon="fish"
            label={t('box.catchCount', { count: catchCount })}
          />
          <Badge
            tone={item.quantity === 0 ? 'trophy' : 'neutral'}
            label={t('box.quantity', { quantity: item.quantity })}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.sm,
  },
});
