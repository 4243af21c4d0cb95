import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';

const CORNERS_PATH =
  'M2 38V20Q2 2 20 2H38 M262 2H280Q298 2 298 20V38 M298 162V180Q298 198 280 198H262 M38 198H20Q2 198 2 180V162';

/** Four corner marks around children. */
export function FramingGuide({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 300 200" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 3 / 2, alignItems: 'center', justifyContent: 'center' },
});
