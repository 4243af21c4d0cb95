import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { clampValue } from '../../domain/arithmetic';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omitted when text beside the bar states the same figure. */
  label?: string;
  color?: string;
}

export function ProgressBar({
  fraction,
  label,
  color = colors.primary,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(clampValue(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.full },
});
