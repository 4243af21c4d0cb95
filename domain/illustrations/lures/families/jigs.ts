import {
  formatPoint,
  repeatPath,
  traceEllipse,
  transformPath,
  type Transform,
} from '../../geometry';
import { drawPath, drawStroke } from '../../svg';
import { rotateLayers, type LureDrawing } from '../canvas';
import {
  drawEyes,
  drawGlossyPart,
  drawGrooves,
  drawShadedPart,
  drawSoftPart,
} from '../parts/bodies';
import { drawChenille, drawHair, drawMarabou, drawSkirts } from '../parts/dressings';
import { drawHooks, drawRings, drawWire } from '../parts/hardware';
import { drawFlake } from '../parts/markings';
import { BLOOD_RED, getHeadColor, SHADOW, WHITE } from '../parts/materials';
import { traceRibs, traceSpineOutline, type Spine } from '../parts/spine';
import { drawClaws, drawPaddleTail } from '../parts/trailers';

const NED_BODY: Spine = [
  [100, 104, 16],
  [150, 104, 17],
  [204, 102, 16],
  [240, 98, 13],
];
const CHENILLE_BODY: Spine = [
  [80, 112, 13],
  [110, 112, 15],
  [138, 112, 12],
];

/** Draws the bundle of stiff fibres that shields a hook point. */
function drawWeedGuard(root: Transform): string {
  const fibers = repeatPath(
    6,
    (fraction) => `M${formatPoint(0, fraction * 4 - 2)}L${formatPoint(90, fraction * 14 - 7)}`,
  );
  return drawWire(transformPath(fibers, root), 1.5);
}

export const JIG_DRAWINGS = {
  'flipping-jig': (pattern) => [
    drawRings([27, 106]),
    drawWeedGuard({ x: 60, y: 106, rotation: -32, scale: 1.4, scaleY: 1 }),
    drawClaws({ x: 186, y: 124, scale: 0.94, scaleY: 0.8 }, pattern),
    drawHooks({ x: 70, y: 118, shankLength: 112, gap: 64 }),
    drawSkirts(pattern, { x: 80, y: 120, rotation: 4, length: 150, spread: 42 }),
    drawGlossyPart(
      'head',
      'M26 114 C36 100 60 94 78 102 C88 110 88 132 78 140 C56 146 32 134 26 114Z',
      getHeadColor(pattern),
    ),
    drawEyes([54, 117, 6.5]),
  ],

  'football-jig': (pattern) => [
    drawWire('M50 108 L26 98'),
    drawRings([21, 96]),
    drawWeedGuard({ x: 72, y: 100, rotation: -32, scale: 1.35, scaleY: 1 }),
    drawHooks({ x: 70, y: 114, shankLength: 122, gap: 64 }),
    drawSkirts(pattern, { x: 80, y: 116, rotation: 4, length: 204, spread: 46 }),
    drawGlossyPart(
      'head',
      'M58 68 C72 66 88 92 89 114 C90 136 78 162 66 164 C52 166 36 140 35 118 C34 96 46 70 58 68Z',
      getHeadColor(pattern),
      drawFlake({ x: 30, y: 70, width: 64, height: 92 }, pattern.palette),
      drawPath('M53 84 Q40 110 52 138 Q47 110 53 84Z', WHITE, { 'fill-opacity': 0.55 }),
    ),
  ],

  'swim-jig': (pattern) => [
    drawRings([16, 106]),
    drawWeedGuard({ x: 54, y: 102, rotation: -31, scale: 1.2, scaleY: 0.8 }),
    drawHooks({ x: 64, y: 112, shankLength: 98, gap: 54 }),
    drawPaddleTail({ x: 96, y: 114, scale: 0.97 }, pattern),
    drawSkirts(pattern, { x: 70, y: 113, rotation: 2, length: 122, spread: 34 }),
    drawGlossyPart(
      'head',
      'M19 109 C34 98 56 93 72 98 Q79 113 72 128 C52 132 30 122 19 109Z',
      getHeadColor(pattern),
    ),
    drawEyes([51, 110, 7.5]),
  ],

  'jig-head': (pattern) => [
    drawWire(`M74 92 L74 76${traceEllipse(74, 67, 9)}`, 4.6),
    drawHooks({ x: 100, y: 124, shankLength: 124, gap: 68 }),
    drawShadedPart(
      'M100 114 L138 116 L136 103 L156 117 L162 119 L162 129 L100 134Z',
      getHeadColor(pattern),
    ),
    drawShadedPart(traceEllipse(74, 124, 37), getHeadColor(pattern)),
    drawEyes([66, 120, 13]),
  ],

  'ned-rig': (pattern) =>
    rotateLayers(-42, [
      drawWire('M76 88 L72 74', 3),
      drawRings([71, 69]),
      drawHooks({ x: 90, y: 104, shankLength: 64, gap: 46 }),
      drawSoftPart(
        'body',
        traceSpineOutline(NED_BODY),
        pattern,
        drawGrooves(traceRibs(NED_BODY, 14, 0, 0.6), pattern),
      ),
      drawShadedPart('M92 81 C56 80 56 128 92 127Z', pattern.palette.accent),
    ]),

  'bucktail-jig': (pattern) => [
    drawWire('M52 92 L52 80', 3),
    drawRings([52, 75]),
    drawHooks({ x: 80, y: 112, shankLength: 112, gap: 58 }),
    drawHair({ x: 92, y: 113, length: 202, spread: 38 }, pattern),
    drawShadedPart('M76 101 L100 102 L100 124 L76 125Z', BLOOD_RED),
    drawStroke('M86 102 L86 124 M91 102 L91 124 M96 102 L96 124', SHADOW, 0.8, {
      'stroke-opacity': 0.4,
    }),
    drawShadedPart(
      'M16 116 C22 96 48 86 68 90 C86 96 86 130 68 136 C48 140 24 132 16 116Z',
      getHeadColor(pattern),
    ),
    drawEyes([46, 110, 9]),
  ],

  'marabou-jig': (pattern) => [
    drawWire('M50 92 L50 80', 3),
    drawRings([50, 75]),
    drawHooks({ x: 70, y: 112, shankLength: 86, gap: 52 }),
    drawMarabou({ x: 138, y: 112, length: 150, spread: 40 }, pattern),
    drawChenille(CHENILLE_BODY, pattern),
    drawShadedPart(traceEllipse(50, 112, 25), getHeadColor(pattern)),
    drawEyes([45, 109, 9]),
  ],
} satisfies Record<string, LureDrawing>;
