import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { Achievement } from '../../domain/achievements/achievements';
import { openCatch } from '../../hooks/log/navigation';
import { useBadgeText } from '../../hooks/log/useBadgeText';
import { useFormatters } from '../../hooks/useFormatters';
import { CatchRow } from '../catches/CatchRow';
import { CatchesSheet } from '../log/CatchesSheet';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import type { SheetControlProps } from '../ui/SheetModal';
import { Text } from '../ui/Text';
import { BadgeIllustration } from './BadgeIllustration';

interface BadgeSheetProps extends SheetControlProps {
  achievement: Achievement;
}

/** Explains a badge, with the progress toward it or the catches that earned it. */
export function BadgeSheet({ achievement, ...sheetProps }: BadgeSheetProps): ReactElement {
  const { t } = useTranslation('log');
  const { formatDate } = useFormatters();
  const getBadgeText = useBadgeText();
  const { badge, earningCatches, progress } = achievement;
  const { name, requirement } = getBadgeText(badge);
  const firstCatch = earningCatches.at(-1);

  const summary = (
    <Column gap="md" style={styles.summary}>
      <Column align="center">
        <BadgeIllustration badge={badge} size={144} isLocked={!firstCatch} />
      </Column>
      <Text isCentered>{requirement}</Text>
      {progress && (
        <ProgressBar fraction={progress.count / progress.target} color={colors.trophy} />
      )}
      <Text isCentered variant="label" color="trophy">
        {firstCatch &&
          t('badges.earnedOn', {
            date: formatDate(firstCatch.caughtAt, firstCatch.utcOffsetMinutes),
            count: earningCatches.length,
          })}
        {progress && t('fraction', { count: progress.count, total: progress.target })}
      </Text>
    </Column>
  );

  if (earningCatches.length > 1) {
    return <CatchesSheet {...sheetProps} title={name} header={summary} catches={earningCatches} />;
  }
  return (
    <Sheet {...sheetProps} title={name}>
      {summary}
      {firstCatch && (
        <CatchRow
          record={firstCatch}
          onPress={() => {
            sheetProps.onClose();
            openCatch(firstCatch.id);
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
