import { findSpecies } from '../../../../data/species';
import { quantizeVector } from '../linearHead';
import { convertToSizeScore, estimateLength } from './estimateLength';

const bass = findSpecies('largemouth-bass');

function estimateFromScore(score, speciesId = bass.id) {
  const weights = [quantizeVector(Float32Array.of(score, 0))];
  const head = { means: [0], deviations: [1], weights, rangeOffsets: [-0.1, 0.1] };
  return estimateLength(head, Float32Array.of(1), speciesId);
}

test.each([15, 55])('recovers %d cm from its size score', (lengthCm) => {
  expect(estimateFromScore(convertToSizeScore(lengthCm, bass)).lengthCm).toBe(lengthCm);
});

test('gives a larger fish a wider range', () => {
  const small = estimateFromScore(convertToSizeScore(15, bass));
  const large = estimateFromScore(convertToSizeScore(55, bass));
  expect(large.maxCm - large.minCm).toBeGreaterThan(small.maxCm - small.minCm);
});

test('limits the range to the maximum length of the species', () => {
  expect(estimateFromScore(10).maxCm).toBe(bass.maxLengthCm);
});

test('returns the minimum length for a negative score', () => {
  expect(estimateFromScore(-2).lengthCm).toBe(4);
});

test('returns null for an unknown species', () => {
  expect(estimateFromScore(1, 'other-fish')).toBeNull();
});
