import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isStale } from '../../domain/weather/weatherReport';
import type { BiteForecast } from '../../hooks/today/useBiteForecast';
import { useOutlookFormatters } from '../../hooks/today/useOutlookFormatters';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function WeatherAge({ forecast: { weather, time } }: { forecast: BiteForecast }): ReactElement {
  const { t } = useTranslation('today');
  const { formatAsOf } = useOutlookFormatters();
  const { report, source } = weather;
  if (!report) return <Badge label={t('conditions.noWeather')} icon="cloud-off-outline" />;
  return (
    <Row isWrapping testID={`weather-source-${source}`} style={{ flexShrink: 1 }}>
      <Text variant="caption" color="textMuted">
        {formatAsOf(report.fetchedAt, time)}
      </Text>
      {isStale(report, time) && <Badge label={t('bite.stale')} tone="trophy" />}
    </Row>
  );
}

/** A heading with the "as of" time of the weather beside it. */
export function ForecastHeading({
  title,
  forecast,
}: {
  title: string;
  forecast: BiteForecast;
}): ReactElement {
  return (
    <Row isWrapping justify="space-between">
      <Text role="heading" variant="overline">
        {title}
      </Text>
      <WeatherAge forecast={forecast} />
    </Row>
  );
}
