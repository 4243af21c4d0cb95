import {
  formatPoint,
  repeatPath,
  sampleNoise,
  traceEllipse,
  transformPath,
  type Transform,
} from '../../geometry';
import { drawStroke } from '../../svg';
import type { LureDrawing } from '../canvas';
import { drawCuppedMouth, drawEyes, drawGlossyPart, drawShadedPart } from '../parts/bodies';
import { drawChenille, drawHackle, drawHair, drawMarabou, drawStrands } from '../parts/dressings';
import { drawBeads, drawHooks, drawWire } from '../parts/hardware';
import { drawMarkings } from '../parts/markings';
import { FILLS, LIGHT_BRASS, LIGHT_STEEL } from '../parts/materials';
import { traceRibs, traceSpineOutline, type Spine } from '../parts/spine';

const QUILL_COLOR = '#D9D2C2';
const QUILL_BARB_COLOR = '#6F6556';
const GINGER_HACKLE_COLOR = '#D6A468';

const DRY_FLY_BODY: Spine = [
  [84, 112, 8],
  [130, 112, 10],
  [186, 112, 4],
];
const WET_FLY_BODY: Spine = [
  [72, 108, 7],
  [126, 108, 12],
  [194, 108, 5],
];
const NYMPH_ABDOMEN: Spine = [
  [126, 82, 16],
  [168, 83, 12],
  [210, 88, 6],
];
const NYMPH_THORAX: Spine = [
  [92, 84, 18],
  [106, 84, 21],
  [122, 84, 18],
];
const STREAMER_BODY: Spine = [
  [58, 92, 11],
  [104, 92, 13],
  [154, 92, 10],
];

/** Draws a point-down hook whose eye is at x, y. */
function drawFlyHook(x: number, y: number, shankLength: number, gap: number): string {
  return (
    drawWire(traceEllipse(x, y, 7, 5.5), 3.4) + drawHooks({ x: x + 7, y, shankLength, gap: -gap })
  );
}

function drawTailFibers(root: Transform, color: string): string {
  const fibers = repeatPath(
    7,
    (fraction, index) =>
      `M0 0 Q${formatPoint(50, fraction * 8 - 4)} ${formatPoint(100 - 14 * sampleNoise(index, 1), fraction * 28 - 14)}`,
  );
  return drawStroke(transformPath(fibers, root), color, 1.3);
}

