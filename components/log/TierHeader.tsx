import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { rarityColors, spacing } from '../../constants/theme';
import type { Tier } from '../../domain/log/collection';
import { BadgeIllustration } from '../achievements/BadgeIllustration';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function TierHeader({ tier }: { tier: Tier }): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { rarity, caughtCount, speciesCount } = tier;
  const isLocked = caughtCount === 0;
  return (
    <Row gap="md" style={styles.header}>
      <BadgeIllustration badge={{ kind: 'tier', rarity }} size={40} isLocked={isLocked} />
      <Column isFlexible gap="xs">
        <Row isWrapping gap="xxs" justify="space-between">
          <Text role="heading" variant="bodyStrong" style={{ color: rarityColors[rarity] }}>
            {t(`common:rarity.${rarity}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {isLocked
              ? t('collection.locked')
              : t('fraction', { count: caughtCount, total: speciesCount })}
          </Text>
        </Row>
        <ProgressBar fraction={caughtCount / speciesCount} color={rarityColors[rarity]} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
