import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { getBarColor, getMaxCount, type ChartProps } from './bars';

const PLOT_HEIGHT = 96;
const AXIS_LABEL_COUNT = 4;

/** bars.length must be a multiple of AXIS_LABEL_COUNT. */
export function ColumnChart({ bars }: ChartProps): ReactElement {
  const { t } = useTranslation('log');
  const maxCount = getMaxCount(bars);
  const peaks = bars.filter(({ count }) => count === maxCount);
  const axisBars = bars.filter((_, index) => index % (bars.length / AXIS_LABEL_COUNT) === 0);
  const description = bars
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => `${label}: ${t('catchCount', { count })}`)
    .join(', ');

  return (
    <Column gap="md">
      <Text variant="caption">
        {t(peaks.length > 1 ? 'patterns.tiedPeak' : 'patterns.peak', {
          name: peaks[0]?.label,
          catches: t('catchCount', { count: maxCount }),
        })}
      </Text>
      <Column accessible role="img" aria-label={description} gap="xs">
        <Row gap="xs" align="flex-end">
          {bars.map(({ label, count }) => (
            <View
              key={label}
              style={[
                styles.column,
                count > 0 && {
                  height: (PLOT_HEIGHT * count) / maxCount,
                  backgroundColor: getBarColor(count, maxCount),
                },
              ]}
            />
          ))}
        </Row>
        <Row gap="xs">
          {axisBars.map(({ label }) => (
            <Text
              key={label}
              isFlexible
              variant="small"
              color="textMuted"
              maxFontSizeMultiplier={1}
              numberOfLines={1}
              style={styles.tick}
            >
              {label}
            </Text>
          ))}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  tick: { paddingLeft: 2, borderLeftWidth: 1, borderLeftColor: colors.borderStrong },
  column: { flex: 1, minHeight: 3, borderRadius: 3, backgroundColor: colors.borderStrong },
});
