import type { ColorPattern } from '../../../lures';
import { mirrorPath, repeatPath, transformPath, type Transform } from '../../geometry';
import { drawFlatPart, drawGrooves, drawPaintedBody, drawSoftPart } from './bodies';

/** 200 long, with its nose at the origin. */
export const PADDLE_TAIL_OUTLINE =
  'M0 0 C6 -16 34 -24 64 -23 C108 -22 146 -8 176 -8 C184 -8 188 -12 192 -12 C202 -4 202 26 192 36 C182 32 182 10 172 4 C146 4 112 24 62 24 C30 24 4 14 0 0Z';

/** One arm and pincer, 110 long, with its shoulder at the origin. */
const CLAW_OUTLINE =
  'M0 -3 L0 -12 C12 -14 20 -20 28 -26 C36 -52 80 -62 110 -44 C96 -44 84 -42 72 -36 C84 -35 94 -33 104 -28 C84 -10 54 -8 34 -16 C24 -10 12 -4 0 -3Z';

export function drawPaddleTail(nose: Transform, pattern: ColorPattern): string {
  const ribs = repeatPath(15, (fraction) =>
    transformPath('M0 -24 Q7 0 0 24', { x: 76 + fraction * 88, y: 0 }),
  );
  const paddleFace = 'M192 -12 C202 -4 202 26 192 36 C187 24 187 0 192 -12Z';
  return (
    drawPaintedBody(
      transformPath(PADDLE_TAIL_OUTLINE, nose),
      pattern,
      drawGrooves(transformPath(ribs, nose), pattern),
    ) + drawFlatPart(transformPath(paddleFace, nose), pattern.palette.back)
  );
}

/** Draws a pair of crayfish claws. */
export function drawClaws(shoulder: Transform, pattern: ColorPattern): string {
  const tracePair = (pathData: string): string => transformPath(mirrorPath(pathData, 0), shoulder);
  return drawSoftPart(
    'claws',
    tracePair(CLAW_OUTLINE),
    pattern,
    drawGrooves(tracePair('M28 -26 L34 -16 M38 -25 Q54 -36 72 -36'), pattern),
  );
}
