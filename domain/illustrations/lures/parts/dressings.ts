import type { ColorPattern } from '../../../lures';
import {
  formatPoint,
  repeatPath,
  sampleNoise,
  transformPath,
  type Transform,
} from '../../geometry';
import { drawPath, drawStroke } from '../../svg';
import { drawShadedPart } from './bodies';
import { getLineColor, RIM_LIGHT } from './materials';
import { traceRibs, traceSpineOutline, type Spine } from './spine';

/** A bundle of strands that is tied at x, y and extends to the right before rotation. */
export interface Bundle extends Transform {
  length: number;
  /** Half of the bundle's greatest width. */
  spread: number;
}

/** Draws rubber strands with an edge that separates each from those behind it. */
export function drawStrands(
  pathData: string,
  color: string,
  width: number,
  pattern: ColorPattern,
): string {
  return (
    drawStroke(pathData, getLineColor(pattern), width + 1.3, { 'stroke-opacity': 0.55 }) +
    drawStroke(pathData, color, width)
  );
}

function traceSkirtLayer(bundle: Bundle, count: number, seed: number): string {
  const strands = repeatPath(count, (fraction, index) => {
    const side = fraction * 2 - 1 + (sampleNoise(index, seed) - 0.5) * 0.3;
    const length = bundle.length * (1 - 0.16 * side * side - 0.18 * sampleNoise(index, seed + 1));
    const flare = side * bundle.spread * (1 - seed * 0.06);
    const tipY = flare + (sampleNoise(index, seed + 2) - 0.35) * bundle.spread * 0.5;
    return `M${formatPoint(0, side * 5)}C${formatPoint(length * 0.2, flare * 0.85)} ${formatPoint(length * 0.6, flare)} ${formatPoint(length, tipY)}`;
  });
  return transformPath(strands, bundle);
}

/** Draws flared silicone skirts. */
export function drawSkirts(pattern: ColorPattern, ...bundles: Bundle[]): string {
  const { back, side, belly, marking, accent } = pattern.palette;
  const traceLayer = (spacing: number, seed: number): string =>
    bundles
      .map((bundle) => traceSkirtLayer(bundle, Math.ceil(bundle.spread / spacing) + 1, seed))
      .join('');
  const frontLayer = traceLayer(4, 2);
  return (
    drawStrands(traceLayer(3, 0), back, 3, pattern) +
    drawStrands(traceLayer(12, 5), accent, 2.6, pattern) +
    drawStrands(frontLayer, side, 3, pattern) +
    drawStroke(frontLayer, marking, 1.8, { 'stroke-dasharray': '0.5 9', 'stroke-opacity': 0.6 }) +
    drawStrands(traceLayer(11, 7), belly, 2.6, pattern)
  );
}

/** `tipSpread` is the width at the tips as a fraction of the bundle's greatest width. */
function traceHairs(bundle: Bundle, count: number, seed: number, tipSpread: number): string {
  const hairs = repeatPath(count, (fraction, index) => {
    const side = fraction * 2 - 1;
    const length = bundle.length * (1 - 0.2 * side * side - 0.28 * sampleNoise(index, seed));
    const rootY = side * bundle.spread * 0.22;
    const bulgeY = side * bundle.spread * 1.25;
    const tipY = (side * tipSpread + (sampleNoise(index, seed + 1) - 0.5) * 0.4) * bundle.spread;
    return `M${formatPoint(0, rootY - 1)}Q${formatPoint(length * 0.45, bulgeY - 2.4)} ${formatPoint(length, tipY)}Q${formatPoint(length * 0.45, bulgeY + 2.4)} ${formatPoint(0, rootY + 1)}Z`;
  });
  return transformPath(hairs, bundle);
}

/** Draws stiff, tapered hair such as bucktail. */
export function drawHair(bundle: Bundle, pattern: ColorPattern): string {
  const { back, side, belly, accent } = pattern.palette;
  const edge = { stroke: getLineColor(pattern), 'stroke-width': 0.5, 'stroke-opacity': 0.5 };
  const count = Math.ceil(bundle.spread * 0.8);
  return (
    drawPath(traceHairs(bundle, count, 1, 0.8), back, edge) +
    drawPath(traceHairs(bundle, count, 3, 0.55), side, edge) +
    drawPath(traceHairs({ ...bundle, spread: bundle.spread * 0.7 }, 6, 5, 0.5), belly, edge) +
    drawPath(traceHairs({ ...bundle, spread: bundle.spread * 0.25 }, 2, 7, 1), accent)
  );
}

