import { rotateLayers, type LureDrawing } from '../canvas';
import {
  drawFace,
  drawFlatPart,
  drawGrooves,
  drawPaintedBody,
  drawShadedPart,
} from '../parts/bodies';
import { drawLip, drawPropellers, drawRings, drawTrebles, drawWire } from '../parts/hardware';

const PECTORAL_FIN = 'M74 100 Q90 94 102 102 Q94 114 74 100 L98 103';

export const HARD_BAIT_DRAWINGS = {
  crankbait: (pattern) => [
    drawLip('round', { x: 72, y: 100, rotation: 146, scale: 0.64 }),
    drawRings([54, 102]),
    drawTrebles(
      { x: 128, y: 121, rotation: -12, scale: 1.15 },
      { x: 236, y: 93, rotation: -42, scale: 1.15 },
    ),
    drawPaintedBody(
      'M60 90 C62 64 94 46 130 46 C174 46 212 70 236 86 C240 90 238 96 232 97 C202 104 170 122 124 122 C90 122 60 110 60 90Z',
      pattern,
      drawFace([86, 80, 10], pattern),
    ),
  ],

  'squarebill-crankbait': (pattern) => [
    drawLip('square', { x: 66, y: 104, rotation: 132, scale: 0.48 }),
    drawRings([44, 88]),
    drawTrebles(
      { x: 126, y: 127, rotation: -12, scale: 1.15 },
      { x: 230, y: 90, rotation: -44, scale: 1.15 },
    ),
    drawPaintedBody(
      'M50 86 C52 54 86 34 124 34 C168 34 202 62 228 81 C233 85 232 93 225 95 C198 106 170 128 118 128 C80 128 50 112 50 86Z',
      pattern,
      drawFace([78, 74, 11.5], pattern),
    ),
  ],

  'deep-diving-crankbait': (pattern) => [
    drawLip('round', { x: 106, y: 94, rotation: 158, scale: 1.02, scaleY: 0.86 }),
    drawWire('M100 96 L66 110', 2),
    drawRings([63, 106]),
    drawTrebles(
      { x: 160, y: 115, rotation: -10, scale: 1.1 },
      { x: 246, y: 90, rotation: -34, scale: 1.1 },
    ),
    drawPaintedBody(
      'M94 86 C94 60 118 42 150 42 C188 42 222 66 246 82 C250 86 248 92 242 93 C216 100 190 116 150 116 C120 116 94 106 94 86Z',
      pattern,
      drawFace([117, 75, 9.5], pattern),
    ),
  ],

  'shad-crankbait': (pattern) => [
    drawLip('round', { x: 62, y: 94, rotation: 152, scale: 0.58, scaleY: 0.4 }),
    drawRings([41, 99]),
    drawTrebles({ x: 122, y: 110, rotation: -14 }, { x: 248, y: 98, rotation: -38 }),
    drawPaintedBody(
      'M50 89 C60 70 90 57 120 57 C164 57 206 84 246 92 C251 94 250 101 245 101 C204 98 168 111 118 111 C88 111 52 102 50 89Z',
      pattern,
      drawFace([75, 83, 7.5], pattern),
    ),
  ],

  'lipless-crankbait': (pattern) => [
    drawRings([90, 49]),
    drawFlatPart('M122 52 L142 30 Q166 44 182 72Z', pattern.palette.back),
    drawGrooves('M134 52 L146 35 M146 56 L154 41 M158 60 L163 49', pattern),
    drawTrebles(
      { x: 100, y: 125, rotation: -12, scale: 1.15 },
      { x: 238, y: 95, rotation: -42, scale: 1.1 },
    ),
    drawPaintedBody(
      'M26 102 L92 55 C100 50 112 48 124 50 C164 58 204 78 236 90 C241 93 240 98 235 99 C196 108 150 126 102 126 C70 126 40 118 27 109 Q23 105 26 102Z',
      pattern,
      drawFace([62, 96, 9], pattern),
    ),
  ],

  jerkbait: (pattern) =>
    rotateLayers(-6, [
      drawLip('round', { x: 38, y: 92, rotation: 142, scale: 0.34 }),
      drawRings([18, 85]),
      drawTrebles(
        { x: 90, y: 104, rotation: -8 },
        { x: 170, y: 101, rotation: -8 },
        { x: 256, y: 88, rotation: -24 },
      ),
      drawPaintedBody(
        'M23 86 C40 72 70 64 108 64 C160 64 214 76 255 83 C259 85 259 90 254 91 C210 96 160 105 104 105 C68 105 34 98 23 86Z',
        pattern,
        drawFace([48, 82, 6.5], pattern),
      ),
    ]),

  'floating-minnow': (pattern) =>
    rotateLayers(5, [
      drawLip('round', { x: 44, y: 92, rotation: 118, scale: 0.32 }),
      drawRings([15, 86]),
      drawTrebles(
        { x: 118, y: 98, rotation: -16, scale: 0.95 },
        { x: 254, y: 84, rotation: -42, scale: 0.95 },
      ),
      drawPaintedBody(
        'M20 85 C22 74 56 66 96 66 C150 66 210 75 252 79 C257 80 257 86 252 87 C206 90 150 100 94 100 C56 100 22 96 20 85Z',
        pattern,
        drawFace([41, 81, 5.5], pattern),
      ),
    ]),

  'jointed-swimbait': (pattern) => [
    drawWire('M110 72 L206 78 M110 102 L206 96', 3),
    drawShadedPart(
      'M232 82 C250 72 266 56 288 52 Q280 72 272 86 Q282 102 286 120 C264 116 250 100 232 94Z M122 54 Q136 30 160 36 L158 60Z M170 112 Q184 132 200 126 L194 104Z',
      pattern.palette.back,
    ),
    drawGrooves(
      'M244 83 L280 59 M246 86 L272 76 M246 90 L272 98 M244 93 L278 113 M132 52 L142 37 M144 54 L152 38',
      pattern,
    ),
    drawTrebles({ x: 78, y: 121, rotation: -12 }, { x: 144, y: 120, rotation: -12 }),
    drawRings([14, 90]),
    drawPaintedBody(
      'M19 90 C34 64 72 50 118 50 L108 87 L118 124 C72 126 32 114 19 90Z M123 50 Q144 51 162 56 L153 87 L162 118 Q144 123 123 124 L113 87Z M167 57 Q186 62 202 68 L195 87 L202 107 Q186 113 167 117 L158 87Z M207 70 L242 81 Q246 88 242 95 L207 105 L200 87Z',
      pattern,
      drawFace([44, 84, 8], pattern),
      drawGrooves(PECTORAL_FIN, pattern),
    ),
  ],

  'glide-bait': (pattern) => [
    drawWire('M132 72 L156 72 M132 102 L156 102', 3.4),
    drawShadedPart(
      'M234 80 C252 72 268 58 288 56 Q278 87 288 118 C268 116 252 102 234 95Z M100 58 Q116 34 138 40 L136 60Z M198 68 Q208 56 216 62 L214 74Z',
      pattern.palette.back,
    ),
    drawGrooves(
      'M248 81 L282 63 M250 85 L280 78 M250 90 L280 96 M248 94 L282 111 M112 54 L122 41 M124 54 L131 42',
      pattern,
    ),
    drawTrebles(
      { x: 88, y: 117, rotation: -10, scale: 1.1 },
      { x: 188, y: 110, rotation: -10, scale: 1.1 },
    ),
    drawRings([13, 89]),
    drawPaintedBody(
      'M18 89 C30 66 80 54 144 55 Q136 87 144 119 C84 122 32 112 18 89Z M149 55 C186 58 216 72 244 79 Q248 87 244 96 C216 102 186 116 149 119 Q141 87 149 55Z',
      pattern,
      drawFace([43, 84, 7.5], pattern),
      drawGrooves(PECTORAL_FIN, pattern),
    ),
  ],

  spybait: (pattern) => [
    drawWire('M26 84 L250 84'),
    drawRings([21, 84]),
    drawPropellers({ x: 38, y: 84, scale: 0.6 }, { x: 238, y: 84, scale: 0.6 }),
    drawTrebles(
      { x: 122, y: 102, rotation: -14, scale: 0.95 },
      { x: 250, y: 82, rotation: -36, scale: 0.95 },
    ),
    drawPaintedBody(
      'M46 84 C58 70 88 64 120 64 C160 64 198 73 228 80 Q232 84 228 88 C198 95 160 103 118 103 C88 103 58 98 46 84Z',
      pattern,
      drawFace([69, 81, 6.5], pattern),
    ),
  ],
} satisfies Record<string, LureDrawing>;
