import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { colors, spacing } from '../../constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: ColumnProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
