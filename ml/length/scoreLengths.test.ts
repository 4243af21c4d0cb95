import { scoreLengths } from './scoreLengths';

const outcomes = [
  { expectedCm: 20, estimate: { lengthCm: 24, minCm: 20, maxCm: 28 }, baselineCm: 40 },
  { expectedCm: 60, estimate: { lengthCm: 54, minCm: 50, maxCm: 58 }, baselineCm: 40 },
];

test('compares the mean absolute error with that of the baseline', () => {
  expect(scoreLengths(outcomes)).toMatchObject({
    meanErrorCm: 5,
    baselineErrorCm: 20,
    errorReduction: 0.75,
  });
});

test('counts a length on the bound of its range as covered', () => {
  expect(scoreLengths(outcomes).rangeCoverage).toBe(0.5);
});
