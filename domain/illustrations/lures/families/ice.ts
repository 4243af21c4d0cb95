import { traceEllipse } from '../../geometry';
import { drawPath, drawStroke } from '../../svg';
import type { LureDrawing } from '../canvas';
import { drawEyes, drawFace, drawPaintedBody, drawShadedPart } from '../parts/bodies';
import { drawFishingLine, drawHooks, drawRings, drawTrebles, drawWire } from '../parts/hardware';
import { LIGHT_STEEL, SHADOW } from '../parts/materials';
import { drawMetalBody } from '../parts/metalwork';
import { traceRibs, traceSpineOutline, type Spine } from '../parts/spine';

const WAXWORM: Spine = [
  [212, 116, 7],
  [226, 134, 11],
  [232, 156, 10],
  [226, 174, 5],
];
const WAXWORM_COLOR = '#EEDDB0';

export const ICE_DRAWINGS = {
  'ice-jig': (pattern) => [
    drawFishingLine('M102 14 L102 66'),
    drawWire(traceEllipse(102, 73, 7), 3.6),
    drawHooks({ x: 150, y: 120, rotation: 4, shankLength: 56, gap: 48 }),
    drawShadedPart(traceSpineOutline(WAXWORM), WAXWORM_COLOR),
    drawStroke(traceRibs(WAXWORM, 8), SHADOW, 1, { 'stroke-opacity': 0.25 }),
    drawMetalBody(
      'M58 114 C58 92 76 80 96 80 C122 80 142 104 166 116 Q169 121 165 125 C142 132 122 148 94 148 C74 148 58 134 58 114Z',
      pattern,
    ),
    drawEyes([82, 110, 11]),
  ],

  'balance-jig': (pattern) => [
    drawFishingLine('M142 12 L142 64'),
    drawRings([142, 69]),
    drawHooks(
      { x: 64, y: 98, rotation: 180, shankLength: 28, gap: -32 },
      { x: 220, y: 96, shankLength: 46, gap: 32 },
    ),
    drawTrebles({ x: 142, y: 114, scale: 1.25 }),
    drawPaintedBody(
      'M52 98 C56 82 88 74 124 74 C162 74 198 84 226 90 L226 102 C198 108 162 116 122 116 C88 116 56 112 52 98Z',
      pattern,
      drawFace([76, 93, 6.5], pattern),
    ),
    drawPath('M202 88 L254 72 L246 96 L254 122 L202 105Z', pattern.palette.accent, {
      'fill-opacity': 0.8,
      stroke: LIGHT_STEEL,
    }),
  ],
} satisfies Record<string, LureDrawing>;
