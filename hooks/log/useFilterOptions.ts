import moment from 'moment';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catch } from '../../domain/catches';
import { getLureKey, type CatchFilters } from '../../domain/log/catchFilters';
import { countCatchesBy } from '../../domain/log/catchGroups';
import { listPeriods, type Period } from '../../domain/log/periods';
import { getSpeciesKey } from '../../domain/log/speciesRecords';
import { useFormatters } from '../useFormatters';
import { useSpots } from '../useRecords';

export type PickerFilter = Exclude<keyof CatchFilters, 'hasPhoto'>;

export interface FilterOption {
  label: string;
  value: CatchFilters[PickerFilter];
  catchCount?: number;
}

/** Returns a function that lists the values of filter that occur in catches. */
export function useFilterOptions(
  catches: readonly Catch[],
): (filter: PickerFilter) => FilterOption[] {
  const { t } = useTranslation('log');
  const { formatSpeciesName } = useFormatters();
  const spotsById = useSpots().recordsById;

  return useCallback(
    (filter) => {
      function listGroups(
        getKey: (record: Catch) => string | null,
        getLabel: (record: Catch) => string | undefined,
      ): FilterOption[] {
        return countCatchesBy(catches, getKey).flatMap(({ key, count, example }) => {
          const label = getLabel(example);
          return label ? { label, value: key, catchCount: count } : [];
        });
      }
      function formatPeriod(period: Period): string {
        if (period.kind === 'lastDays')
          return t('filters.period.lastDays', { count: period.dayCount });
        if (period.kind === 'year') return t('filters.period.year', { year: period.year });
        return moment.utc([period.year, period.monthIndex]).format('MMMM YYYY');
      }

      switch (filter) {
        case 'speciesKey':
          return listGroups(getSpeciesKey, formatSpeciesName);
        case 'lureKey':
          return listGroups(getLureKey, ({ lure }) => lure?.name);
        case 'spotId':
          return listGroups(
            ({ spotId }) => spotId,
            ({ spotId }) => spotsById.get(spotId ?? '')?.name,
          );
        case 'period':
          return listPeriods(catches).map((period) => ({
            label: formatPeriod(period),
            value: period,
          }));
      }
    },
    [catches, t, formatSpeciesName, spotsById],
  );
}
