import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { colors, type ColorName } from '../../constants/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
