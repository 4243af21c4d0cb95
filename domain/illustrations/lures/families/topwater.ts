import { mirrorPath, traceEllipse, transformPath, type Circle } from '../../geometry';
import { drawPath, drawStroke } from '../../svg';
import { CENTER_Y, rotateLayers, type LureDrawing } from '../canvas';
import {
  drawCuppedMouth,
  drawEyes,
  drawFace,
  drawFlatPart,
  drawGlossyPart,
  drawPaintedBody,
  drawShadedPart,
} from '../parts/bodies';
import { drawHair, drawSkirts } from '../parts/dressings';
import {
  drawHooks,
  drawLip,
  drawPropellers,
  drawRings,
  drawTrebles,
  drawWire,
} from '../parts/hardware';
import { DARK_STEEL, FILLS, LIGHT_STEEL, SHADOW } from '../parts/materials';

const CRAWLER_WING = 'M92 70 C84 48 94 22 118 10 C130 6 144 14 142 26 C128 38 118 54 116 70Z';
const FROG_SPOTS: readonly Circle[] = [
  [88, 99, 6],
  [104, 78, 6],
  [106, 121, 7],
  [122, 98, 7],
  [138, 77, 6],
  [140, 121, 6],
  [158, 99, 7],
  [52, 100, 3],
];

