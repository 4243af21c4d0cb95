import type { Badge } from '../../achievements/badges';
import { createSvgDocument, defineLinearGradient, drawPath, drawStroke } from '../svg';
import { drawEmblem } from './emblems';
import { getBadgePalette, LOCKED_PALETTE, type BadgePalette, type ColorPair } from './palettes';
import { BADGE_CANVAS_SIZE, DIGIT_PATHS, FRAMES } from './shapes';

const DIGIT_WIDTH = 8;
const DIGIT_PITCH = 13;

function defineGradient(id: string, [top, bottom]: ColorPair): string {
  return defineLinearGradient(id, [
    [0, top],
    [1, bottom],
  ]);
}

function drawRibbon(target: number, { rim, field }: BadgePalette): string {
  const digits = [...String(target)];
  const startX = (BADGE_CANVAS_SIZE - DIGIT_WIDTH - DIGIT_PITCH * (digits.length - 1)) / 2;
  const outline = { stroke: field[1], 'stroke-width': 1.5, 'stroke-linejoin': 'round' };
  return [
    drawPath('M13 89 H107 L100 99 L107 109 H13 L20 99 Z', rim[1], outline),
    drawPath('M30 82 H90 V106 H30 Z', 'url(#rim)', outline),
    ...digits.map((digit, index) =>
      drawStroke(DIGIT_PATHS[digit] ?? '', field[1], 3, {
        transform: `translate(${startX + index * DIGIT_PITCH} 87)`,
      }),
    ),
  ].join('');
}

/** Returns a square SVG document of an enamel badge, in one colour if isLocked. */
export function renderBadgeSvg(badge: Badge, isLocked: boolean): string {
  const palette = isLocked ? LOCKED_PALETTE : getBadgePalette(badge);
  const frame = FRAMES[badge.kind];
  return createSvgDocument(
    BADGE_CANVAS_SIZE,
    BADGE_CANVAS_SIZE,
    defineGradient('rim', palette.rim),
    defineGradient('field', palette.field),
    defineGradient('emblem', palette.emblem),
    drawPath(frame.rim, 'url(#rim)', {
      stroke: 'url(#rim)',
      'stroke-width': 4,
      'stroke-linejoin': 'round',
    }),
    drawPath(frame.field, 'url(#field)', {
      stroke: palette.field[1],
      'stroke-width': 2.5,
      'stroke-linejoin': 'round',
    }),
    drawEmblem(badge, palette),
    'target' in badge ? drawRibbon(badge.target, palette) : '',
  );
}
