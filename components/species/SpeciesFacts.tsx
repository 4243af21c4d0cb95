import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../constants/theme';
import { roundToWholeUnits } from '../../domain/log/trophies';
import { rateBiteScore, type BiteRating } from '../../domain/scoring/biteOutlook';
import { SEASONS, type Season } from '../../domain/season';
import { estimateWeightKg, type Species } from '../../domain/species';
import {
  convertFromMetric,
  formatMagnitude,
  formatQuantity,
  getUnitSymbol,
} from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Divider } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { StatStrip } from '../ui/StatStrip';
import { Text } from '../ui/Text';

const SEASON_ICONS: Record<Season, IconName> = {
  winter: 'snowflake',
  spring: 'sprout',
  summer: 'white-balance-sunny',
  fall: 'leaf-maple',
};

const RATING_COLORS: Record<BiteRating, ColorName> = {
  great: 'primary',
  good: 'data',
  fair: 'textMuted',
  slow: 'textMuted',
};

export function SpeciesSizes({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation('log');
  const { units } = useSettings();
  const formatLength = (lengthCm: number): string =>
    formatQuantity('length', roundToWholeUnits(lengthCm, units), units);
  const [minLengthCm, maxLengthCm] = species.typicalLengthCm;
  const typicalRange = {
    min: formatMagnitude('length', roundToWholeUnits(minLengthCm, units), units),
    max: formatLength(maxLengthCm),
  };
  const trophyWeightKg = estimateWeightKg(species, species.trophyLengthCm);
  return (
    <Section title={t('species.size')}>
      <StatStrip
        stats={[
          { label: t('species.typicalSize'), value: t('species.range', typicalRange) },
          { label: t('species.trophySize'), value: formatLength(species.trophyLengthCm) },
          { label: t('species.maxSize'), value: formatLength(species.maxLengthCm) },
        ]}
      />
      <Text variant="caption" color="textMuted">
        {t('species.trophyWeight', {
          weight: Number(convertFromMetric('weight', trophyWeightKg, units).toPrecision(2)),
          unit: getUnitSymbol('weight', units),
        })}
      </Text>
    </Section>
  );
}

export function SpeciesSeasons({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const stats = SEASONS.map((season) => {
    const rating = rateBiteScore(100 * species.seasonFit[season]);
    return {
      icon: SEASON_ICONS[season],
      color: RATING_COLORS[rating],
      label: t(`common:season.${season}`),
      value: t(`species.seasonRatings.${rating}`),
    };
  });
  return (
    <Section title={t('species.seasons')}>
      <StatStrip stats={stats} />
    </Section>
  );
}

export function SpeciesHabitat({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { units } = useSettings();
  const [minTempC, maxTempC] = species.tempRangeC;
  const tempRange = {
    min: formatMagnitude('temperature', minTempC, units),
    max: formatQuantity('temperature', maxTempC, units),
  };
  const clarities = species.preferredClarity.map((clarity) => t(`common:clarity.${clarity}`));
  return (
    <Section title={t('species.where')}>
      <Card isFlush>
        <ListRow
          icon="earth"
          tone="data"
          title={t('species.rangeTitle')}
          subtitle={species.rangeText}
        />
        <Divider />
        <ListRow
          icon="coolant-temperature"
          tone="data"
          title={t('species.waterTemp')}
          subtitle={t('species.tempRange', tempRange)}
        />
        <Divider />
        <ListRow
          icon="water-opacity"
          tone="data"
          title={t('species.clarity')}
          subtitle={clarities.join(' · ')}
        />
      </Card>
    </Section>
  );
}
