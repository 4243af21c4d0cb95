import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BiteForecast } from '../../hooks/today/useBiteForecast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { ConditionsStrip } from './ConditionsStrip';
import { WeatherCredit } from './WeatherCredit';

/** The conditions strip, or the reason why there is none. */
export function CurrentConditions({ forecast }: { forecast: BiteForecast }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const isOnline = useIsOnline();
  const { currentHour } = forecast.outlook;
  const { report, isFetching, refresh } = forecast.weather;

  if (report && currentHour.weather) {
    return (
      <>
        <ConditionsStrip hour={currentHour} weather={currentHour.weather} />
        <WeatherCredit provider={report.provider} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="wifi-off"
        title={t('conditions.offlineTitle')}
        message={t('conditions.offlineMessage')}
      />
    );
  }
  if (isFetching) return <Skeleton height={112} />;
  return (
    <Notice
      icon="cloud-off-outline"
      title={t('conditions.unavailableTitle')}
      message={t('conditions.unavailableMessage')}
      action={{ label: t('common:retry'), onPress: refresh }}
    />
  );
}
