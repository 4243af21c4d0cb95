import { traceEllipse } from '../../geometry';
import { drawPath, drawStroke } from '../../svg';
import { rotateLayers, type LureDrawing } from '../canvas';
import {
  drawEyes,
  drawFace,
  drawFlatPart,
  drawGlossyPart,
  drawPaintedBody,
  drawSoftPart,
} from '../parts/bodies';
import { drawTentacles } from '../parts/dressings';
import {
  drawBeads,
  drawBlades,
  drawFishingLine,
  drawHooks,
  drawRings,
  drawTrebles,
  drawWire,
} from '../parts/hardware';
import { FILLS, getHeadColor, SHADOW } from '../parts/materials';
import { drawHoles, drawMetalBody } from '../parts/metalwork';
import { traceRibs, traceSpineOutline, type Spine } from '../parts/spine';

const NIGHTCRAWLER: Spine = [
  [150, 110, 6],
  [180, 104, 8],
  [214, 114, 8],
  [248, 106, 7.5],
  [274, 118, 6],
  [284, 146, 3],
];
const NIGHTCRAWLER_COLOR = '#A85F52';

export const TROLLING_DRAWINGS = {
  'trolling-plug': (pattern) => [
    drawFlatPart('M76 88 L54 92 L22 96 C6 102 8 126 26 126 L58 108 L80 100Z', FILLS.steel),
    drawRings([42, 93]),
    drawTrebles(
      { x: 140, y: 104, rotation: -20, scale: 1.1 },
      { x: 258, y: 88, rotation: -22, scale: 1.05 },
    ),
    drawPaintedBody(
      'M60 90 C70 70 104 58 144 58 C188 58 228 72 258 82 C262 85 261 91 256 91 C222 94 186 105 138 105 C104 105 68 102 60 90Z',
      pattern,
      drawFace([85, 82, 7], pattern),
    ),
  ],

  'banana-plug': (pattern) => [
    drawRings([44, 92]),
    drawTrebles(
      { x: 150, y: 93, rotation: -4, scale: 1.2 },
      { x: 256, y: 108, rotation: -18, scale: 1.15 },
    ),
    drawPaintedBody(
      'M16 136 C40 100 84 46 152 44 C200 43 240 72 258 100 C262 108 254 114 246 110 C216 98 186 93 152 94 C104 96 70 122 36 146 C24 152 12 146 16 136Z',
      pattern,
      drawPath('M18 138 C36 112 56 90 78 78 C74 102 52 130 28 144Z', SHADOW, {
        'fill-opacity': 0.22,
      }),
    ),
    drawEyes([96, 82, 9.5]),
  ],

  'trolling-spoon': (pattern) =>
    rotateLayers(10, [
      drawMetalBody(
        'M24 100 C24 90 50 88 90 82 C120 77 150 74 176 76 C204 79 226 90 226 100 C226 110 204 121 176 124 C150 126 120 123 90 118 C50 112 24 110 24 100Z',
        pattern,
        drawPath('M56 106 L170 80 L186 86 L66 111Z', FILLS.steel),
      ),
      drawEyes([194, 102, 7]),
      drawHoles([33, 100], [218, 100]),
      drawWire(traceEllipse(24, 100, 9) + traceEllipse(226, 100, 8)),
      drawHooks({ x: 234, y: 100, shankLength: 38, gap: -30 }),
    ]),

  'trolling-skirt': (pattern) => [
    drawFishingLine('M4 98 L30 98'),
    drawHooks({ x: 180, y: 110, rotation: 8, shankLength: 82, gap: -42 }),
    drawTentacles({ x: 124, y: 98, length: 168, spread: 40 }, 26, pattern),
    drawSoftPart(
      'collar',
      'M82 76 C100 70 120 69 140 71 L128 80 L144 87 L130 95 L144 103 L128 113 L140 125 C120 127 100 126 82 120Z',
      pattern,
    ),
    drawGlossyPart(
      'head',
      'M20 80 L84 74 L84 122 L30 116Z',
      FILLS.clear,
      drawPath('M32 86 L84 81 L84 115 L38 111Z', FILLS.steel),
      drawPath('M76 74 L84 74 L84 122 L76 122Z', getHeadColor(pattern)),
    ),
    drawEyes([57, 98, 11]),
  ],

  'worm-harness': (pattern) => [
    drawFishingLine('M16 110 L150 110 Q186 126 214 116'),
    drawRings([12, 110]),
    drawHooks(
      { x: 138, y: 110, shankLength: 32, gap: -28 },
      { x: 204, y: 116, shankLength: 30, gap: -28 },
    ),
    drawGlossyPart(
      'worm',
      traceSpineOutline(NIGHTCRAWLER),
      NIGHTCRAWLER_COLOR,
      drawStroke(traceRibs(NIGHTCRAWLER, 34), SHADOW, 0.8, { 'stroke-opacity': 0.3 }),
    ),
    drawBeads(
      pattern.palette.side,
      [58, 110, 7.5],
      [73, 110, 7.5],
      [103, 110, 7.5],
      [118, 110, 7.5],
    ),
    drawBeads(pattern.palette.accent, [88, 110, 7.5], [133, 110, 7.5]),
    drawWire('M36 110 C32 92 52 92 48 110', 2),
    drawBlades('colorado', FILLS.paint, { x: 42, y: 98, rotation: -36, scale: 0.78 }),
  ],
} satisfies Record<string, LureDrawing>;
