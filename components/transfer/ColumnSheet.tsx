import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportColumn } from '../../domain/transfer/import/detectLayout';
import {
  FIELD_QUANTITIES,
  IMPORT_FIELDS,
  type ImportField,
} from '../../domain/transfer/import/fields';
import { FILE_UNITS, type FileUnit } from '../../domain/transfer/import/measurementUnits';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ColumnSheetProps extends SheetProps {
  column: ImportColumn;
  onSelectField(field: ImportField | null): void;
  onSelectUnit(unit: FileUnit | undefined): void;
}

const OPTIONS = [null, ...IMPORT_FIELDS].map((field) => ({ key: String(field), field }));

export function ColumnSheet({
  column,
  onSelectField,
  onSelectUnit,
  ...sheetProps
}: ColumnSheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  const quantity = column.field && FIELD_QUANTITIES[column.field];
  const units: FileUnit[] = quantity ? FILE_UNITS[quantity] : [];
  return (
    <ListSheet
      {...sheetProps}
      data={OPTIONS}
      renderItem={({ item: { field } }) => (
        <ListRow
          title={field ? t(`fields.${field}`) : t('columns.ignore')}
          subtitle={field === 'notes' ? t('columns.notesHint') : undefined}
          isSelected={field === column.field}
          onPress={() => onSelectField(field)}
        />
      )}
    >
      <Text color="textMuted" numberOfLines={3}>
        {t('columns.question', { sample: column.sample })}
      </Text>
      {column.unit && (
        <Field label={t('columns.unit')}>
          <SegmentedControl
            label={t('columns.unit')}
            segments={units.map(({ symbol }) => ({ value: symbol, label: symbol }))}
            value={column.unit.symbol}
            onChange={(symbol) => onSelectUnit(units.find((unit) => unit.symbol === symbol))}
          />
        </Field>
      )}
    </ListSheet>
  );
}
