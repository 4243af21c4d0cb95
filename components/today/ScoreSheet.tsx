import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors, tones, type Tone } from '../../constants/theme';
import { buildScoreBreakdown, type TermBreakdown } from '../../domain/scoring/scoreBreakdown';
import type { ScoreTerm, ScoringConditions, SpeciesPick } from '../../domain/scoring/speciesScore';
import { openSpecies } from '../../hooks/log/navigation';
import { useFormatters } from '../../hooks/useFormatters';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import type { SheetControlProps } from '../ui/SheetModal';
import { Text } from '../ui/Text';
import { ScoreRing } from './ScoreRing';

const TERM_ICONS: Record<ScoreTerm, IconName> = {
  temperature: 'thermometer',
  season: 'calendar-blank',
  timeOfDay: 'weather-sunset',
  clarity: 'water-opacity',
  pressure: 'gauge',
};

export interface ScoreDetails {
  pick: SpeciesPick;
  conditions: ScoringConditions;
}

function getTermTone({ term, points, maxPoints }: TermBreakdown, pick: SpeciesPick): Tone {
  if (pick.fits[term] === null) return 'neutral';
  return points === maxPoints ? 'primary' : 'data';
}

function TermRow({
  breakdown,
  pick,
  conditions,
}: ScoreDetails & { breakdown: TermBreakdown }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const { formatQuantity, formatTime } = useFormatters();
  const { term, outcome, points, maxPoints } = breakdown;
  const { waterTempC, season, nearestSunEvent, clarity } = conditions;
  const [minTempC, maxTempC] = pick.species.tempRangeC;
  const tone = getTermTone(breakdown, pick);
  const explanation = t(`breakdown.outcome.${outcome}`, {
    waterTemp: waterTempC === null ? '' : formatQuantity('temperature', waterTempC),
    minTemp: formatQuantity('temperature', minTempC),
    maxTemp: formatQuantity('temperature', maxTempC),
    season: t(`common:season.${season}`),
    sunEvent: nearestSunEvent ? t(`bite.${nearestSunEvent.kind}`) : '',
    sunTime: nearestSunEvent ? formatTime(nearestSunEvent.time) : '',
    clarity: clarity ? t(`common:clarity.${clarity}`) : '',
  });

  return (
    <Row accessible gap="md" align="flex-start">
      <IconTile icon={TERM_ICONS[term]} tone={tone} />
      <Column isFlexible gap="xs">
        <Row>
          <Text isFlexible variant="label">
            {t(`breakdown.term.${term}`)}
          </Text>
          <Text variant="label" color={tones[tone].foreground}>
            {t('breakdown.points', { points, maxPoints })}
          </Text>
        </Row>
        <ProgressBar fraction={points / maxPoints} color={colors[tones[tone].foreground]} />
        <Text variant="caption" color="textMuted">
          {explanation}
        </Text>
      </Column>
    </Row>
  );
}

/** Explains the five terms of a species score. */
export function ScoreSheet({
  pick,
  conditions,
  isOpen,
  onClose,
}: ScoreDetails & SheetControlProps): ReactElement {
  const { t } = useTranslation('today');
  const { species, score } = pick;

  function openProfile(): void {
    onClose();
    openSpecies(species.id);
  }

  return (
    <Sheet title={species.commonName} isOpen={isOpen} onClose={onClose}>
      <Row justify="space-evenly">
        <SpeciesIllustration speciesId={species.id} width={176} />
        <ScoreRing isLarge score={score} />
      </Row>
      {buildScoreBreakdown(pick, conditions).map((breakdown) => (
        <TermRow key={breakdown.term} breakdown={breakdown} pick={pick} conditions={conditions} />
      ))}
      <Button variant="secondary" label={t('breakdown.openProfile')} onPress={openProfile} />
    </Sheet>
  );
}
