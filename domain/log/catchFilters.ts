import { getCatchDayNumber, type Catch } from '../catches';
import { getDayRange, type Period } from './periods';
import { getSpeciesKey } from './speciesRecords';

/** A null or false filter accepts every catch. */
export interface CatchFilters {
  speciesKey: string | null;
  period: Period | null;
  lureKey: string | null;
  spotId: string | null;
  hasPhoto: boolean;
}

export const NO_CATCH_FILTERS: CatchFilters = {
  speciesKey: null,
  period: null,
  lureKey: null,
  spotId: null,
  hasPhoto: false,
};

/** Identifies a lure by name, since imported catches and deleted lures have no tackle item. */
export function getLureKey({ lure }: Catch): string | null {
  return lure?.name.toLowerCase() || null;
}

function hasActiveFilter(filters: CatchFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function filterCatches(
  catches: readonly Catch[],
  filters: CatchFilters,
  todayNumber: number,
): readonly Catch[] {
  if (!hasActiveFilter(filters)) return catches;

  const { speciesKey, period, lureKey, spotId, hasPhoto } = filters;
  const [startDayNumber, endDayNumber] = period
    ? getDayRange(period, todayNumber)
    : [-Infinity, Infinity];
  return catches.filter((record) => {
    const dayNumber = getCatchDayNumber(record);
    return (
      dayNumber >= startDayNumber &&
      dayNumber < endDayNumber &&
      (speciesKey === null || getSpeciesKey(record) === speciesKey) &&
      (lureKey === null || getLureKey(record) === lureKey) &&
      (spotId === null || record.spotId === spotId) &&
      (!hasPhoto || record.photoKey !== null || record.mediaKey !== null)
    );
  });
}
