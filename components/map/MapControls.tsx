import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Floats controls along the top and bottom of a map. Touches between them reach the map. */
export function MapControls({ top, bottom }: { top: ReactNode; bottom?: ReactNode }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.group}>{top}</View>
      <View style={[styles.group, styles.bottom]}>{bottom}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    pointerEvents: 'box-none',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  group: { pointerEvents: 'box-none', gap: spacing.sm },
  // The bottom left corner holds Apple's or Google's logo, which must stay visible.
  bottom: { alignItems: 'flex-end', gap: spacing.md },
});
