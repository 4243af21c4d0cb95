import { getCalendars, getLocales, type Calendar } from 'expo-localization';
import memoizeOne from 'memoize-one';

import { MINUTE_MS } from '../../domain/time';
import type { LocaleService } from '../deviceTypes';

/** British anglers weigh fish in pounds and ounces, so GB is listed too. */
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

// Each formatted time asks for the calendar, so the native call is made at most once a minute.
const readCalendar = memoizeOne((_minuteNumber: number) => getCalendars()[0]);

function getCalendar(): Calendar {
  return readCalendar(Math.floor(Date.now() / MINUTE_MS));
}

export const locale: LocaleService = {
  getTimeZone: () => getCalendar().timeZone ?? 'UTC',
  getUnitSystem: () =>
    IMPERIAL_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? 'imperial' : 'metric',
  uses24HourClock: () => getCalendar().uses24hourClock ?? false,
};
