import memoizeOne from 'memoize-one';

import { getUtcOffsetMinutes } from '../time';

export const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** Returns true for a fixed offset or an IANA name that this phone knows. */
export const isValidTimeZone = memoizeOne((timeZone: string): boolean => {
  try {
    return Math.abs(getUtcOffsetMinutes(0, timeZone)) <= MAX_UTC_OFFSET_MINUTES;
  } catch {
    return false;
  }
});
