import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function TaskProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Column gap="md">
      <Row gap="lg">
        <Text isFlexible variant="bodyStrong">
          {label}
        </Text>
        <Text variant="figure" color="primary">
          {t('percent', { percent: Math.round(Math.min(fraction, 1) * 100) })}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="caption" color="textMuted">
        {t('keepOpen')}
      </Text>
    </Column>
  );
}
