import type { Badge } from '../../achievements/badges';
import { traceEllipse } from '../geometry';
import { drawGroup, drawPath, drawStroke } from '../svg';
import type { BadgePalette } from './palettes';

/** The gradient that renderBadgeSvg defines from palette.emblem. */
const EMBLEM_FILL = 'url(#emblem)';

/** Repeats element count times around the centre of the canvas. */
function drawRadially(count: number, element: string): string {
  return Array.from({ length: count }, (_, index) =>
    drawGroup({ transform: `rotate(${(index * 360) / count} 60 60)` }, element),
  ).join('');
}

function drawFlame({ highlight }: BadgePalette): string {
  return (
    drawPath(
      'M61 25 C64 38 81 46 81 63 C81 76 71 84 60 84 C48 84 39 76 39 64 C39 56 43 50 48 45 C48 50 50 53 53 54 C51 43 54 32 61 25 Z',
      EMBLEM_FILL,
    ) +
    drawPath(
      'M61 55 C63 62 70 65 70 73 C70 79 65 82 60 82 C54 82 50 78 50 73 C50 66 58 63 61 55 Z',
      highlight,
    )
  );
}

function drawFish({ emblem, field, highlight }: BadgePalette): string {
  return [
    drawPath('M48 42 Q58 28 73 47 Z M55 68 Q62 79 70 64 Z M77 55 L94 41 Q89 55 94 69 Z', emblem[1]),
    drawPath('M27 56 C37 36 63 35 82 55 C64 75 38 75 27 56 Z', EMBLEM_FILL),
    drawStroke('M44 46 Q50 56 44 66 M53 57 Q58 58 61 62', field[0], 2),
    drawPath(traceEllipse(37, 53, 2.4), field[1]),
    drawStroke(traceEllipse(36, 37, 2.4) + traceEllipse(44, 29, 1.6), highlight, 1.2),
  ].join('');
}

function drawSnowflake({ emblem }: BadgePalette): string {
  return drawRadially(6, drawStroke('M60 60 V30 M52 35 L60 43 L68 35', emblem[0], 4));
}

function drawSprout({ emblem, field }: BadgePalette): string {
  return [
    drawStroke('M59 84 V68 Q59 60 64 54 M46 85 H72', emblem[1], 4),
    drawPath(
      'M61 59 C57 42 69 32 87 34 C88 52 78 62 61 59 Z M58 69 C59 54 49 46 33 48 C33 63 43 72 58 69 Z',
      EMBLEM_FILL,
    ),
    drawStroke('M65 55 L78 42 M54 65 L42 55', field[0], 2),
  ].join('');
}

function drawSun({ emblem }: BadgePalette): string {
  return (
    drawRadially(12, drawStroke('M60 36 V29', emblem[0], 4)) +
    drawPath(traceEllipse(60, 60, 17), EMBLEM_FILL)
  );
}

function drawMapleLeaf({ emblem, field }: BadgePalette): string {
  return [
    drawPath(
      'M60 27 L66 39 L72 36 L70 54 L79 46 L81 52 L90 50 L86 62 L90 65 L74 76 L75 81 L60 78 L45 81 L46 76 L30 65 L34 62 L30 50 L39 52 L41 46 L50 54 L48 36 L54 39 Z',
      EMBLEM_FILL,
    ),
    drawStroke('M60 74 V44 M60 73 L78 60 M60 73 L42 60', field[0], 1.8),
    drawStroke('M60 78 V91', emblem[1], 3.5),
  ].join('');
}

function drawGem({ field, highlight }: BadgePalette): string {
  return [
    drawPath('M44 37 H76 L90 54 L60 90 L30 54 Z', EMBLEM_FILL),
    drawPath('M44 37 L49 54 H30 Z M60 37 L71 54 H49 Z', highlight, { opacity: 0.55 }),
    drawPath('M76 37 L90 54 L60 90 L71 54 Z', field[1], { opacity: 0.3 }),
    drawStroke('M30 54 H90 M49 54 L60 90 L71 54', highlight, 1, { opacity: 0.7 }),
    drawPath('M83 27 Q84 33 90 34 Q84 35 83 41 Q82 35 76 34 Q82 33 83 27 Z', highlight),
  ].join('');
}

const EMBLEMS = {
  streak: drawFlame,
  species: drawFish,
  tier: drawGem,
  winter: drawSnowflake,
  spring: drawSprout,
  summer: drawSun,
  fall: drawMapleLeaf,
};

export function drawEmblem(badge: Badge, palette: BadgePalette): string {
  return EMBLEMS[badge.kind === 'seasonFirst' ? badge.season : badge.kind](palette);
}
