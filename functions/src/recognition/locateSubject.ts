import type { SaliencyMap } from './encoder';

/** Size of the region, in standard deviations of the saliency along each axis. */
const LENGTH_IN_DEVIATIONS = 4.9;
const BREADTH_IN_DEVIATIONS = 4.4;
/** Below this ratio of length to breadth the principal axis is noise, and the angle is 0. */
const MIN_ELONGATION = 1.3;
/** Asymmetric padding centres a cell's receptive field at this fraction of the cell. */
const CELL_CENTER = 0.75;

/** A rotated rectangle in image pixels. */
export interface SubjectRegion {
  centerX: number;
  centerY: number;
  /** Extent along the axis at `angle`. */
  length: number;
  breadth: number;
  /** Radians clockwise from the x axis, from −π/2 to π/2. */
  angle: number;
}

interface WeightedPoint {
  x: number;
  y: number;
  weight: number;
}

/** Fits a rectangle to the first and second moments of `saliency`, in an image of `size`. */
export function locateSubject(
  saliency: SaliencyMap,
  size: { width: number; height: number },
): SubjectRegion {
  const cellWidth = size.width / saliency.columnCount;
  const cellHeight = size.height / saliency.rowCount;
  const points = calculateCellWeights(saliency.values).map((weight, index) => ({
    x: ((index % saliency.columnCount) + CELL_CENTER) * cellWidth,
    y: (Math.floor(index / saliency.columnCount) + CELL_CENTER) * cellHeight,
    weight,
  }));
  const calculateMoment = (getValue: (point: WeightedPoint) => number): number =>
    points.reduce((sum, point) => sum + point.weight * getValue(point), 0);

  const centerX = calculateMoment(({ x }) => x);
  const centerY = calculateMoment(({ y }) => y);
  const varianceX = calculateMoment(({ x }) => (x - centerX) ** 2) + cellWidth ** 2 / 12;
  const varianceY = calculateMoment(({ y }) => (y - centerY) ** 2) + cellHeight ** 2 / 12;
  const covariance = calculateMoment(({ x, y }) => (x - centerX) * (y - centerY));

  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  const majorVariance = (varianceX + varianceY) / 2 + spread;
  const minorVariance = (varianceX + varianceY) / 2 - spread;
  const isElongated = majorVariance >= minorVariance * MIN_ELONGATION ** 2;
  const length = LENGTH_IN_DEVIATIONS * Math.sqrt(isElongated ? majorVariance : varianceX);
  const breadth = BREADTH_IN_DEVIATIONS * Math.sqrt(isElongated ? minorVariance : varianceY);
  const maxExtent = Math.max(size.width, size.height);
  return {
    centerX,
    centerY,
    length: Math.min(length, maxExtent),
    breadth: Math.min(breadth, maxExtent),
    angle: isElongated ? Math.atan2(2 * covariance, varianceX - varianceY) / 2 : 0,
  };
}

/** Returns each cell's squared excess over the median, normalised to a sum of 1. */
function calculateCellWeights(values: Float32Array): number[] {
  // EfficientNetV2 accumulates global context in the last cell, wherever the subject is.
  const cells = [...values.subarray(0, -1)];
  const median = [...cells].sort((left, right) => left - right)[Math.floor(cells.length / 2)]!;
  const weights = cells.map((value) => Math.max(value - median, 0) ** 2 + Number.EPSILON);
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / total);
}