function traceMarabouFibers(bundle: Bundle, count: number, seed: number): string {
  const fibers = repeatPath(count, (fraction, index) => {
    const rootX = fraction * bundle.length * 0.68;
    const length = bundle.length * (0.2 + 0.14 * sampleNoise(index, seed));
    const tipY =
      (sampleNoise(index, seed + 1) * 2 - 1) * bundle.spread * Math.sin(0.6 + fraction * 2);
    return `M${formatPoint(rootX, tipY * 0.2)}C${formatPoint(rootX + length * 0.3, tipY)} ${formatPoint(rootX + length * 0.7, tipY * 0.6)} ${formatPoint(rootX + length, tipY * 1.1)}`;
  });
  return transformPath(fibers, bundle);
}

/** Draws a soft, fluffy plume. */
export function drawMarabou(bundle: Bundle, { palette, tone }: ColorPattern): string {
  const backLayer = traceMarabouFibers(bundle, 70, 1);
  return (
    drawStroke(backLayer, tone === 'dark' ? RIM_LIGHT : palette.side, 6, {
      'stroke-opacity': 0.35,
    }) +
    drawStroke(backLayer, palette.back, 2.6) +
    drawStroke(traceMarabouFibers(bundle, 70, 3), palette.side, 1.7) +
    drawStroke(traceMarabouFibers(bundle, 50, 5), palette.belly, 0.9)
  );
}

/** A feather wound round a horizontal shank from x to x + width. */
export interface Hackle {
  x: number;
  y: number;
  width: number;
  fiberLength: number;
  /** Least and greatest angle in degrees between a fibre and the rearward shank. */
  angleRange: readonly [number, number];
}

export function drawHackle(hackle: Hackle, colors: readonly string[]): string {
  const [minAngle, maxAngle] = hackle.angleRange;
  const traceFibers = (seed: number): string =>
    repeatPath(36, (fraction, index) => {
      const direction = index % 2 === 0 ? 1 : -1;
      const scale = hackle.fiberLength * (0.75 + 0.25 * sampleNoise(index, seed + 9));
      const angle = minAngle + (maxAngle - minAngle) * sampleNoise(index, seed);
      return transformPath('M0 0 Q0.5 0.08 1 0', {
        x: hackle.x + fraction * hackle.width,
        y: hackle.y,
        rotation: direction * angle,
        scale,
        scaleY: direction * scale,
      });
    });
  return colors.map((color, index) => drawStroke(traceFibers(index + 1), color, 1.1)).join('');
}

/** Draws the wavy strips cut into the end of a hollow body of radius `rootRadius`. */
export function drawTentacles(bundle: Bundle, rootRadius: number, pattern: ColorPattern): string {
  const { back, side, belly } = pattern.palette;
  const drawLayer = (color: string, count: number, seed: number): string => {
    const tentacles = repeatPath(count, (_fraction, index) => {
      const offset = ((index + 0.5) / count) * 2 - 1;
      const length = bundle.length * (1 - 0.25 * sampleNoise(index, seed));
      const wave = (sampleNoise(index, seed + 1) - 0.5) * 26;
      const tipY = offset * bundle.spread;
      return `M${formatPoint(0, offset * rootRadius)}C${formatPoint(length * 0.35, offset * rootRadius * 1.3)} ${formatPoint(length * 0.65, tipY + wave)} ${formatPoint(length, tipY - wave / 3)}`;
    });
    return drawStrands(transformPath(tentacles, bundle), color, 4.6, pattern);
  };
  return drawLayer(back, 11, 1) + drawLayer(side, 8, 3) + drawLayer(belly, 3, 5);
}

/** Draws a fuzzy body of wound yarn or fur. */
export function drawChenille(spine: Spine, pattern: ColorPattern): string {
  const outline = traceSpineOutline(spine);
  const fuzz = { 'stroke-linecap': 'butt', 'stroke-dasharray': '1 1.6' };
  return (
    drawShadedPart(outline, pattern.palette.back) +
    drawStroke(outline + traceRibs(spine, 8), pattern.palette.side, 5.5, fuzz)
  );
}
