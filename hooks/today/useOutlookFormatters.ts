import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BiteWindow } from '../../domain/scoring/bestWindow';
import { rateBiteScore } from '../../domain/scoring/biteOutlook';
import type { Species } from '../../domain/species';
import { DAY_MS, getDayNumber, getUtcOffsetMinutes } from '../../domain/time';
import type { WeatherHour } from '../../domain/weather/weatherReport';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';

/** Days and hours are those of the phone's time zone. */
export interface OutlookFormatters {
  /** "4 PM" or "16:00". Minutes are shown where the UTC offset is not a whole hour. */
  formatHour(time: number): string;
  /** "Today", "Tomorrow", "Yesterday" or "Friday", relative to now. */
  formatRelativeDay(time: number, now: number): string;
  /** "Fri". */
  formatWeekday(time: number): string;
  /** "Tomorrow at dawn". */
  formatWindowName(window: BiteWindow, now: number): string;
  /** "as of 4:25 PM", followed by the day unless it is that of now. */
  formatAsOf(fetchedAt: number, now: number): string;
  /** "64°F · wind 9 mph". */
  formatConditions(weather: WeatherHour | null): string;
  /** "Good bite". */
  formatRating(score: number): string;
  /** "For Walleye and Sauger", naming at most the first two. */
  formatTargetSpecies(speciesList: readonly Species[]): string;
}

export function useOutlookFormatters(): OutlookFormatters {
  const { t } = useTranslation(['today', 'common']);
  const { locale } = useServices();
  const { formatTime, formatQuantity } = useFormatters();

  return useMemo<OutlookFormatters>(() => {
    function getLocalDayNumber(time: number): number {
      return getDayNumber(time, getUtcOffsetMinutes(time, locale.getTimeZone()));
    }

    function formatRelativeDay(time: number, now: number): string {
      const dayNumber = getLocalDayNumber(time);
      const dayOffset = dayNumber - getLocalDayNumber(now);
      if (dayOffset === -1) return t('common:yesterday');
      if (dayOffset === 0) return t('common:today');
      return dayOffset === 1 ? t('bite.tomorrow') : moment.utc(dayNumber * DAY_MS).format('dddd');
    }

    return {
      formatRelativeDay,
      formatWeekday: (time) => moment.utc(getLocalDayNumber(time) * DAY_MS).format('ddd'),
      formatHour: (time) => formatTime(time).replace(':00 ', ' '),
      formatWindowName: ({ dayPart, startTime, peakHour }, now) =>
        peakHour.weather?.hasThunder
          ? t('bite.afterStorms')
          : t(`bite.dayPart.${dayPart}`, { day: formatRelativeDay(Math.max(startTime, now), now) }),
      formatAsOf(fetchedAt, now) {
        const text = t('bite.asOf', { time: formatTime(fetchedAt) });
        const isSameDay = getLocalDayNumber(fetchedAt) === getLocalDayNumber(now);
        return isSameDay ? text : `${text}, ${formatRelativeDay(fetchedAt, now)}`;
      },
      formatConditions(weather) {
        if (!weather || weather.tempC === null) return t('conditions.noWeather');
        const temperature = formatQuantity('temperature', weather.tempC);
        if (weather.windKph === null) return temperature;
        return `${temperature} · ${t('conditions.windSummary', { speed: formatQuantity('speed', weather.windKph) })}`;
      },
      formatRating: (score) => t(`bite.rating.${rateBiteScore(score)}`),
      formatTargetSpecies: (speciesList) =>
        t('lures.forSpecies', {
          count: speciesList.length,
          first: speciesList[0]?.commonName,
          second: speciesList[1]?.commonName,
        }),
    };
  }, [t, locale, formatTime, formatQuantity]);
}
