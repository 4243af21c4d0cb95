import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'surface' | 'primary' | 'plain';
  size?: number;
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = MIN_TOUCH_SIZE,
  hasDot,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], { width: size, height: size }]}
      onPress={onPress}
    >
      <Icon name={icon} size={size / 2} color={variant === 'primary' ? 'onPrimary' : 'text'} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  surface: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: { backgroundColor: colors.transparent },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 13,
    height: 13,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
});
