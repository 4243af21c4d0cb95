import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { findNextMilestone, type Achievement } from '../../domain/achievements/achievements';
import { useBadgeText } from '../../hooks/log/useBadgeText';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function NextMilestone({
  achievements,
}: {
  achievements: readonly Achievement[];
}): ReactElement | null {
  const { t } = useTranslation('log');
  const getBadgeText = useBadgeText();
  const milestone = findNextMilestone(achievements);
  if (!milestone?.progress) return null;

  const { count, target } = milestone.progress;
  return (
    <Column accessible gap="sm">
      <Row>
        <Text isFlexible variant="label">
          {t('badges.next', { name: getBadgeText(milestone.badge).name })}
        </Text>
        <Text variant="label" color="trophy">
          {t('fraction', { count, total: target })}
        </Text>
      </Row>
      <ProgressBar fraction={count / target} color={colors.trophy} />
    </Column>
  );
}
