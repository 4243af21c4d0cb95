import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { LureTypeId } from '../../domain/lures';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ColoredLure } from './ColoredLure';

interface LureTileProps {
  lureTypeId: LureTypeId;
  color?: string;
  label: string;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** An illustrated option of a lure type or colour picker. */
export function LureTile({
  lureTypeId,
  color,
  label,
  isSelected,
  onPress,
  style,
}: LureTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      onPress={onPress}
    >
      <ColoredLure lureTypeId={lureTypeId} color={color} width={96} />
      <Text isCentered variant="small" color={isSelected ? 'primary' : 'text'} numberOfLines={3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 114,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceSelected },
});
