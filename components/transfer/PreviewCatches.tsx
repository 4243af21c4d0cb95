import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catch } from '../../domain/catches';
import { hasTimeOfDay } from '../../domain/transfer/unknownTime';
import { useFormatters } from '../../hooks/useFormatters';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { ListRow } from '../ui/ListRow';
import { ShortList } from './ShortList';

const NO_BREAK_SPACE = '\u00a0';

export function PreviewCatches({ catches }: { catches: readonly Catch[] }): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatDate, formatTime, formatQuantity, formatSpeciesName } = useFormatters();

  function describeCatch(record: Catch): string {
    const { caughtAt, utcOffsetMinutes, lengthCm, weightKg, lure } = record;
    const lines = [
      [
        formatDate(caughtAt, utcOffsetMinutes),
        hasTimeOfDay(record) && formatTime(caughtAt, utcOffsetMinutes).replace(' ', NO_BREAK_SPACE),
      ],
      [
        lengthCm && formatQuantity('length', lengthCm),
        weightKg && formatQuantity('weight', weightKg),
        lure?.name,
      ],
    ];
    return lines
      .map((parts) => parts.filter(Boolean).join(' · '))
      .join('\n')
      .trim();
  }

  return (
    <ShortList
      title={t('preview.samples')}
      items={catches}
      renderItem={(record) => (
        <ListRow
          leading={<SpeciesIllustration speciesId={record.speciesId} width={72} />}
          title={formatSpeciesName(record)}
          subtitle={describeCatch(record)}
        />
      )}
    />
  );
}
