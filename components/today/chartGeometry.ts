import { clampValue } from '../../domain/arithmetic';
import { formatPoint, type Point } from '../../domain/illustrations/geometry';

/** The smallest score range that fills the chart, so that a flat day looks flat. */
const MIN_SCORE_SPAN = 25;
const TOP_INSET = 26;
const BOTTOM_INSET = 18;

/** Returns one point for each score, at the horizontal centre of its hour. */
export function plotScores(scores: readonly number[], width: number, height: number): Point[] {
  const maxScore = Math.max(...scores);
  const scoreSpan = Math.max(maxScore - Math.min(...scores), MIN_SCORE_SPAN);
  return scores.map((score, index) => [
    ((index + 0.5) * width) / scores.length,
    TOP_INSET + ((maxScore - score) / scoreSpan) * (height - TOP_INSET - BOTTOM_INSET),
  ]);
}

/** Returns a smooth path from x = 0 to width that uses points as its control points. */
export function traceScoreLine(points: readonly Point[], width: number): string {
  return points
    .map(([x, y], index) => {
      const [nextX, nextY] = points[index + 1] ?? [2 * width - x, y];
      const start = index === 0 ? `M${formatPoint(0, y)}` : '';
      return `${start}Q${formatPoint(x, y)} ${formatPoint((x + nextX) / 2, (y + nextY) / 2)}`;
    })
    .join('');
}

export function findHourIndex(x: number, width: number, hourCount: number): number {
  return clampValue(Math.floor((x / width) * hourCount), 0, hourCount - 1);
}
