import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { transformPath } from '../../domain/illustrations/geometry';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { Icon } from '../ui/Icon';

const CANVAS_WIDTH = 360;
const CANVAS_HEIGHT = 240;
const PIN_HEAD = { x: 196, y: 76 };
const ICON_SIZE = 32;

/** Drawn around the origin, which is the lake's deepest point. */
const SHORELINE =
  'M-178 4 C-190 -34 -150 -66 -112 -62 C-84 -59 -78 -98 -36 -104 C4 -110 22 -82 54 -84 C100 -88 150 -66 152 -26 ' +
  'C153 2 122 12 120 36 C117 70 70 92 26 84 C-6 78 -22 56 -56 62 C-112 72 -164 48 -178 4Z';
const DEPTH_CONTOURS = [1, 0.8, 0.6, 0.42, 0.25].map((scale, index) =>
  transformPath(SHORELINE, { x: PIN_HEAD.x, y: 136, scale, rotation: index * -4 }),
);
const PIN = 'M196 134 C186 114 166 100 166 76 A30 30 0 0 1 226 76 C226 100 206 114 196 134Z';

const FISH = [
  { speciesId: 'walleye', x: 34, y: 96, width: 124 },
  { speciesId: 'bluegill', x: 240, y: 82, width: 88 },
  { speciesId: 'northern-pike', x: 160, y: 142, width: 140 },
];

interface LakeIllustrationProps {
  width: number;
  /** Hides the fish and puts a padlock on the pin. */
  isSecret?: boolean;
}

/** A depth chart of a lake, with a pin at its deepest point. The aspect ratio is 3:2. */
export function LakeIllustration({ width, isSecret }: LakeIllustrationProps): ReactElement {
  const scale = width / CANVAS_WIDTH;
  const iconOffset = {
    left: (PIN_HEAD.x - ICON_SIZE / 2) * scale,
    top: (PIN_HEAD.y - ICON_SIZE / 2) * scale,
  };
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={CANVAS_HEIGHT * scale}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        {DEPTH_CONTOURS.map((contour, index) => (
          <Path
            key={contour}
            d={contour}
            fill={colors.data}
            fillOpacity={0.1}
            stroke={colors.data}
            strokeOpacity={index === 0 ? 0.8 : 0.35}
            strokeWidth={index === 0 ? 2 : 1}
          />
        ))}
        <Ellipse
          cx={PIN_HEAD.x}
          cy={136}
          rx={14}
          ry={5}
          fill={colors.background}
          fillOpacity={0.5}
        />
        <Path d={PIN} fill={colors.primary} />
      </Svg>
      {!isSecret &&
        FISH.map((fish) => (
          <View
            key={fish.speciesId}
            style={{ position: 'absolute', left: fish.x * scale, top: fish.y * scale }}
          >
            <SpeciesIllustration speciesId={fish.speciesId} width={fish.width * scale} />
          </View>
        ))}
      <View style={{ position: 'absolute', ...iconOffset }}>
        <Icon name={isSecret ? 'lock' : 'hook'} size={ICON_SIZE * scale} color="onPrimary" />
      </View>
    </View>
  );
}
