import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: background }]}>
      <Icon name={icon} size={size * 0.54} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
