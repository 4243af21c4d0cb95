import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, rarityColors, spacing } from '../../constants/theme';
import type { Rarity } from '../../domain/species';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function RarityBadge({ rarity }: { rarity: Rarity }): ReactElement {
  const { t } = useTranslation();
  const color = rarityColors[rarity];
  return (
    <Row style={styles.badge}>
      <View style={[styles.diamond, { backgroundColor: color }]} />
      <Text variant="small" style={{ color }}>
        {t(`rarity.${rarity}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceHighest,
  },
  diamond: { width: 7, height: 7, borderRadius: 1, transform: [{ rotate: '45deg' }] },
});
