import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catch } from '../../domain/catches';
import type { CatchFilters } from '../../domain/log/catchFilters';
import { useFilterOptions } from '../../hooks/log/useFilterOptions';
import { Chip, ChipRow } from '../ui/Chip';
import { FilterPicker } from './FilterPicker';

interface FilterChipsProps {
  catches: readonly Catch[];
  filterNames: readonly (keyof CatchFilters)[];
  filters: CatchFilters;
  onChange(filters: CatchFilters): void;
}

export function FilterChips({
  catches,
  filterNames,
  filters,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation('log');
  const listOptions = useFilterOptions(catches);
  return (
    <ChipRow>
      {filterNames.map((name) =>
        name === 'hasPhoto' ? (
          <Chip
            key={name}
            icon="image-outline"
            label={t('filters.hasPhoto')}
            isSelected={filters.hasPhoto}
            onPress={() => onChange({ ...filters, hasPhoto: !filters.hasPhoto })}
          />
        ) : (
          <FilterPicker
            key={name}
            filter={name}
            value={filters[name]}
            listOptions={listOptions}
            onChange={(value) => onChange({ ...filters, [name]: value })}
          />
        ),
      )}
    </ChipRow>
  );
}
