import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from '../deviceTypes';

/** British anglers weigh fish in pounds and ounces, so GB is listed too. */
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export const locale: LocaleService = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getUnitSystem: () =>
    IMPERIAL_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? 'imperial' : 'metric',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
