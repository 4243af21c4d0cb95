import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sumCounts } from '../../domain/log/catchGroups';
import type { PatternCharts } from '../../domain/patterns/charts';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { BarChart } from './BarChart';
import type { ChartProps } from './bars';
import { ColumnChart } from './ColumnChart';

interface ChartCardProps extends ChartProps {
  chart: keyof PatternCharts;
  /** Includes the catches that no bar counts, because their value is unknown. */
  catchCount: number;
}

const CHART_STYLES: Record<
  keyof PatternCharts,
  { icon: IconName; Chart: ComponentType<ChartProps> }
> = {
  lure: { icon: 'hook', Chart: BarChart },
  hour: { icon: 'clock-outline', Chart: ColumnChart },
  month: { icon: 'calendar-month', Chart: ColumnChart },
  clarity: { icon: 'water-opacity', Chart: BarChart },
  pressureTrend: { icon: 'gauge', Chart: BarChart },
  temperature: { icon: 'coolant-temperature', Chart: BarChart },
  depth: { icon: 'arrow-collapse-down', Chart: BarChart },
  spot: { icon: 'map-marker', Chart: BarChart },
};

export function ChartCard({ chart, bars, catchCount }: ChartCardProps): ReactElement {
  const { t } = useTranslation('log');
  const { icon, Chart } = CHART_STYLES[chart];
  const knownCount = sumCounts(bars);
  return (
    <Card testID={`chart-${chart}`}>
      <Row gap="md">
        <IconTile icon={icon} tone="data" size={32} />
        <Text isFlexible role="heading" variant="bodyStrong">
          {t(`patterns.charts.${chart}.title`)}
        </Text>
      </Row>
      {knownCount > 0 && <Chart bars={bars} />}
      {knownCount < catchCount && (
        <Text variant="caption" color="textMuted">
          {knownCount === 0
            ? t(`patterns.charts.${chart}.empty`)
            : t('patterns.unknown', { count: catchCount - knownCount })}
        </Text>
      )}
    </Card>
  );
}
