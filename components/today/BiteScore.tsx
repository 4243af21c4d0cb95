import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BiteHour } from '../../domain/scoring/biteOutlook';
import { useOutlookFormatters } from '../../hooks/today/useOutlookFormatters';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { getScoreColor } from './ratingColors';

/** The width that a three-digit score needs beside the illustration. */
const SCORE_WIDTH = 150;

/** The large figure, beside a picture of the best species. */
export function BiteScore({ hour, width }: { hour: BiteHour; width: number }): ReactElement {
  const { t } = useTranslation('today');
  const { formatRating } = useOutlookFormatters();
  const hasPainted = useHasPainted();
  const isNarrow = useIsNarrowScreen();
  const { score, picks } = hour;
  const rating = formatRating(score);
  const species = picks[0]?.species;
  const illustrationWidth = Math.min(width - SCORE_WIDTH, 200);

  return (
    <Row align="flex-end" justify="space-between">
      <View accessible role="img" aria-label={t('bite.scoreLabel', { score, rating })}>
        <Row gap="xs" align="baseline">
          <Text testID="bite-score" variant="display" allowFontScaling={false}>
            {score}
          </Text>
          {score < 100 && !isNarrow && (
            <Text variant="label" color="textMuted" allowFontScaling={false}>
              {t('bite.outOf')}
            </Text>
          )}
        </Row>
        <Text variant="heading" color={getScoreColor(score)} maxFontSizeMultiplier={1.3}>
          {rating}
        </Text>
      </View>
      {species && (
        <Column align="center" style={{ width: illustrationWidth }}>
          <View style={{ height: illustrationWidth / 2 }}>
            {hasPainted && <SpeciesIllustration speciesId={species.id} width={illustrationWidth} />}
          </View>
          <Text isCentered variant="caption" color="textMuted" maxFontSizeMultiplier={1.15}>
            {t('bite.topPick', { name: species.commonName })}
          </Text>
        </Column>
      )}
    </Row>
  );
}
