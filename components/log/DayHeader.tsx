import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { CatchDay } from '../../domain/log/catchDays';
import { useFormatters } from '../../hooks/useFormatters';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function DayHeader({ day }: { day: CatchDay }): ReactElement {
  const { t } = useTranslation('log');
  const { formatDay } = useFormatters();
  return (
    <Row style={styles.header}>
      <Text isFlexible role="heading" variant="label">
        {formatDay(day.dayNumber)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('catchCount', { count: day.catches.length })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