export const FLY_DRAWINGS = {
  'dry-fly': (pattern) => [
    drawFlyHook(48, 112, 128, 48),
    drawTailFibers({ x: 186, y: 110, rotation: -4 }, GINGER_HACKLE_COLOR),
    drawShadedPart('M90 106 C76 70 88 26 112 14 C130 36 126 80 104 106Z', QUILL_BARB_COLOR),
    drawShadedPart('M92 106 C88 66 110 24 140 18 C152 46 134 86 106 106Z', QUILL_COLOR),
    drawStroke(
      'M96 100 Q102 56 128 26 M98 100 Q112 58 139 24 M100 100 Q120 68 141 40 M102 102 Q124 78 138 58',
      QUILL_BARB_COLOR,
      0.9,
    ),
    drawShadedPart(traceSpineOutline(DRY_FLY_BODY), pattern.palette.side),
    drawStroke(traceRibs(DRY_FLY_BODY, 10), pattern.palette.belly, 1.6),
    drawHackle({ x: 84, y: 112, width: 24, fiberLength: 58, angleRange: [58, 124] }, [
      pattern.palette.side,
      GINGER_HACKLE_COLOR,
      pattern.palette.belly,
    ]),
    drawShadedPart(traceEllipse(66, 112, 12, 7), pattern.palette.back),
  ],

  'wet-fly': (pattern) => [
    drawFlyHook(36, 108, 156, 54),
    drawTailFibers({ x: 196, y: 106, rotation: -14, scale: 0.74 }, pattern.palette.accent),
    drawShadedPart(traceSpineOutline(WET_FLY_BODY), pattern.palette.side),
    drawStroke(traceRibs(WET_FLY_BODY, 7, 0.2, 1), LIGHT_BRASS, 3),
    drawShadedPart('M64 102 C90 58 160 32 232 40 C212 76 136 96 64 102Z', QUILL_COLOR),
    drawStroke(
      repeatPath(
        6,
        (fraction) =>
          `M68 100 Q${formatPoint(112 + fraction * 30, 60 + fraction * 30)} ${formatPoint(206 - fraction * 12 + 20 * Math.sin(fraction * Math.PI), 41 + fraction * 28)}`,
      ),
      QUILL_BARB_COLOR,
      0.9,
    ),
    drawHackle({ x: 64, y: 108, width: 8, fiberLength: 70, angleRange: [24, 58] }, [
      GINGER_HACKLE_COLOR,
    ]),
    drawShadedPart(traceEllipse(57, 107, 14, 9), pattern.palette.marking),
  ],

  nymph: (pattern) => [
    drawFlyHook(36, 86, 160, 58),
    drawTailFibers({ x: 210, y: 87, rotation: 2, scale: 0.7, scaleY: 1 }, pattern.palette.belly),
    drawHackle({ x: 84, y: 86, width: 30, fiberLength: 50, angleRange: [32, 72] }, [
      pattern.palette.belly,
    ]),
    drawShadedPart(traceSpineOutline(NYMPH_ABDOMEN), pattern.palette.side),
    drawStroke(traceRibs(NYMPH_ABDOMEN, 7, 0.2, 0.95), LIGHT_BRASS, 2.4),
    drawChenille(NYMPH_THORAX, pattern),
    drawShadedPart('M76 72 C88 54 124 54 140 70 C120 76 96 76 76 72Z', pattern.palette.marking),
    drawBeads(FILLS.brass, [62, 86, 19]),
  ],

  streamer: (pattern) => [
    drawFlyHook(16, 92, 130, 48),
    drawMarabou({ x: 156, y: 92, length: 136, spread: 32 }, pattern),
    drawStroke('M164 90 Q220 78 274 84 M164 93 Q216 102 266 98', LIGHT_STEEL, 1, {
      'stroke-dasharray': '3 3',
    }),
    drawChenille(STREAMER_BODY, pattern),
    drawHackle({ x: 52, y: 92, width: 98, fiberLength: 42, angleRange: [48, 68] }, [
      pattern.palette.belly,
      pattern.palette.accent,
    ]),
    drawShadedPart('M22 89 Q34 78 52 76 L52 108 Q34 106 22 95Z', FILLS.brass),
  ],

  'popping-bug': (pattern) => [
    drawHooks({ x: 60, y: 108, shankLength: 116, gap: -48 }),
    drawHair({ x: 150, y: 98, rotation: -8, length: 146, spread: 20 }, pattern),
    drawHackle({ x: 138, y: 98, width: 24, fiberLength: 48, angleRange: [44, 84] }, [
      pattern.palette.back,
      pattern.palette.belly,
    ]),
    drawGlossyPart(
      'body',
      'M52 60 C88 58 124 70 144 86 Q150 98 144 110 C120 120 86 124 56 122Z',
      FILLS.paint,
      drawMarkings({ x: 50, y: 58, width: 98, height: 66 }, pattern),
    ),
    drawStrands(
      'M112 94 Q108 48 84 22 M112 94 Q128 50 160 26 M112 98 Q108 146 82 176 M112 98 Q118 150 136 180',
      pattern.palette.belly,
      2.6,
      pattern,
    ),
    drawCuppedMouth({ x: 54, y: 91, rotation: -4, scale: 1.1 }),
    drawWire(`M54 108 L38 108${traceEllipse(31, 108, 7, 5.5)}`, 3.4),
    drawEyes([86, 84, 10]),
  ],
} satisfies Record<string, LureDrawing>;
