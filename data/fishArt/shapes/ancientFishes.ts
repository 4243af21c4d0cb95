import type { FishShape } from '../../../domain/illustrations/fish/types';

export const BOWFIN: FishShape = {
  back: [0, 2.8, 5, 7, 8.7, 9.8, 10.2, 9.9, 9.1, 7.9, 6.8, 6.6],
  belly: [1.2, 3.2, 5.1, 7, 8.7, 9.9, 10.5, 10.2, 9, 7.5, 6.3, 6],
  headLength: 23,
  eyes: [{ x: 6.5, level: 33, radius: 1.4 }],
  mouth: { x: 11, level: 66, jawOffset: 0.3, lipWidth: 1.6, hasTeeth: true },
  dorsalFins: [{ base: [35, 94], heights: [4, 6, 6.5, 6.5, 7, 7, 5.5], rake: [35, 58] }],
  analFins: [{ base: [66, 75], heights: [7, 9.5, 8.5, 4] }],
  tail: { kind: 'round', length: 18, halfSpan: 9.5 },
  pectoralFin: { kind: 'round', length: 12, level: 76, angle: 33 },
  pelvicFin: { x: 48, length: 10 },
  scaleSize: 2.5,
};

export const LONGNOSE_GAR: FishShape = {
  back: [0, 0.7, 0.8, 1, 2.2, 4, 4.9, 5.1, 4.9, 4.2, 2.9, 2.9],
  belly: [0.7, 1.3, 1.4, 1.6, 2.4, 4, 5.1, 5.4, 5.1, 4.2, 2.8, 2.7],
  headLength: 30,
  eyes: [{ x: 21.5, level: 40, radius: 1.15 }],
  mouth: { x: 19, level: 62, jawOffset: 0.5, lipWidth: 0.4, hasTeeth: true },
  dorsalFins: [{ base: [84, 90], heights: [7, 9, 8, 4], rake: [42, 72] }],
  analFins: [{ base: [82, 89], heights: [7, 9.5, 8.5, 4], rake: [42, 72] }],
  tail: { kind: 'round', length: 16, halfSpan: 6.4 },
  pectoralFin: { kind: 'round', length: 8, level: 76, angle: 35 },
  pelvicFin: { x: 55, length: 8 },
  scaleSize: 1.8,
};

export const ALLIGATOR_GAR: FishShape = {
  ...LONGNOSE_GAR,
  back: [0, 1.4, 1.8, 2.8, 5.2, 7.2, 8.1, 8.2, 7.6, 6.1, 4.1, 4],
  belly: [1.4, 2.4, 2.9, 3.8, 5.6, 7.4, 8.6, 8.8, 8, 6.1, 4, 3.8],
  headLength: 27,
  eyes: [{ x: 15.5, level: 32, radius: 1.2 }],
  mouth: { x: 14, level: 64, jawOffset: 0.6, lipWidth: 0.8, hasTeeth: true },
  tail: { kind: 'round', length: 17, halfSpan: 8.5 },
  pectoralFin: { kind: 'round', length: 10, level: 78, angle: 35 },
  scaleSize: 2.3,
};

export const STURGEON: FishShape = {
  back: [0.4, 1.2, 2.4, 4.6, 7.2, 8.6, 8.6, 7.6, 6, 4.2, 2.8, 2.8],
  belly: [-0.4, 0.9, 2, 3.3, 4.9, 6.3, 7, 6.6, 5.4, 3.8, 2.4, 1.8],
  headLength: 23,
  eyes: [{ x: 11.5, level: 40, radius: 1 }],
  mouth: { x: 0.5, level: 50, jawOffset: 0, lipWidth: 0 },
  dorsalFins: [{ base: [74, 86], heights: [8, 7, 4, 2.5] }],
  analFins: [{ base: [80, 87], heights: [8, 7.5, 5, 2.5] }],
  tail: { kind: 'heterocercal', length: 22, halfSpan: 10.5 },
  pectoralFin: { kind: 'pointed', length: 15, level: 86, angle: 37 },
  pelvicFin: { x: 62, length: 8 },
  barbelPath:
    'M5 1.5Q4.4 4 5.2 5.6Q4.7 4 5.3 1.6ZM6.2 1.8Q5.8 4.2 6.7 6Q6.1 4.2 6.5 1.9ZM7.4 2Q7.1 4.5 8.2 6.2Q7.4 4.5 7.7 2.1ZM8.6 2.3Q8.5 4.7 9.7 6.2Q8.8 4.7 8.9 2.4ZM12.6 3.1Q14.6 6.4 17.4 4Z',
};

export const PADDLEFISH: FishShape = {
  back: [0.6, 2.4, 3.6, 5.4, 7.8, 10, 11, 10.4, 8.2, 5.4, 3.3, 3.3],
  belly: [3.4, 4.6, 5.8, 7.4, 9, 10.4, 11.2, 10.6, 8.4, 5.2, 3, 2.6],
  headLength: 34,
  eyes: [{ x: 4, level: 26, radius: 0.9 }],
  mouth: { x: 16, level: 62, jawOffset: 2.5, lipWidth: 0.7 },
  dorsalFins: [{ base: [62, 76], heights: [14, 11, 6, 3] }],
  analFins: [{ base: [68, 82], heights: [13, 10, 5.5, 3] }],
  tail: { kind: 'forked', length: 23, halfSpan: 17 },
  pectoralFin: { kind: 'pointed', length: 14, level: 84, angle: 37 },
  pelvicFin: { x: 54, length: 11 },
  billPath: 'M5 0.4Q-6 -0.2 -18 1.4Q-39 3.8 -39 -1.8Q-39 -7.2 -18 -4Q-6 -2 5 -3.3Z',
};
