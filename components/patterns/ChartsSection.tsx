import moment from 'moment';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catch } from '../../domain/catches';
import type { CatchGroup } from '../../domain/log/catchGroups';
import { buildPatternCharts, type Bin } from '../../domain/patterns/charts';
import { capitalizeFirstLetter } from '../../domain/patterns/sentenceCase';
import type { PatternContext } from '../../domain/patterns/traits';
import { HOUR_MS } from '../../domain/time';
import { usePatternText } from '../../hooks/log/usePatternText';
import { useFormatters } from '../../hooks/useFormatters';
import { CatchLureIllustration } from '../catches/CatchLureIllustration';
import { Section } from '../ui/Section';
import { BAR_PICTURE_WIDTH, type Bar } from './bars';
import { ChartCard } from './ChartCard';

interface ChartsSectionProps {
  catches: readonly Catch[];
  context: PatternContext;
}

function toBars<Key>(bins: readonly Bin<Key>[], getLabel: (key: Key) => string): Bar[] {
  return bins.map(({ key, count }) => ({ label: getLabel(key), count }));
}

function toLureBar({ key, count, example: { lure } }: CatchGroup<string>): Bar {
  const picture = lure && <CatchLureIllustration lure={lure} width={BAR_PICTURE_WIDTH} />;
  return { label: lure?.name ?? key, count, picture };
}

export function ChartsSection({ catches, context }: ChartsSectionProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { formatTime } = useFormatters();
  const { formatBand } = usePatternText(context);
  const charts = useMemo(() => buildPatternCharts(catches, context), [catches, context]);

  const barsByChart = [
    ['lure', charts.lure.map(toLureBar)],
    ['hour', toBars(charts.hour, (hour) => formatTime(hour * HOUR_MS, 0))],
    ['month', toBars(charts.month, (monthIndex) => moment.months(monthIndex))],
    ['clarity', toBars(charts.clarity, (clarity) => t(`common:clarity.${clarity}`))],
    ['pressureTrend', toBars(charts.pressureTrend, (trend) => t(`common:pressureTrend.${trend}`))],
    [
      'temperature',
      toBars(charts.temperature, (band) => capitalizeFirstLetter(formatBand(band, 'temperature'))),
    ],
    ['depth', toBars(charts.depth, (band) => capitalizeFirstLetter(formatBand(band, 'depth')))],
    ['spot', toBars(charts.spot, (spotId) => context.spotsById.get(spotId)?.name ?? '')],
  ] as const;

  return (
    <Section title={t('catchCount', { count: catches.length })}>
      {barsByChart.map(([chart, bars]) => (
        <ChartCard key={chart} chart={chart} bars={bars} catchCount={catches.length} />
      ))}
    </Section>
  );
}
