import type { ColorPattern } from '../../../lures';
import {
  measureBounds,
  repeatPath,
  traceEllipse,
  transformPath,
  type Bounds,
  type Point,
} from '../../geometry';
import { drawPath } from '../../svg';
import { drawFlatPart, drawGlossyPart } from './bodies';
import { drawMarkings, fitPath } from './markings';
import { FILLS, SHADOW, WHITE } from './materials';

const DIMPLE_SPACING = 12;

/** Draws polished metal with the colours and markings of `pattern`. One for each lure. */
export function drawMetalBody(
  outline: string,
  pattern: ColorPattern,
  ...decoration: string[]
): string {
  const bounds = measureBounds(outline);
  const highlight = fitPath('M14 40 C44 22 74 8 90 36 C72 24 46 34 14 40Z', bounds);

  return drawGlossyPart(
    'body',
    outline,
    FILLS.paint,
    drawMarkings(bounds, pattern),
    drawPath(highlight, WHITE, { 'fill-opacity': 0.6 }),
    ...decoration,
  );
}

/** Draws three staggered rows of hammer marks. */
export function drawDimples({ x, y, width, height }: Bounds): string {
  const traceArcs = (arc: string): string =>
    repeatPath(3, (rowFraction, row) =>
      repeatPath(Math.round(width / DIMPLE_SPACING), (fraction) =>
        transformPath(arc, {
          x: x + fraction * width + ((row % 2) * DIMPLE_SPACING) / 2,
          y: y + rowFraction * height,
        }),
      ),
    );
  return (
    drawPath(traceArcs('M-5 0 C-5 -6 5 -6 5 0 Q0 -2 -5 0Z'), SHADOW, { 'fill-opacity': 0.3 }) +
    drawPath(traceArcs('M-5 0 C-5 6 5 6 5 0 Q0 4 -5 0Z'), WHITE, { 'fill-opacity': 0.8 })
  );
}

export function drawHoles(...centers: Point[]): string {
  return drawFlatPart(centers.map(([x, y]) => traceEllipse(x, y, 3.4)).join(''), SHADOW);
}
