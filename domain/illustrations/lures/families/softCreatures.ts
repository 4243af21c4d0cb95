import { copyPath, mirrorPath } from '../../geometry';
import { drawStroke } from '../../svg';
import { CENTER_Y, type LureDrawing } from '../canvas';
import { drawEyes, drawFlatPart, drawGrooves, drawShadedPart, drawSoftPart } from '../parts/bodies';
import { drawStrands } from '../parts/dressings';
import { FILLS, getLineColor, LIGHT_STEEL } from '../parts/materials';
import { traceRibs, traceSpineOutline, type Spine } from '../parts/spine';
import { drawClaws } from '../parts/trailers';

const CRAW_BODY: Spine = [
  [44, 100, 13],
  [76, 100, 18],
  [108, 100, 19],
  [140, 100, 22],
  [176, 100, 11],
];
const CREATURE_BODY: Spine = [
  [26, 100, 11],
  [64, 100, 16],
  [112, 100, 17],
  [164, 100, 12],
];
const CREATURE_TAIL: Spine = [
  [166, 93, 3],
  [204, 86, 4],
  [244, 84, 8],
  [274, 64, 10],
  [262, 36, 8],
  [236, 42, 2],
];
const CREATURE_ARM: Spine = [
  [58, 88, 3],
  [62, 66, 4],
  [78, 52, 7],
  [94, 52, 3],
];
const LIZARD_BODY: Spine = [
  [18, 100, 6],
  [36, 100, 15],
  [58, 100, 9],
  [98, 100, 16],
  [150, 100, 11],
  [196, 104, 6],
  [240, 118, 8],
  [276, 98, 9],
  [268, 66, 7],
  [244, 64, 1.5],
];
const LIZARD_LEG: Spine = [
  [0, 92, 5],
  [-2, 70, 4.5],
  [10, 52, 7],
  [30, 52, 6],
  [36, 66, 1.5],
];
const BUG_ABDOMEN: Spine = [
  [140, 100, 27],
  [176, 100, 25],
  [214, 100, 9],
];

export const SOFT_CREATURE_DRAWINGS = {
  'soft-craw': (pattern) => [
    drawStrands(
      mirrorPath(
        'M116 84 L108 64 L92 56 M128 82 L124 58 L108 46 M140 82 L141 56 L128 42 M152 84 L157 62 L150 46',
        CENTER_Y,
      ),
      pattern.palette.side,
      3.6,
      pattern,
    ),
    drawStrands(mirrorPath('M184 97 Q230 96 268 86', CENTER_Y), pattern.palette.belly, 2, pattern),
    drawClaws({ x: 166, y: 100, scale: 1.1, scaleY: 1.2 }, pattern),
    drawShadedPart(
      'M44 90 C32 74 16 72 13 82 L18 91 C8 94 8 106 18 109 L13 118 C16 128 32 126 44 110Z',
      pattern.palette.side,
    ),
    drawSoftPart(
      'body',
      traceSpineOutline(CRAW_BODY),
      pattern,
      drawStroke(traceRibs(CRAW_BODY, 6, 0.03, 0.5), getLineColor(pattern), 2, {
        'stroke-opacity': 0.6,
      }),
      drawGrooves('M114 100 L150 100 M158 82 Q144 100 158 118', pattern),
    ),
    drawEyes([176, 91, 3.6], [176, 109, 3.6]),
  ],

  'creature-bait': (pattern) => [
    drawSoftPart(
      'limbs',
      mirrorPath(
        `${traceSpineOutline(CREATURE_TAIL)}${traceSpineOutline(CREATURE_ARM)}M108 88 C116 58 150 38 190 44 C192 66 160 82 128 90Z`,
        CENTER_Y,
      ),
      pattern,
      drawGrooves(mirrorPath('M122 84 Q148 60 182 50', CENTER_Y), pattern),
    ),
    drawSoftPart(
      'body',
      traceSpineOutline(CREATURE_BODY),
      pattern,
      drawGrooves(traceRibs(CREATURE_BODY, 24), pattern),
    ),
  ],

  'soft-lizard': (pattern) => [
    drawSoftPart(
      'limbs',
      mirrorPath(
        copyPath(traceSpineOutline(LIZARD_LEG), [
          { x: 76, y: 0 },
          { x: 146, y: 2 },
        ]),
        CENTER_Y,
      ),
      pattern,
    ),
    drawSoftPart(
      'body',
      traceSpineOutline(LIZARD_BODY),
      pattern,
      drawGrooves(traceRibs(LIZARD_BODY, 18, 0.24, 0.54), pattern),
    ),
    drawEyes([31, 90, 4], [31, 110, 4]),
  ],

  'soft-bug': (pattern) => [
    drawStrands(
      mirrorPath(
        'M100 82 Q84 44 44 32 M112 80 Q110 44 92 18 M126 80 Q140 42 168 20 M214 96 Q246 92 270 80',
        CENTER_Y,
      ),
      pattern.palette.belly,
      2.8,
      pattern,
    ),
    drawSoftPart(
      'abdomen',
      traceSpineOutline(BUG_ABDOMEN),
      pattern,
      drawGrooves(traceRibs(BUG_ABDOMEN, 9), pattern),
    ),
    drawFlatPart(
      mirrorPath('M120 84 C150 54 214 40 240 52 C238 76 172 98 124 96Z', CENTER_Y),
      FILLS.clear,
    ),
    drawStroke(
      mirrorPath(
        'M128 88 Q180 62 234 54 M130 92 Q184 80 224 68 M168 71 L178 81 M198 61 L206 74 M168 71 L176 56',
        CENTER_Y,
      ),
      LIGHT_STEEL,
      0.8,
      { 'stroke-opacity': 0.7 },
    ),
    drawSoftPart(
      'thorax',
      'M66 100 C66 84 76 78 90 79 C108 68 140 70 140 100 C140 130 108 132 90 121 C76 122 66 116 66 100Z',
      pattern,
      drawGrooves('M90 79 Q98 100 90 121', pattern),
    ),
    drawEyes([76, 82, 7], [76, 118, 7]),
  ],
} satisfies Record<string, LureDrawing>;
