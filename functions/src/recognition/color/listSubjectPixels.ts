import type { RgbImage } from '../image';

const MIN_MASK_WEIGHT = 0.01;

/** A colour in opponent space. `luma` is from 0 to 1, and the other two from −1 to 1. */
export interface OpponentColor {
  luma: number;
  redCyan: number;
  greenBlue: number;
}

export interface SubjectPixel extends OpponentColor {
  /** The weights of a subject's pixels sum to 1. */
  weight: number;
  /** Position on the subject's principal axes, in standard deviations from its centre. */
  along: number;
  across: number;
  /** Absolute change of the green channel on each axis, attenuated at the subject's outline. */
  gradientAlong: number;
  gradientAcross: number;
}

/** Returns the pixels of `mask` in the subject's own frame, which does not depend on its angle. */
export function listSubjectPixels(image: RgbImage, mask: Float32Array): SubjectPixel[] {
  const indices = [...mask.keys()].filter((index) => mask[index]! >= MIN_MASK_WEIGHT);
  const totalWeight = indices.reduce((sum, index) => sum + mask[index]!, 0);
  const calculateMean = (getValue: (index: number) => number): number =>
    indices.reduce((sum, index) => sum + mask[index]! * getValue(index), 0) / totalWeight;

  const centerX = calculateMean((index) => index % image.width);
  const centerY = calculateMean((index) => Math.floor(index / image.width));
  const getX = (index: number): number => (index % image.width) - centerX;
  const getY = (index: number): number => Math.floor(index / image.width) - centerY;
  const covariance = calculateMean((index) => getX(index) * getY(index));
  const varianceDifference = calculateMean((index) => getX(index) ** 2 - getY(index) ** 2);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const getAlong = (index: number): number => getX(index) * cosine + getY(index) * sine;
  const getAcross = (index: number): number => getY(index) * cosine - getX(index) * sine;
  const alongDeviation = Math.sqrt(calculateMean((index) => getAlong(index) ** 2)) || 1;
  const acrossDeviation = Math.sqrt(calculateMean((index) => getAcross(index) ** 2)) || 1;

  return indices.map((index) => {
    const gradientX = measureGradient(image, mask, index, 1);
    const gradientY = measureGradient(image, mask, index, image.width);
    return {
      weight: mask[index]! / totalWeight,
      along: getAlong(index) / alongDeviation,
      across: getAcross(index) / acrossDeviation,
      gradientAlong: Math.abs(gradientX * cosine + gradientY * sine),
      gradientAcross: Math.abs(gradientY * cosine - gradientX * sine),
      ...readOpponentColor(image, index),
    };
  });
}

function readOpponentColor({ pixels }: RgbImage, index: number): OpponentColor {
  const red = pixels[3 * index]! / 255;
  const green = pixels[3 * index + 1]! / 255;
  const blue = pixels[3 * index + 2]! / 255;
  return {
    luma: 0.3 * red + 0.59 * green + 0.11 * blue,
    redCyan: red - (green + blue) / 2,
    greenBlue: ((green - blue) * Math.sqrt(3)) / 2,
  };
}

function measureGradient(
  { pixels }: RgbImage,
  mask: Float32Array,
  index: number,
  stride: number,
): number {
  if (index < stride || index + stride >= mask.length) return 0;
  const difference = (pixels[3 * (index + stride) + 1]! - pixels[3 * (index - stride) + 1]!) / 255;
  return difference * mask[index + stride]! * mask[index - stride]!;
}
