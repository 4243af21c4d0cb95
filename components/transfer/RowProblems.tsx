import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { isRowSkipped, type ImportWarning } from '../../domain/transfer/import/warnings';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ShortList } from './ShortList';

export function RowProblems({ warnings }: { warnings: readonly ImportWarning[] }): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <ShortList
      title={t('problems.title')}
      items={warnings}
      renderItem={(warning) => (
        <Column accessible gap="xs" style={styles.row}>
          <Row isWrapping>
            <Text variant="bodyStrong">{t('problems.row', { rowNumber: warning.rowNumber })}</Text>
            {isRowSkipped(warning) ? (
              <Badge tone="danger" label={t('problems.skipped')} />
            ) : (
              <Badge tone="trophy" label={t('problems.kept')} />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {t(`warnings.${warning.code}`, { column: warning.column, value: warning.value })}
          </Text>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
