import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a picker. */
  hasPicker?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, hasPicker }: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'text';
  const isToggle = isSelected !== undefined && !hasPicker;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isToggle ? isSelected : undefined}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? 'primary' : 'textMuted'} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {hasPicker && <Icon name="chevron-down" size={18} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges, through its parent's 16 pt padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView {...SCROLL_ROW_PROPS}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceSelected },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export const SCROLL_ROW_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  style: styles.row,
  contentContainerStyle: styles.rowContent,
} as const;
