import { traceEllipse } from '../../geometry';
import { drawPath } from '../../svg';
import { rotateLayers, type LureDrawing } from '../canvas';
import {
  drawEyes,
  drawFace,
  drawFlatPart,
  drawGlossyPart,
  drawPaintedBody,
  drawShadedPart,
} from '../parts/bodies';
import {
  drawBeads,
  drawBlades,
  drawHooks,
  drawRings,
  drawTrebles,
  drawWire,
} from '../parts/hardware';
import { FILLS, LIGHT_BRASS, LIGHT_STEEL } from '../parts/materials';
import { drawDimples, drawHoles, drawMetalBody } from '../parts/metalwork';

const CASTING_SPOON =
  'M30 100 C30 84 60 78 96 70 C124 64 146 60 168 60 C204 60 226 80 226 100 C226 120 204 140 168 140 C146 140 124 136 96 130 C60 122 30 116 30 100Z';
const CASTING_SPOON_STRIPE = 'M28 98 C90 70 150 112 226 78 L228 100 C150 136 90 92 28 108Z';

export const METAL_DRAWINGS = {
  'casting-spoon': (pattern) =>
    rotateLayers(16, [
      // On a spoon, the red and white pattern is sold as a lengthwise stripe instead of a red head.
      pattern.id === 'red-head'
        ? drawGlossyPart(
            'body',
            CASTING_SPOON,
            pattern.palette.accent,
            drawPath(CASTING_SPOON_STRIPE, pattern.palette.side),
            drawPath(CASTING_SPOON, FILLS.shading),
          )
        : drawMetalBody(CASTING_SPOON, pattern),
      drawHoles([40, 100], [217, 100]),
      drawWire(traceEllipse(30, 100, 10)),
      drawTrebles({ x: 217, y: 100, rotation: -90, scale: 1.45 }),
    ]),

  'weedless-spoon': (pattern) =>
    rotateLayers(-6, [
      drawRings([22, 116]),
      drawMetalBody(
        'M27 116 C54 102 100 86 150 86 C196 86 228 102 236 118 C226 138 194 152 150 152 C100 152 54 132 27 116Z',
        pattern,
      ),
      drawHooks({ x: 150, y: 119, shankLength: 96, gap: 58 }),
      drawShadedPart(traceEllipse(160, 119, 22, 6), LIGHT_STEEL),
      drawWire('M46 115 C84 96 140 60 222 50', 2.2),
      drawBeads(LIGHT_STEEL, [46, 115, 4.5]),
    ]),

  'jigging-spoon': (pattern) =>
    rotateLayers(32, [
      drawMetalBody(
        'M36 100 C36 88 48 86 66 85 L186 79 C224 78 224 122 186 121 L66 115 C48 114 36 112 36 100Z',
        pattern,
        drawDimples({ x: 60, y: 89, width: 132, height: 22 }),
      ),
      drawHoles([45, 100], [206, 100]),
      drawWire(traceEllipse(35, 100, 10)),
      drawTrebles({ x: 206, y: 100, rotation: -90, scale: 1.35 }),
    ]),

  'blade-bait': (pattern) => [
    drawTrebles(
      { x: 90, y: 126, rotation: -8, scale: 1.1 },
      { x: 216, y: 100, rotation: -22, scale: 1.1 },
    ),
    drawFlatPart(
      'M30 106 C48 70 88 48 128 50 C170 54 206 74 236 80 L268 62 L258 88 L268 112 L234 99 C180 108 110 126 30 106Z',
      FILLS.steel,
    ),
    drawFlatPart('M112 76 Q170 72 220 89 Q180 98 144 100Z', FILLS.paint),
    drawHoles([100, 62], [116, 59], [132, 60]),
    drawWire('M116 59 L100 30 C96 16 116 12 117 26Z', 2.2),
    drawMetalBody(
      'M24 108 C30 90 56 82 84 86 C112 90 140 100 160 110 C132 122 100 129 72 128 C48 127 28 120 24 108Z',
      pattern,
    ),
    drawEyes([50, 104, 8.5]),
  ],

  'tail-spinner': (pattern) => [
    drawWire(`M140 86 L168 86${traceEllipse(172, 86, 4)}M176 86 L198 86`),
    drawRings([80, 42]),
    drawBeads(LIGHT_BRASS, [184, 86, 5]),
    drawBlades('colorado', FILLS.steel, { x: 196, y: 86, rotation: -8, scale: 0.86 }),
    drawTrebles({ x: 82, y: 121, rotation: -10, scale: 1.2 }),
    drawPaintedBody(
      'M20 92 C26 66 54 47 84 47 C114 47 136 68 150 82 Q153 87 149 91 C132 106 110 123 78 123 C50 123 24 112 20 92Z',
      pattern,
      drawFace([48, 83, 11], pattern),
    ),
  ],
} satisfies Record<string, LureDrawing>;
