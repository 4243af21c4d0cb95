import type { ColorPattern } from '../../../lures';
import {
  formatPoint,
  measureBounds,
  repeatPath,
  traceEllipse,
  transformPath,
  type Bounds,
  type Circle,
  type Transform,
} from '../../geometry';
import { defineClipPath, drawGroup, drawPath, drawStroke } from '../../svg';
import { drawFlake, drawMarkings } from './markings';
import { BLOOD_RED, FILLS, getLineColor, LIGHT_BRASS, RIM_LIGHT, SHADOW, WHITE } from './materials';

const RIM = {
  stroke: RIM_LIGHT,
  'stroke-width': 1.2,
  'stroke-opacity': 0.68,
  'stroke-linejoin': 'round',
};
const SCALE_SIZE = 8;

/**
 * Draws a rounded, glossy part with `decoration` clipped to `outline`.
 * `clipId` must be unique within one lure.
 */
export function drawGlossyPart(
  clipId: string,
  outline: string,
  fill: string,
  ...decoration: string[]
): string {
  return (
    defineClipPath(clipId, outline) +
    drawPath(outline, fill, { ...RIM, 'stroke-width': 2.4 }) +
    drawGroup(
      { 'clip-path': `url(#${clipId})` },
      ...decoration,
      // The clip keeps only the lower edge of an outline moved up, and the upper edge of one moved down.
      drawStroke(outline, SHADOW, 11, { 'stroke-opacity': 0.1, transform: 'translate(0 -3)' }),
      drawStroke(outline, SHADOW, 5, { 'stroke-opacity': 0.14, transform: 'translate(0 -1)' }),
      drawStroke(outline, FILLS.gloss, 2.6, { transform: 'translate(0 5.5)' }),
    )
  );
}

/** Draws a small rounded part with two nodes instead of the eight of drawGlossyPart. */
export function drawShadedPart(outline: string, fill: string): string {
  return drawPath(outline, fill) + drawPath(outline, FILLS.shading, RIM);
}

export function drawFlatPart(outline: string, fill: string): string {
  return drawPath(outline, fill, RIM);
}

/** Draws ribs, seams or fin rays. */
export function drawGrooves(pathData: string, pattern: ColorPattern): string {
  return drawStroke(pathData, getLineColor(pattern), 1.2, { 'stroke-opacity': 0.42 });
}

function traceScales({ x, y, width, height }: Bounds): string {
  const columnCount = Math.ceil((width * 0.7) / SCALE_SIZE) + 1;
  const rowCount = Math.ceil((height * 0.66) / SCALE_SIZE) + 1;
  return repeatPath(columnCount, (_fraction, column) => {
    const left = x + width * 0.3 + column * SCALE_SIZE;
    const top = y - ((column % 2) * SCALE_SIZE) / 2;
    const arcs = repeatPath(
      rowCount,
      (_rowFraction, row) =>
        `Q${formatPoint(left + SCALE_SIZE * 0.8, top + (row + 0.5) * SCALE_SIZE)} ${formatPoint(left, top + (row + 1) * SCALE_SIZE)}`,
    );
    return `M${formatPoint(left, top)}${arcs}`;
  });
}

/** Draws a body with the back, belly, markings and scales of `pattern`. One for each lure. */
export function drawPaintedBody(
  outline: string,
  pattern: ColorPattern,
  ...decoration: string[]
): string {
  const bounds = measureBounds(outline);
  const scales = drawStroke(traceScales(bounds), getLineColor(pattern), 0.7, {
    'stroke-opacity': 0.2,
  });
  return drawGlossyPart(
    'body',
    outline,
    FILLS.paint,
    scales,
    drawMarkings(bounds, pattern),
    ...decoration,
  );
}

/** Draws soft plastic with flake. `clipId` must be unique within one lure. */
export function drawSoftPart(
  clipId: string,
  outline: string,
  pattern: ColorPattern,
  ...decoration: string[]
): string {
  return drawGlossyPart(
    clipId,
    outline,
    FILLS.plastic,
    ...decoration,
    drawFlake(measureBounds(outline), pattern.palette),
  );
}

export function drawEyes(...eyes: Circle[]): string {
  const traceDiscs = (scale: number, offsetX: number, offsetY: number): string =>
    eyes
      .map(([x, y, radius]) =>
        traceEllipse(x + offsetX * radius, y + offsetY * radius, radius * scale),
      )
      .join('');
  return (
    drawPath(traceDiscs(1, 0, 0), LIGHT_BRASS, {
      stroke: SHADOW,
      'stroke-width': 1.4,
      'stroke-opacity': 0.8,
    }) +
    drawPath(traceDiscs(0.6, -0.08, 0), SHADOW) +
    drawPath(traceDiscs(0.22, -0.3, -0.34), WHITE)
  );
}

/** Draws `eye` and, behind it, a gill cover in proportion to the eye's radius. */
export function drawFace(eye: Circle, pattern: ColorPattern): string {
  const [x, y, radius] = eye;
  const transform = { x, y, scale: radius / 10 };
  return (
    drawGrooves(
      transformPath('M18 -17 C32 -4 32 18 14 33 M12 -11 C21 0 20 14 8 24', transform),
      pattern,
    ) +
    drawPath(transformPath('M28 6 C28 18 22 27 14 33 C26 30 33 18 28 6Z', transform), BLOOD_RED) +
    drawEyes(eye)
  );
}

/** Draws the concave face of a popper, 56 high before scaling. */
export function drawCuppedMouth(center: Transform): string {
  return (
    drawPath(transformPath(traceEllipse(0, 0, 12.5, 28), center), BLOOD_RED) +
    drawPath(transformPath('M0 -28 C17 -26 17 26 0 28 C6 14 -12 -10 0 -28Z', center), SHADOW, {
      'fill-opacity': 0.45,
    })
  );
}
