import type { LengthEstimate } from '../../domain/recognition';

export interface LengthOutcome {
  expectedCm: number;
  estimate: LengthEstimate;
  /** The median length of the species. */
  baselineCm: number;
}

export type LengthMetrics = {
  count: number;
  meanErrorCm: number;
  baselineErrorCm: number;
  /** The fraction by which meanErrorCm is below baselineErrorCm. */
  errorReduction: number;
  /** The fraction of expected lengths inside the estimate's range. */
  rangeCoverage: number;
};

export function scoreLengths(outcomes: LengthOutcome[]): LengthMetrics {
  const meanErrorCm = calculateMean(
    outcomes.map(({ expectedCm, estimate }) => Math.abs(estimate.lengthCm - expectedCm)),
  );
  const baselineErrorCm = calculateMean(
    outcomes.map(({ expectedCm, baselineCm }) => Math.abs(baselineCm - expectedCm)),
  );
  const covered = outcomes.filter(
    ({ expectedCm, estimate }) => expectedCm >= estimate.minCm && expectedCm <= estimate.maxCm,
  );
  return {
    count: outcomes.length,
    meanErrorCm,
    baselineErrorCm,
    errorReduction: 1 - meanErrorCm / baselineErrorCm,
    rangeCoverage: covered.length / outcomes.length,
  };
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
