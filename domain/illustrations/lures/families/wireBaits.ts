import type { ColorPattern } from '../../../lures';
import { mirrorPath, traceEllipse, transformPath, type Circle, type Point } from '../../geometry';
import { drawPath } from '../../svg';
import { rotateLayers, type LureDrawing } from '../canvas';
import { drawEyes, drawFlatPart, drawPaintedBody, drawShadedPart } from '../parts/bodies';
import { drawHair, drawSkirts } from '../parts/dressings';
import {
  drawBeads,
  drawBlades,
  drawHooks,
  drawRings,
  drawTrebles,
  drawWire,
} from '../parts/hardware';
import {
  BLOOD_RED,
  FILLS,
  getHeadColor,
  LIGHT_BRASS,
  LIGHT_STEEL,
  SHADOW,
} from '../parts/materials';
import { drawPaddleTail, PADDLE_TAIL_OUTLINE } from '../parts/trailers';

const UMBRELLA_RIG_NOSES: readonly Point[] = [
  [150, 24],
  [176, 60],
  [198, 98],
  [176, 136],
  [150, 172],
];

/** Draws the hook, skirt and bullet head that wire baits share, with the nose at x, y. */
function drawSkirtedHead(x: number, y: number, pattern: ColorPattern): string {
  return (
    drawHooks({ x: x + 40, y, shankLength: 92, gap: 42 }) +
    drawSkirts(pattern, { x: x + 44, y, rotation: 4, length: 148, spread: 28 }) +
    drawShadedPart(
      transformPath('M0 -2 C12 -14 32 -17 46 -12 Q52 0 46 13 C30 17 10 12 0 -2Z', { x, y }),
      getHeadColor(pattern),
    ) +
    drawEyes([x + 24, y - 2, 6.5])
  );
}

export const WIRE_BAIT_DRAWINGS = {
  spinnerbait: (pattern) => [
    drawWire(
      `M88 144 L34 104 C14 108 14 88 34 94 L168 28${traceEllipse(172, 27, 4)}M176 28 L190 31`,
    ),
    drawBlades('colorado', FILLS.brass, { x: 102, y: 62, rotation: 20, scale: 0.5 }),
    drawBlades('willow', FILLS.steel, { x: 186, y: 30, rotation: 16, scale: 1.04 }),
    drawFlatPart(
      traceEllipse(114, 54.5, 3.6) + traceEllipse(122, 50.6, 3.6) + traceEllipse(92, 65.5, 3.6),
      LIGHT_BRASS,
    ),
    drawSkirtedHead(84, 144, pattern),
  ],

  buzzbait: (pattern) => [
    drawWire('M92 142 L66 142 L36 92 C14 98 12 76 32 80 L50 54 L196 54 L200 64'),
    drawFlatPart('M78 54 L116 22 L170 22 L170 86 L116 86Z', FILLS.steel),
    drawShadedPart(
      'M146 22 C158 6 184 8 190 18 C180 26 174 40 170 54 C166 38 158 26 146 22Z M146 86 C158 102 184 100 190 90 C180 82 174 68 170 54 C166 70 158 82 146 86Z',
      LIGHT_STEEL,
    ),
    drawPath(
      `${mirrorPath(traceEllipse(122, 39, 4) + traceEllipse(142, 39, 4), 54)}M82 53 L170 53 L170 55 L82 55Z`,
      SHADOW,
      { 'fill-opacity': 0.65 },
    ),
    drawBeads(LIGHT_BRASS, [72, 54, 5], [182, 54, 5]),
    drawSkirtedHead(88, 146, pattern),
  ],

  'bladed-jig': (pattern) => [
    drawFlatPart('M92 106 L58 108 L24 74 L30 50 L56 40 L94 72Z', FILLS.steel),
    drawPath(
      traceEllipse(52, 68, 2.6) + traceEllipse(64, 80, 2.6) + traceEllipse(86, 100, 3),
      SHADOW,
    ),
    drawWire('M64 80 L22 92 C8 94 6 78 18 76 L52 68', 2.2),
    drawRings([92, 107]),
    drawSkirtedHead(95, 113, pattern),
  ],

  'inline-spinner': (pattern) =>
    rotateLayers(12, [
      drawWire('M20 112 L200 112'),
      drawRings([16, 112]),
      drawHair({ x: 212, y: 112, length: 86, spread: 16 }, pattern),
      drawTrebles({ x: 196, y: 112, rotation: -90, scale: 1.35 }),
      drawBeads(LIGHT_BRASS, [72, 112, 5], [98, 112, 8], [189, 112, 6]),
      drawBeads(BLOOD_RED, [83, 112, 6.5]),
      drawPaintedBody(
        'M106 106 C124 102 150 97 170 98 C188 100 188 124 170 126 C150 127 124 122 106 118Z',
        pattern,
      ),
      drawWire('M52 112 C48 94 68 94 64 112', 2),
      drawBlades('french', FILLS.plastic, {
        x: 56,
        y: 100,
        rotation: -30,
        scale: 1.02,
      }),
      drawPath(
        traceEllipse(96, 79, 4) + traceEllipse(110, 71, 5) + traceEllipse(126, 62, 6),
        pattern.palette.accent,
      ),
    ]),

  underspin: (pattern) => [
    drawWire(`M50 66 L46 54 M54 96 L70 128${traceEllipse(72, 132, 4)}M76 134 L94 139`),
    drawRings([45, 49]),
    drawBlades('willow', FILLS.steel, { x: 92, y: 138, rotation: 12, scale: 0.88 }),
    drawBeads(LIGHT_BRASS, [83, 136, 4]),
    drawHooks({ x: 70, y: 80, shankLength: 78, gap: 42 }),
    drawPaddleTail({ x: 56, y: 82, scale: 1.15, scaleY: 1 }, pattern),
    drawShadedPart(
      'M16 86 C26 70 52 60 78 62 Q86 82 78 102 C52 106 26 100 16 86Z',
      getHeadColor(pattern),
    ),
    drawEyes([48, 81, 8]),
  ],

  'umbrella-rig': (pattern) => [
    drawWire(UMBRELLA_RIG_NOSES.map(([x, y]) => `M56 98 L${x} ${y}`).join(''), 2),
    drawRings([13, 98]),
    drawHooks(...UMBRELLA_RIG_NOSES.map(([x, y]) => ({ x, y, shankLength: 36, gap: 18 }))),
    ...UMBRELLA_RIG_NOSES.map(([x, y]) =>
      drawShadedPart(transformPath(PADDLE_TAIL_OUTLINE, { x, y, scale: 0.46 }), FILLS.paint),
    ),
    drawShadedPart(
      'M18 98 C28 84 50 82 66 91 L66 105 C50 114 28 112 18 98Z',
      getHeadColor(pattern),
    ),
    drawEyes([35, 96, 5], ...UMBRELLA_RIG_NOSES.map(([x, y]): Circle => [x + 12, y - 1, 3.4])),
  ],
} satisfies Record<string, LureDrawing>;
