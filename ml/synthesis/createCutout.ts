import type { RgbImage } from '../../functions/src/recognition/image';

/** A pixel whose darkest channel reaches this value may be background. */
const MIN_WHITE_VALUE = 238;
/** An outline pixel is opaque below this value, and fades out towards white. */
const MAX_OPAQUE_OUTLINE_VALUE = 150;
const MIN_BACKGROUND_FRACTION = 0.25;
const MIN_SUBJECT_FRACTION = 0.01;

/** Row-major, interleaved RGBA. */
export interface Cutout {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/**
 * Isolates the largest object of a shop photo, which discards logos and captions. Returns null when
 * `image` has no white background.
 */
export function createCutout({ pixels, width, height }: RgbImage): Cutout | null {
  const area = width * height;
  const whiteness = Uint8Array.from({ length: area }, (_, index) =>
    Math.min(pixels[3 * index]!, pixels[3 * index + 1]!, pixels[3 * index + 2]!),
  );
  const isOnBorder = (index: number): boolean => listNeighbors(index, width, area).length < 4;
  const background = findComponents(
    whiteness.map((value) => Number(value >= MIN_WHITE_VALUE)),
    width,
  )
    .filter((component) => component.some(isOnBorder))
    .flat();
  if (background.length < MIN_BACKGROUND_FRACTION * area) return null;

  const foregroundMask = new Uint8Array(area).fill(1);
  for (const index of background) foregroundMask[index] = 0;
  const [subject = []] = findComponents(foregroundMask, width).sort(
    (left, right) => right.length - left.length,
  );
  if (subject.length < MIN_SUBJECT_FRACTION * area) return null;

  const rgba = new Uint8ClampedArray(4 * area);
  for (const index of subject) {
    const isInterior = listNeighbors(index, width, area).every(
      (neighbor) => foregroundMask[neighbor],
    );
    rgba.set(pixels.subarray(3 * index, 3 * index + 3), 4 * index);
    rgba[4 * index + 3] = isInterior
      ? 255
      : (255 * (255 - whiteness[index]!)) / (255 - MAX_OPAQUE_OUTLINE_VALUE);
  }
  return { pixels: new Uint8Array(rgba.buffer), width, height };
}

/** Returns the pixel indices of each 4-connected region of non-zero values in `mask`. */
function findComponents(mask: Uint8Array, width: number): number[][] {
  const unvisited = mask.slice();
  const components: number[][] = [];
  for (let start = 0; start < mask.length; start++) {
    if (!unvisited[start]) continue;
    unvisited[start] = 0;
    const queue = [start];
    for (const index of queue) {
      for (const neighbor of listNeighbors(index, width, mask.length)) {
        if (unvisited[neighbor]) queue.push(neighbor);
        unvisited[neighbor] = 0;
      }
    }
    components.push(queue);
  }
  return components;
}

function listNeighbors(index: number, width: number, area: number): number[] {
  const neighbors = [];
  if (index % width > 0) neighbors.push(index - 1);
  if (index % width < width - 1) neighbors.push(index + 1);
  if (index >= width) neighbors.push(index - width);
  if (index + width < area) neighbors.push(index + width);
  return neighbors;
}