export const TOPWATER_DRAWINGS = {
  popper: (pattern) => [
    drawHair({ x: 220, y: 98, rotation: 34, length: 92, spread: 15 }, pattern),
    drawTrebles(
      { x: 104, y: 114, rotation: -10, scale: 1.15 },
      { x: 205, y: 88, rotation: -56, scale: 1.1 },
    ),
    drawPaintedBody(
      'M32 52 C62 52 96 50 126 57 C160 64 186 74 204 82 C208 85 207 91 202 93 C172 106 134 115 98 115 C78 115 62 112 46 112Z',
      pattern,
      drawFace([72, 74, 9.5], pattern),
    ),
    drawFlatPart(
      transformPath(traceEllipse(0, 0, 15, 31), { x: 39, y: 82, rotation: -13 }),
      pattern.palette.belly,
    ),
    drawCuppedMouth({ x: 39, y: 82, rotation: -13 }),
    drawWire('M40 83 L24 85'),
    drawRings([18, 86]),
  ],

  'walking-bait': (pattern) =>
    rotateLayers(10, [
      drawRings([14, 88]),
      drawTrebles(
        { x: 84, y: 104, rotation: -14 },
        { x: 168, y: 103, rotation: -14 },
        { x: 255, y: 83, rotation: -42 },
      ),
      drawPaintedBody(
        'M18 83 C18 66 60 60 120 60 C176 60 226 67 250 74 C259 77 259 87 250 90 C226 98 176 105 120 105 C60 105 18 100 18 83Z',
        pattern,
        drawFace([42, 79, 7.5], pattern),
      ),
    ]),

  'prop-bait': (pattern) => [
    drawWire('M22 84 L250 84', 3),
    drawRings([17, 84]),
    drawPropellers({ x: 40, y: 84, scale: 1.25 }, { x: 230, y: 84, scale: 1.25 }),
    drawTrebles(
      { x: 126, y: 114, rotation: -10, scale: 1.1 },
      { x: 250, y: 82, rotation: -32, scale: 1.05 },
    ),
    drawPaintedBody(
      'M52 84 C52 62 86 52 120 52 C160 52 196 66 218 78 Q223 84 218 90 C196 102 160 115 120 115 C86 115 52 106 52 84Z',
      pattern,
      drawFace([77, 78, 9], pattern),
    ),
  ],

  plopper: (pattern) => [
    drawWire('M20 92 L252 92', 3),
    drawRings([15, 92]),
    drawTrebles(
      { x: 104, y: 118, rotation: -10, scale: 1.1 },
      { x: 252, y: 90, rotation: -30, scale: 1.05 },
    ),
    drawGlossyPart(
      'tail',
      'M178 70 C188 70 198 72 204 70 C208 58 202 46 204 36 C222 24 250 42 248 66 C247 78 242 86 240 96 C222 106 198 113 178 114Z',
      FILLS.paint,
      drawPath('M212 42 C230 38 244 56 236 80 C230 66 222 54 212 42Z', SHADOW, {
        'fill-opacity': 0.35,
      }),
    ),
    drawPaintedBody(
      'M22 92 C24 74 62 63 104 63 C130 63 154 65 172 69 L172 115 C154 118 130 120 104 120 C62 120 24 110 22 92Z',
      pattern,
      drawFace([48, 86, 8.5], pattern),
    ),
  ],

  'topwater-crawler': (pattern) => [
    drawRings([36, 100]),
    drawTrebles({ x: 222, y: 100, rotation: -90, scale: 1.15 }),
    drawFlatPart(CRAWLER_WING, FILLS.steel),
    drawFlatPart(transformPath(CRAWLER_WING, { x: 0, y: 2 * CENTER_Y, scaleY: -1 }), FILLS.steel),
    drawStroke(mirrorPath('M102 66 Q104 40 126 18', CENTER_Y), DARK_STEEL, 1.4),
    drawPaintedBody(
      'M42 100 C42 76 74 68 116 68 C166 68 224 80 224 100 C224 120 166 132 116 132 C74 132 42 124 42 100Z',
      pattern,
    ),
    drawShadedPart(mirrorPath('M90 66 L118 66 L116 78 L92 78Z', CENTER_Y), LIGHT_STEEL),
    drawPath(mirrorPath(traceEllipse(98, 72, 2) + traceEllipse(110, 72, 2), CENTER_Y), DARK_STEEL),
    drawEyes([64, 87, 8.5], [64, 113, 8.5]),
  ],

  wakebait: (pattern) => [
    drawLip('square', { x: 46, y: 96, rotation: 98, scale: 0.42, scaleY: 0.32 }),
    drawRings([22, 82]),
    drawWire('M150 74 L176 76 M150 92 L176 90', 3),
    drawTrebles(
      { x: 110, y: 115, rotation: -10, scale: 1.1 },
      { x: 242, y: 82, rotation: -40, scale: 1.1 },
    ),
    drawPaintedBody(
      'M28 82 C28 58 64 47 102 47 C126 47 148 50 164 55 L156 83 L164 109 C148 114 126 117 102 117 C64 117 28 106 28 82Z M172 57 C198 62 224 72 241 77 Q246 82 241 87 C224 92 198 102 172 107 L164 83Z',
      pattern,
      drawFace([55, 75, 10], pattern),
    ),
  ],

  'hollow-body-frog': (pattern) => [
    drawRings([19, 100]),
    drawSkirts(
      pattern,
      { x: 172, y: 84, rotation: -22, length: 124, spread: 15 },
      { x: 172, y: 116, rotation: 20, length: 124, spread: 15 },
    ),
    drawHooks(
      { x: 150, y: 97, shankLength: 16, gap: 42 },
      { x: 150, y: 103, shankLength: 16, gap: -42 },
    ),
    drawGlossyPart(
      'body',
      'M24 100 C28 82 62 62 112 59 C156 57 184 76 184 100 C184 124 156 143 112 141 C62 138 28 118 24 100Z',
      pattern.palette.side,
      drawPath('M24 100 C60 70 170 60 184 100 C170 140 60 130 24 100Z', pattern.palette.back, {
        'fill-opacity': 0.7,
      }),
      drawPath(
        FROG_SPOTS.map(([x, y, radius]) => traceEllipse(x, y, radius * 1.4, radius)).join(''),
        pattern.palette.marking,
        { stroke: pattern.palette.belly, 'stroke-width': 1.3 },
      ),
    ),
    drawFlatPart(mirrorPath(traceEllipse(62, 77, 15, 13), CENTER_Y), pattern.palette.back),
    drawEyes([60, 75, 9], [60, 125, 9]),
  ],
} satisfies Record<string, LureDrawing>;
