import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { getScoreColor } from './ratingColors';

export function ScoreRing({ score, isLarge }: { score: number; isLarge?: boolean }): ReactElement {
  const size = isLarge ? 80 : 48;
  const strokeWidth = size / 12;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <Circle
            {...circle}
            stroke={colors[getScoreColor(score)]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
          />
        </Svg>
      </View>
      <Text variant={isLarge ? 'title' : 'bodyStrong'} allowFontScaling={false}>
        {score}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
