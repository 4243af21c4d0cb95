import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients, radii, spacing } from '../../constants/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gradient?: 'data' | 'water' | 'trophy';
  /** Removes the padding and gap, for pictures and ListRows that reach the card's edges. */
  isFlush?: boolean;
  onPress?(): void;
  /** The accessible label of a pressable card. Defaults to its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  gradient,
  isFlush,
  onPress,
  label,
  style,
  testID,
}: CardProps): ReactElement {
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  const content = (
    <>
      {gradient && (
        <LinearGradient
          colors={gradients[gradient]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} testID={testID} style={cardStyle} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={cardStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
