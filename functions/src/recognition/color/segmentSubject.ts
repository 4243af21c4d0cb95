import type { RgbImage } from '../image';
import type { SubjectRegion } from '../locateSubject';

const ITERATION_COUNT = 3;
/** Histogram levels for each of red, green and blue. */
const LEVEL_COUNT = 12;
const BLUR_RADIUS_PX = 2;
const CENTER_PROBABILITY = 0.8;
/** At the edge of the region, the prior is exp(−PRIOR_FALLOFF) times that of its centre. */
const PRIOR_FALLOFF = 2;
/** Added to both sides of the neighbourhood odds, so that thin legs and skirts survive. */
const NEIGHBORHOOD_SMOOTHING = 0.3;

/**
 * Returns each pixel's weight, from 0 to 1, as part of the subject in `region`.
 *
 * As in GrabCut, it alternates between fitting colour histograms to the subject and the background
 * and reassigning the pixels. A hand or a deck continues outside `region`, so its colours become
 * background inside it too.
 */
export function segmentSubject(image: RgbImage, region: SubjectRegion): Float32Array {
  const bins = quantizeColors(image);
  const prior = calculateRegionPrior(image, region);
  // The square root weakens the prior, because the region is only accurate to an encoder cell.
  const priorOdds = prior.map((probability) => Math.sqrt(probability / (1 - probability)));
  let mask = prior;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const colorOdds = calculateColorOdds(bins, mask);
    mask = blurMask(mask, image.width).map((neighborhood, index) => {
      const neighborhoodOdds =
        (neighborhood + NEIGHBORHOOD_SMOOTHING) / (1 - neighborhood + NEIGHBORHOOD_SMOOTHING);
      const odds = colorOdds[bins[index]!]! * priorOdds[index]! * neighborhoodOdds;
      return odds / (1 + odds);
    });
  }
  // Outline pixels and uncertain ones are partly background, so they count much less.
  return blurMask(mask, image.width).map(
    (neighborhood, index) => (neighborhood * mask[index]!) ** 2,
  );
}

function quantizeColors({ pixels, width, height }: RgbImage): Uint16Array {
  const getLevel = (index: number): number => Math.floor((pixels[index]! * LEVEL_COUNT) / 256);
  return new Uint16Array(width * height).map(
    (_, index) =>
      (getLevel(3 * index) * LEVEL_COUNT + getLevel(3 * index + 1)) * LEVEL_COUNT +
      getLevel(3 * index + 2),
  );
}

function calculateRegionPrior({ width, height }: RgbImage, region: SubjectRegion): Float32Array {
  const cosine = Math.cos(region.angle);
  const sine = Math.sin(region.angle);
  return new Float32Array(width * height).map((_, index) => {
    const x = (index % width) - region.centerX;
    const y = Math.floor(index / width) - region.centerY;
    const along = (x * cosine + y * sine) / (region.length / 2);
    const across = (y * cosine - x * sine) / (region.breadth / 2);
    return CENTER_PROBABILITY * Math.exp(-PRIOR_FALLOFF * (along * along + across * across));
  });
}

/** Returns, for each colour bin, its frequency in the subject over that in the background. */
function calculateColorOdds(bins: Uint16Array, mask: Float32Array): Float32Array {
  const subjectCounts = new Float32Array(LEVEL_COUNT ** 3).fill(0.5);
  const backgroundCounts = subjectCounts.slice();
  for (let index = 0; index < bins.length; index++) {
    subjectCounts[bins[index]!]! += mask[index]!;
    backgroundCounts[bins[index]!]! += 1 - mask[index]!;
  }
  const subjectArea = mask.reduce((sum, weight) => sum + weight, 0);
  const areaRatio = (mask.length - subjectArea + 1) / (subjectArea + 1);
  return subjectCounts.map((count, bin) => (areaRatio * count) / backgroundCounts[bin]!);
}

/** A separable box blur of the row-major `mask`. Rows wrap around, which only affects the border. */
function blurMask(mask: Float32Array, width: number): Float32Array {
  return blurWithStride(blurWithStride(mask, 1), width);
}

function blurWithStride(values: Float32Array, stride: number): Float32Array {
  const blurred = values.slice();
  const radius = BLUR_RADIUS_PX * stride;
  for (let index = radius; index < values.length - radius; index++) {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset += stride) sum += values[index + offset]!;
    blurred[index] = sum / (2 * BLUR_RADIUS_PX + 1);
  }
  return blurred;
}
