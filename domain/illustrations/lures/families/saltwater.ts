import { copyPath, mirrorPath, repeatPath, traceEllipse, transformPath } from '../../geometry';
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
import { drawHair, drawSkirts, drawStrands } from '../parts/dressings';
import {
  drawBeads,
  drawFishingLine,
  drawHooks,
  drawRings,
  drawTrebles,
  drawWire,
} from '../parts/hardware';
import {
  BLOOD_RED,
  DARK_STEEL,
  getHeadColor,
  getLineColor,
  SHADOW,
  WHITE,
} from '../parts/materials';
import { drawMetalBody } from '../parts/metalwork';
import { traceRibs, traceSpineOutline, type Spine } from '../parts/spine';

const SHRIMP_BODY: Spine = [
  [70, 88, 9],
  [104, 80, 21],
  [150, 74, 22],
  [196, 80, 18],
  [230, 102, 13],
  [244, 130, 7],
];
/** A ring of barbless spikes that point toward the nose. */
const SQUID_JIG_CROWN = mirrorPath('M0 0 Q8 -8 -12 -19 M0 0 Q4 -5 -15 -11 M0 0 L-16 -4', 0);

export const SALTWATER_DRAWINGS = {
  'metal-jig': (pattern) =>
    rotateLayers(14, [
      drawWire(traceEllipse(22, 84, 8) + traceEllipse(281, 90, 5)),
      drawHooks(
        { x: 52, y: 116, rotation: 28, shankLength: 40, gap: -24 },
        { x: 30, y: 122, rotation: 58, shankLength: 28, gap: -22 },
      ),
      drawStroke('M22 92 Q34 108 60 120 M22 92 Q24 108 32 126', BLOOD_RED, 4.5),
      drawMetalBody(
        'M29 84 C50 72 110 66 170 66 C210 68 254 80 276 88 L276 93 C250 102 210 112 170 112 C110 108 50 98 29 84Z',
        pattern,
        drawPath('M29 84 L176 92 L276 90 L276 114 L29 114Z', SHADOW, { 'fill-opacity': 0.16 }),
        drawStroke('M29 84 L176 92 L276 90', WHITE, 1),
      ),
      drawEyes([58, 84, 6.5]),
    ]),

  'sinking-pencil': (pattern) =>
    rotateLayers(14, [
      drawRings([18, 86]),
      drawTrebles({ x: 112, y: 102, rotation: -18 }, { x: 252, y: 86, rotation: -48 }),
      drawPaintedBody(
        'M23 86 C44 72 100 66 160 66 C200 66 236 73 251 81 Q256 86 251 91 C236 100 200 106 160 106 C100 104 44 98 23 86Z',
        pattern,
        drawFace([50, 84, 5.5], pattern),
      ),
    ]),

  'soft-shrimp': (pattern) => [
    drawStrands(
      'M62 90 C10 92 6 150 84 166 M62 86 C36 80 20 64 14 44',
      pattern.palette.belly,
      1.4,
      pattern,
    ),
    drawStrands(
      'M88 96 L78 116 L62 126 M102 98 L94 122 L78 136 M116 98 L110 124 L96 140 M130 96 L126 120 L116 136 M156 94 L152 112 M172 94 L166 112 M188 96 L180 112 M204 100 L194 115',
      pattern.palette.side,
      3,
      pattern,
    ),
    drawHooks({ x: 90, y: 76, shankLength: 56, gap: 42 }),
    drawShadedPart(
      'M242 124 C262 134 274 152 270 166 L252 156 L244 172 L232 156 L216 162 C216 146 226 132 242 124Z M92 64 L78 62 L76 67 L64 64 L62 69 L38 68 L74 86Z',
      pattern.palette.side,
    ),
    drawSoftPart(
      'body',
      traceSpineOutline(SHRIMP_BODY),
      pattern,
      drawStroke(traceRibs(SHRIMP_BODY, 7, 0.36, 0.92), getLineColor(pattern), 1.8, {
        'stroke-opacity': 0.55,
      }),
    ),
    drawEyes([78, 78, 6]),
  ],

  'squid-jig': (pattern) =>
    rotateLayers(-8, [
      drawRings([14, 98]),
      drawWire('M230 92 L284 92', 3),
      drawWire(
        copyPath(SQUID_JIG_CROWN, [
          { x: 264, y: 92 },
          { x: 284, y: 92 },
        ]),
        1.8,
      ),
      drawShadedPart('M42 108 L40 134 Q54 146 70 134 L78 112Z', DARK_STEEL),
      drawPaintedBody(
        'M19 98 C36 80 72 70 110 70 C158 70 200 86 242 87 L242 97 C200 106 160 116 108 118 C70 118 36 112 19 98Z',
        pattern,
        drawGrooves(
          repeatPath(6, (fraction) =>
            transformPath('M0 68 Q12 92 0 118', { x: 104 + fraction * 110, y: 0 }),
          ),
          pattern,
        ),
      ),
      drawHair({ x: 80, y: 106, rotation: 22, length: 76, spread: 11 }, pattern),
      drawEyes([50, 95, 9]),
    ]),

  'tai-rubber': (pattern) => [
    drawFishingLine('M8 84 L36 90'),
    drawStroke('M96 100 Q122 136 156 146 M96 100 Q106 140 122 160', BLOOD_RED, 2.6),
    drawHooks(
      { x: 154, y: 145, rotation: 14, shankLength: 26, gap: -20 },
      { x: 121, y: 158, rotation: 36, shankLength: 22, gap: -18 },
    ),
    drawSkirts(pattern, { x: 98, y: 96, length: 140, spread: 20 }),
    drawSoftPart(
      'ribbons',
      mirrorPath(
        traceSpineOutline([
          [98, 91, 3],
          [140, 72, 5],
          [186, 78, 6],
          [232, 76, 7],
          [272, 66, 8],
          [274, 38, 6],
          [250, 38, 1.5],
        ]),
        96,
      ),
      pattern,
    ),
    drawBeads(pattern.palette.accent, [100, 96, 9]),
    drawShadedPart(traceEllipse(62, 94, 35, 33), getHeadColor(pattern)),
    drawEyes([54, 90, 13]),
  ],
} satisfies Record<string, LureDrawing>;
