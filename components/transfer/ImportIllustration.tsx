import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { SpeciesIllustration } from '../species/SpeciesIllustration';

const WIDTH = 250;
const HEIGHT = 150;
const CELL_XS = [14, 46, 78];
const CELL_YS = [50, 69, 88, 107, 126];
const FISH = [
  { speciesId: 'rainbow-trout', width: 100, left: 118, top: 0 },
  { speciesId: 'bluegill', width: 84, left: 124, top: 106 },
  { speciesId: 'largemouth-bass', width: 164, left: 86, top: 34 },
];

/** Fish swimming out of a spreadsheet. */
export function ImportIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect
          x={2}
          y={8}
          width={114}
          height={138}
          rx={14}
          fill={colors.surfaceHighest}
          stroke={colors.borderStrong}
        />
        <Path d="M2 38V22Q2 8 16 8H102Q116 8 116 22V38Z" fill={colors.primary} />
        {CELL_XS.map((x) => (
          <Rect
            key={x}
            x={x}
            y={20}
            width={26}
            height={7}
            rx={3.5}
            fill={colors.onPrimary}
            opacity={0.6}
          />
        ))}
        {CELL_YS.flatMap((y, rowIndex) =>
          CELL_XS.map((x, columnIndex) => (
            <Rect
              key={`${x},${y}`}
              x={x}
              y={y}
              width={26 - ((rowIndex + columnIndex) % 3) * 5}
              height={7}
              rx={3.5}
              fill={colors.textMuted}
              opacity={0.5}
            />
          )),
        )}
      </Svg>
      {FISH.map(({ speciesId, width, left, top }) => (
        <View key={speciesId} style={[styles.fish, { left, top }]}>
          <SpeciesIllustration speciesId={speciesId} width={width} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  fish: { position: 'absolute', transform: [{ scaleX: -1 }] },
});
