import { clampValue } from '../../../arithmetic';
import { formatPoint, repeatPath, type Circle, type Point } from '../../geometry';

/** Cross-sections along the centre line of a round body such as a worm, from nose to tail. */
export type Spine = readonly [Circle, Circle, ...Circle[]];

const SAMPLES_PER_SEGMENT = 4;
const TANGENT_STEP = 0.001;

/** Returns the Catmull-Rom interpolation of `spine` at `fraction`, clamped to the range 0 to 1. */
function interpolateSpine(spine: Spine, fraction: number): Circle {
  const position = clampValue(fraction, 0, 1) * (spine.length - 1);
  const index = Math.floor(position);
  const t = position - index;
  const start = spine[index] ?? spine[0];
  const previous = spine[index - 1] ?? start;
  const end = spine[index + 1] ?? start;
  const next = spine[index + 2] ?? end;
  const interpolateAxis = (axis: 0 | 1 | 2): number =>
    start[axis] +
    (end[axis] - start[axis]) * t * t * (3 - 2 * t) +
    ((end[axis] - previous[axis]) / 2) * t * (1 - t) ** 2 -
    ((next[axis] - start[axis]) / 2) * t * t * (1 - t);
  return [interpolateAxis(0), interpolateAxis(1), interpolateAxis(2)];
}

/** Returns the point that lies `along` radii toward the tail and `across` radii sideways of `fraction`. */
function getOffsetPoint(spine: Spine, fraction: number, along: number, across: number): Point {
  const [x, y, radius] = interpolateSpine(spine, fraction);
  const [previousX, previousY] = interpolateSpine(spine, fraction - TANGENT_STEP);
  const [nextX, nextY] = interpolateSpine(spine, fraction + TANGENT_STEP);
  const angle = Math.atan2(nextY - previousY, nextX - previousX);
  return [
    x + radius * (along * Math.cos(angle) - across * Math.sin(angle)),
    y + radius * (along * Math.sin(angle) + across * Math.cos(angle)),
  ];
}

/** Returns the closed outline of `spine`, with rounded ends. */
export function traceSpineOutline(spine: Spine): string {
  const stepCount = (spine.length - 1) * SAMPLES_PER_SEGMENT;
  const traceSide = (across: number): Point[] => [
    getOffsetPoint(spine, 0, -1, across * 0.8),
    ...Array.from({ length: stepCount + 1 }, (_, step) =>
      getOffsetPoint(spine, step / stepCount, 0, across),
    ),
    getOffsetPoint(spine, 1, 1, across * 0.8),
  ];
  const controlPoints = [...traceSide(-1), ...traceSide(1).reverse()];
  const nose = formatPoint(...getOffsetPoint(spine, 0, -1, 0));
  const curves = controlPoints.map(([x, y], index) => {
    const next = controlPoints[index + 1];
    return `Q${formatPoint(x, y)} ${next ? formatPoint((x + next[0]) / 2, (y + next[1]) / 2) : nose}`;
  });
  return `M${nose}${curves.join('')}Z`;
}

/** Returns `count` arcs across `spine`, between the fractions `start` and `end` of its sections. */
export function traceRibs(spine: Spine, count: number, start = 0, end = 1): string {
  return repeatPath(count, (fraction) => {
    const formatOffset = (along: number, across: number): string =>
      formatPoint(...getOffsetPoint(spine, start + fraction * (end - start), along, across));
    return `M${formatOffset(0, -1)}Q${formatOffset(0.5, 0)} ${formatOffset(0, 1)}`;
  });
}
