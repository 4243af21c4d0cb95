import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { getCatchDayNumber, type Catch } from '../../domain/catches';
import { openCatch } from '../../hooks/log/navigation';
import { useFormatters } from '../../hooks/useFormatters';
import { CatchRow } from '../catches/CatchRow';
import { Column } from '../ui/Layout';
import { ListSheet } from '../ui/ListSheet';
import type { SheetControlProps } from '../ui/SheetModal';
import { Text } from '../ui/Text';

interface CatchesSheetProps extends SheetControlProps {
  title: string;
  catches: readonly Catch[];
  /** Scrolls with the catches, above them. */
  header?: ReactElement;
}

/** A sheet of dated catches, each of which opens its detail screen. */
export function CatchesSheet({ catches, header, ...sheetProps }: CatchesSheetProps): ReactElement {
  const { formatDay } = useFormatters();

  function renderCatch(record: Catch, previousRecord: Catch | undefined): ReactElement {
    const dayNumber = getCatchDayNumber(record);
    const isFirstOfDay = !previousRecord || getCatchDayNumber(previousRecord) !== dayNumber;
    return (
      <Column gap="sm" style={styles.item}>
        {isFirstOfDay && (
          <Text role="heading" variant="label" style={styles.day}>
            {formatDay(dayNumber)}
          </Text>
        )}
        <CatchRow
          record={record}
          onPress={() => {
            sheetProps.onClose();
            openCatch(record.id);
          }}
        />
      </Column>
    );
  }

  return (
    <ListSheet
      {...sheetProps}
      data={catches}
      renderItem={({ item, index }) => renderCatch(item, catches[index - 1])}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  day: { paddingTop: spacing.sm },
});
