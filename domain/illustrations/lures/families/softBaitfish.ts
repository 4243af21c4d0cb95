import { drawPath, drawStroke } from '../../svg';
import { rotateLayers, type LureDrawing } from '../canvas';
import {
  drawEyes,
  drawFace,
  drawGrooves,
  drawPaintedBody,
  drawShadedPart,
  drawSoftPart,
} from '../parts/bodies';
import { drawRings, drawWire } from '../parts/hardware';
import { LIGHT_STEEL, SHADOW } from '../parts/materials';
import { drawPaddleTail } from '../parts/trailers';

export const SOFT_BAITFISH_DRAWINGS = {
  'paddle-tail-swimbait': (pattern) => [
    drawPaddleTail({ x: 16, y: 94, scale: 1.35 }, pattern),
    drawFace([44, 88, 8], pattern),
  ],

  'soft-jerkbait': (pattern) =>
    rotateLayers(-5, [
      drawRings([13, 96]),
      drawWire('M18 96 L34 108 C56 150 134 152 128 100', 3.2),
      drawPath('M130 78 L96 71 L128 69 L124 73Z', LIGHT_STEEL),
      drawPaintedBody(
        'M18 95 C30 80 62 76 100 76 C152 76 204 90 246 93 L290 78 L268 98 L290 118 L246 102 C204 104 160 108 140 113 C100 124 36 116 18 95Z',
        pattern,
        drawGrooves(
          'M50 107 Q96 116 138 106 M160 84 L160 110 M170 84 L170 110 M180 86 L180 108',
          pattern,
        ),
        drawEyes([40, 92, 5]),
      ),
    ]),

  'soft-bluegill': (pattern) => [
    drawShadedPart(
      'M78 58 L90 32 L98 44 L108 26 L116 40 L128 25 L134 41 L148 30 C178 26 200 50 192 78Z M128 146 C160 174 196 156 190 122Z M84 140 L102 172 L114 146Z',
      pattern.palette.back,
    ),
    drawSoftPart(
      'tail',
      'M204 93 C230 94 246 66 276 66 C286 78 280 92 274 100 C280 108 286 122 276 134 C246 134 230 106 204 107Z',
      pattern,
      drawGrooves('M232 96 L272 74 M234 100 L270 100 M232 104 L272 126', pattern),
    ),
    drawPaintedBody(
      'M20 102 C34 70 72 46 118 46 C164 46 194 76 216 92 L216 108 C194 124 164 152 116 152 C70 152 32 130 20 102Z',
      pattern,
      drawStroke(
        'M134 46 Q144 100 134 152 M158 52 Q167 100 158 148 M182 64 Q189 100 182 136',
        SHADOW,
        3,
        { 'stroke-opacity': 0.5 },
      ),
      drawFace([50, 92, 10], pattern),
    ),
  ],
} satisfies Record<string, LureDrawing>;
