import { drawPath, drawStroke } from '../../svg';
import type { LureDrawing } from '../canvas';
import { drawGrooves, drawShadedPart, drawSoftPart } from '../parts/bodies';
import { drawTentacles } from '../parts/dressings';
import { drawFishingLine, drawHooks, drawRings, drawWire } from '../parts/hardware';
import { BLOOD_RED, DARK_STEEL, LIGHT_STEEL } from '../parts/materials';
import { traceRibs, traceSpineOutline, type Spine } from '../parts/spine';

const STRAIGHT_TAIL_WORM: Spine = [
  [24, 92, 10],
  [70, 80, 11.5],
  [124, 94, 11],
  [178, 116, 8.5],
  [232, 118, 7.5],
  [284, 96, 2.5],
];
const RIBBON_TAIL_BODY: Spine = [
  [46, 66, 10],
  [84, 58, 11.5],
  [126, 66, 11],
  [168, 66, 7],
];
const RIBBON_TAIL: Spine = [
  [160, 67, 6],
  [204, 52, 10],
  [254, 54, 13],
  [270, 92, 14],
  [232, 114, 14],
  [212, 148, 13],
  [172, 150, 11],
  [146, 126, 8],
  [112, 138, 1.5],
];
const STICK_WORM: Spine = [
  [24, 134, 8],
  [80, 102, 12],
  [150, 86, 13.5],
  [220, 102, 11.5],
  [278, 136, 6],
];
const GRUB_BODY: Spine = [
  [40, 128, 18],
  [80, 128, 22],
  [120, 128, 20],
  [150, 130, 13],
];

export const SOFT_WORM_DRAWINGS = {
  'straight-tail-worm': (pattern) => [
    drawSoftPart(
      'body',
      traceSpineOutline(STRAIGHT_TAIL_WORM),
      pattern,
      drawGrooves(traceRibs(STRAIGHT_TAIL_WORM, 40, 0, 0.9), pattern),
    ),
    drawShadedPart(
      traceSpineOutline([
        [84, 81.5, 12.5],
        [102, 86, 12.5],
      ]),
      pattern.palette.side,
    ),
  ],

  'ribbon-tail-worm': (pattern) => [
    drawWire('M48 70 L56 82 C70 112 126 112 124 66 Q124 50 112 48', 3),
    drawPath('M114 50 L84 42 L112 41 L107 45 L114 47Z', LIGHT_STEEL),
    drawSoftPart('tail', traceSpineOutline(RIBBON_TAIL), pattern),
    drawSoftPart(
      'body',
      traceSpineOutline(RIBBON_TAIL_BODY),
      pattern,
      drawGrooves(traceRibs(RIBBON_TAIL_BODY, 22), pattern),
    ),
    drawFishingLine('M6 80 L18 76'),
    drawShadedPart('M14 77 Q22 62 40 56 L47 77 Q30 82 14 77Z', DARK_STEEL),
  ],

  'stick-worm': (pattern) => [
    drawFishingLine('M150 27 L150 8'),
    drawRings([150, 32]),
    drawHooks({ x: 150, y: 38, rotation: 90, shankLength: 104, gap: 40 }),
    drawSoftPart(
      'body',
      traceSpineOutline(STICK_WORM),
      pattern,
      drawGrooves(traceRibs(STICK_WORM, 18, 0, 0.4) + traceRibs(STICK_WORM, 18, 0.6, 1), pattern),
    ),
    drawStroke('M147 73 Q151 86 147 99', BLOOD_RED, 4),
  ],

  'curly-tail-grub': (pattern) => [
    drawSoftPart(
      'tail',
      'M148 120 C186 124 232 124 236 92 C238 68 208 60 192 76 C186 82 184 90 186 98 C164 84 168 46 200 34 C242 20 284 52 280 98 C274 152 204 156 148 140Z',
      pattern,
      drawGrooves('M166 132 C214 140 256 132 258 94 C258 56 216 40 192 58', pattern),
    ),
    drawSoftPart(
      'body',
      traceSpineOutline(GRUB_BODY),
      pattern,
      drawGrooves(traceRibs(GRUB_BODY, 15), pattern),
    ),
  ],

  tube: (pattern) => [
    drawWire('M50 82 L46 68'),
    drawRings([45, 63]),
    drawHooks({ x: 100, y: 100, shankLength: 62, gap: 50 }),
    drawTentacles({ x: 150, y: 102, length: 136, spread: 44 }, 18, pattern),
    drawSoftPart(
      'body',
      'M20 102 C20 84 36 79 56 79 L156 80 Q162 102 156 124 L56 125 C36 125 20 120 20 102Z',
      pattern,
    ),
  ],
} satisfies Record<string, LureDrawing>;
