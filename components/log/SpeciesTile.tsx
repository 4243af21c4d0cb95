import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, rarityColors, spacing } from '../../constants/theme';
import { findSpecies } from '../../data/species';
import type { CollectionEntry } from '../../domain/log/collection';
import { useFormatters } from '../../hooks/useFormatters';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface SpeciesTileProps {
  entry: CollectionEntry;
  width: number;
  onPress(): void;
}

export function SpeciesTile({ entry, width, onPress }: SpeciesTileProps): ReactElement {
  const { t } = useTranslation('log');
  const name = useFormatters().formatSpeciesName(entry);
  const rarity = findSpecies(entry.speciesId)?.rarity;
  const isCaught = entry.catchCount > 0;
  const color = rarity ? rarityColors[rarity] : colors.primary;
  const status = isCaught
    ? t('catchCount', { count: entry.catchCount })
    : t('collection.notCaught');
  return (
    <Card
      isFlush
      gradient={isCaught ? 'water' : undefined}
      label={`${name}, ${status}`}
      style={[styles.tile, { width }, isCaught && { borderColor: color }]}
      onPress={onPress}
    >
      <SpeciesIllustration
        speciesId={entry.speciesId}
        width={width - spacing.lg}
        isSilhouette={!isCaught}
      />
      <Column justify="center" style={styles.text}>
        <Text isCentered variant="small" color={isCaught ? 'text' : 'textMuted'} numberOfLines={3}>
          {name}
        </Text>
        {isCaught && (
          <Text isCentered variant="small" style={{ color }}>
            {status}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  text: { minHeight: 32, flexGrow: 1, alignSelf: 'stretch' },
});
