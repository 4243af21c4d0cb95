import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findSpecies } from '../data/species';
import type { Catch } from '../domain/catches';
import { DAY_MS, getDayNumber, getUtcOffsetMinutes, toWallClockDate } from '../domain/time';
import { formatQuantity, type Quantity } from '../domain/units';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** An omitted utcOffsetMinutes means the phone's time zone. */
export interface Formatters {
  /** "18.5 in", in the angler's units. */
  formatQuantity(quantity: Quantity, metricValue: number): string;
  /** "4:25 PM" or "16:25", by the phone's clock setting. */
  formatTime(time: number, utcOffsetMinutes?: number): string;
  /** "Jun 5, 2026". */
  formatDate(time: number, utcOffsetMinutes?: number): string;
  /** "Today", "Yesterday" or "Friday, Jun 5, 2026". */
  formatDay(dayNumber: number): string;
  formatSpeciesName(record: Pick<Catch, 'speciesId' | 'customSpeciesName'>): string;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { units } = useSettings();

  return useMemo<Formatters>(() => {
    const getDeviceOffset = (time: number): number =>
      getUtcOffsetMinutes(time, locale.getTimeZone());
    const toMoment = (time: number, offset = getDeviceOffset(time)): moment.Moment =>
      moment.utc(toWallClockDate(time, offset));

    return {
      formatQuantity: (quantity, metricValue) => formatQuantity(quantity, metricValue, units),
      formatTime: (time, offset) =>
        toMoment(time, offset).format(locale.uses24HourClock() ? 'HH:mm' : 'h:mm A'),
      formatDate: (time, offset) => toMoment(time, offset).format('ll'),
      formatDay(dayNumber) {
        const now = Date.now();
        const ageInDays = getDayNumber(now, getDeviceOffset(now)) - dayNumber;
        if (ageInDays === 0) return t('today');
        if (ageInDays === 1) return t('yesterday');
        return moment.utc(dayNumber * DAY_MS).format('dddd, ll');
      },
      formatSpeciesName: ({ speciesId, customSpeciesName }) =>
        findSpecies(speciesId)?.commonName ?? customSpeciesName ?? t('unidentifiedFish'),
    };
  }, [t, locale, units]);
}
