import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { toConfidencePercent } from '../../domain/confidencePercent';
import type { Candidate } from '../../domain/recognition';
import { useFormatters } from '../../hooks/useFormatters';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CandidateRowProps {
  candidate: Candidate;
  isSelected: boolean;
  onPress(): void;
}

export function CandidateRow({ candidate, isSelected, onPress }: CandidateRowProps): ReactElement {
  const { t } = useTranslation('identify');
  const name = useFormatters().formatSpeciesName({
    speciesId: candidate.id,
    customSpeciesName: null,
  });
  const percent = toConfidencePercent(candidate.confidence);
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="radio"
      aria-label={t('result.candidate', { name, percent })}
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      <SpeciesIllustration speciesId={candidate.id} width={80} />
      <Column isFlexible gap="xs">
        <Text variant="bodyStrong">{name}</Text>
        <Row>
          <Column isFlexible>
            <ProgressBar fraction={candidate.confidence} color={colors[color]} />
          </Column>
          <Text variant="label" color={color} style={styles.percent}>
            {percent}%
          </Text>
        </Row>
      </Column>
      <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  selected: { backgroundColor: colors.surfaceSelected },
  percent: { minWidth: 38, textAlign: 'right' },
});
