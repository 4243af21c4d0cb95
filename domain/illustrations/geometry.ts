import { toRadians } from '../position';

/** Builders of SVG path data. All of them use only the absolute commands M, L, Q, C and Z. */

export type Point = readonly [x: number, y: number];
export type Circle = readonly [x: number, y: number, radius: number];

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Scales about the origin, rotates clockwise by `rotation` degrees, then moves the origin to x, y. */
export interface Transform {
  x: number;
  y: number;
  rotation?: number;
  scale?: number;
  /** Defaults to `scale`. */
  scaleY?: number;
}

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;
const UNIT_CIRCLE =
  'M-1 0 C-1 -0.552 -0.552 -1 0 -1 C0.552 -1 1 -0.552 1 0 C1 0.552 0.552 1 0 1 C-0.552 1 -1 0.552 -1 0Z';

export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** `pathData` must consist of absolute commands whose arguments are "x y" pairs. */
export function transformPath(pathData: string, transform: Transform): string {
  const { x, y, rotation = 0, scale = 1, scaleY = scale } = transform;
  const cosine = Math.cos(toRadians(rotation));
  const sine = Math.sin(toRadians(rotation));
  return pathData.replace(COORDINATE_PAIR, (_pair, pairX: string, pairY: string) => {
    const scaledX = Number(pairX) * scale;
    const scaledY = Number(pairY) * scaleY;
    return formatPoint(
      x + scaledX * cosine - scaledY * sine,
      y + scaledX * sine + scaledY * cosine,
    );
  });
}

/** Returns one copy of `pathData` for each of `transforms`, as a single path. */
export function copyPath(pathData: string, transforms: readonly Transform[]): string {
  return transforms.map((transform) => transformPath(pathData, transform)).join('');
}

/** Returns `pathData` together with its reflection in the horizontal line at `axisY`. */
export function mirrorPath(pathData: string, axisY: number): string {
  return pathData + transformPath(pathData, { x: 0, y: 2 * axisY, scaleY: -1 });
}

/** Joins `count` subpaths (at least 2); `fraction` runs from 0 for the first to 1 for the last. */
export function repeatPath(
  count: number,
  traceSubpath: (fraction: number, index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => traceSubpath(index / (count - 1), index)).join(
    '',
  );
}

/** Returns the box around all points of `pathData`, control points included. */
export function measureBounds(pathData: string): Bounds {
  const pairs = [...pathData.matchAll(COORDINATE_PAIR)];
  const xValues = pairs.map((pair) => Number(pair[1]));
  const yValues = pairs.map((pair) => Number(pair[2]));
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  return transformPath(UNIT_CIRCLE, { x, y, scale: radiusX, scaleY: radiusY });
}

/** Returns a pseudo-random value in [0, 1) that depends only on `index` and `seed`. */
export function sampleNoise(index: number, seed: number): number {
  const value = Math.sin(index * 12.9898 + seed * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** Scatters `count` minimal segments over `bounds`; a round-capped stroke draws each as a dot. */
export function traceScatteredDots(bounds: Bounds, count: number, seed: number): string {
  return repeatPath(count, (fraction, index) => {
    const x = bounds.x + fraction * bounds.width;
    const y = bounds.y + sampleNoise(index, seed) * bounds.height;
    return `M${formatPoint(x, y)}L${formatPoint(x + 0.2, y)}`;
  });
}
