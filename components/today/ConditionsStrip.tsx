import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PressureTrend } from '../../domain/conditions';
import type { BiteHour } from '../../domain/scoring/biteOutlook';
import { formatMagnitude } from '../../domain/units';
import { getCompassPoint } from '../../domain/weather/compass';
import { classifySky, type Sky } from '../../domain/weather/sky';
import type { WeatherHour } from '../../domain/weather/weatherReport';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSettings } from '../../hooks/useSettings';
import type { IconName } from '../ui/Icon';
import { StatStrip, type Stat } from '../ui/StatStrip';

const DAY_SKY_ICONS: Record<Sky, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  rain: 'weather-pouring',
  snow: 'weather-snowy',
  thunder: 'weather-lightning',
};
const NIGHT_SKY_ICONS: Record<Sky, IconName> = {
  ...DAY_SKY_ICONS,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
};
const TREND_ICONS: Record<PressureTrend, IconName> = {
  falling: 'trending-down',
  steady: 'trending-neutral',
  rising: 'trending-up',
};

/** Shows the known conditions of hour. An unknown one has no cell. */
export function ConditionsStrip({
  hour,
  weather,
}: {
  hour: BiteHour;
  weather: WeatherHour;
}): ReactElement {
  const { t } = useTranslation('today');
  const { formatQuantity } = useFormatters();
  const { units } = useSettings();
  const isNarrow = useIsNarrowScreen();
  const { tempC, windKph, windDirectionDeg, pressureHpa } = weather;
  const { waterTempC, pressureTrend } = hour.conditions;
  const sky = classifySky(weather);
  const skyIcons = hour.isDaylight ? DAY_SKY_ICONS : NIGHT_SKY_ICONS;

  const stats: (Stat | false)[] = [
    tempC !== null && {
      icon: sky ? skyIcons[sky] : 'thermometer',
      value: formatQuantity('temperature', tempC),
      label: t(`conditions.air.${sky ?? 'unknown'}`),
    },
    waterTempC !== null && {
      icon: 'waves',
      value: formatQuantity('temperature', waterTempC),
      label: t('conditions.water'),
    },
    windKph !== null && {
      icon: 'weather-windy',
      value: formatQuantity('speed', windKph),
      label:
        windDirectionDeg === null
          ? t('conditions.wind')
          : t('conditions.windFrom', { direction: getCompassPoint(windDirectionDeg) }),
    },
    pressureHpa !== null && {
      icon: pressureTrend ? TREND_ICONS[pressureTrend] : 'gauge',
      value: formatMagnitude('pressure', pressureHpa, units),
      label: t(`conditions.pressure.${pressureTrend ?? 'unknown'}`),
    },
  ];
  const knownStats = stats.filter((stat) => stat !== false);
  if (!isNarrow || knownStats.length < 4) return <StatStrip stats={knownStats} />;
  return (
    <>
      <StatStrip stats={knownStats.slice(0, 2)} />
      <StatStrip stats={knownStats.slice(2)} />
    </>
  );
}
