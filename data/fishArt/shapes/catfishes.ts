import type { FishShape } from '../../../domain/illustrations/fish/types';

export const CHANNEL_CATFISH: FishShape = {
  back: [-0.8, 2.1, 4, 6, 8.5, 11, 11.2, 10, 8.2, 6, 4.6, 5],
  belly: [1.8, 3.4, 4.9, 6.6, 8.6, 10.6, 11.6, 10.6, 8.2, 5.8, 4.5, 4.9],
  headLength: 24,
  eyes: [{ x: 10, level: 36, radius: 1.4 }],
  mouth: { x: 6.5, level: 72, jawOffset: 0.9, lipWidth: 1 },
  dorsalFins: [{ base: [30, 38], heights: [15, 14, 10, 5], rake: [24, 62] }],
  analFins: [{ base: [60, 84], heights: [6, 9.5, 9, 7.5, 4.5] }],
  adiposeFinX: 77,
  tail: { kind: 'forked', length: 23, halfSpan: 14 },
  pectoralFin: { kind: 'pointed', length: 15, level: 76, angle: 37 },
  pelvicFin: { x: 47, length: 11 },
  barbelPath:
    'M5 0.6Q17 1 23 15Q16 2.4 4.6 1.8ZM4 -2.6Q5 -8 11 -10.5Q5.8 -7.4 4.9 -2.6ZM3.4 4Q2 9 4 13Q2.8 9 4.3 4.2ZM7 5.2Q7 12 12 16Q7.9 11.6 8 5.4Z',
};

export const BLUE_CATFISH: FishShape = {
  ...CHANNEL_CATFISH,
  back: [-1, 1.4, 3.4, 6.2, 10.2, 14, 13.6, 11.4, 8.8, 6.2, 4.6, 5],
  belly: [2, 3.6, 5.2, 7.2, 9.8, 12.6, 13.8, 11.8, 8.8, 6, 4.5, 4.9],
  eyes: [{ x: 9.5, level: 42, radius: 1.2 }],
  analFins: [{ base: [56, 89], heights: [9, 8.4, 7.4, 6.4, 5], rake: [35, 55] }],
  pelvicFin: { x: 45, length: 11 },
};

export const BULLHEAD: FishShape = {
  ...CHANNEL_CATFISH,
  back: [-0.2, 2.4, 4.6, 7, 9.8, 12.2, 12.6, 11.4, 9.4, 7.2, 6, 6.4],
  belly: [1.4, 3.6, 5.6, 7.8, 10.2, 12.6, 13.8, 12.4, 9.6, 7, 5.8, 6.2],
  headLength: 27,
  eyes: [{ x: 10, level: 33, radius: 1.3 }],
  mouth: { x: 7, level: 66, jawOffset: 0.2, lipWidth: 1.1 },
  dorsalFins: [{ base: [32, 41], heights: [13, 14, 12, 6], rake: [20, 62] }],
  analFins: [{ base: [62, 83], heights: [7, 11, 11, 9, 5] }],
  tail: { kind: 'square', length: 19, halfSpan: 10.5 },
  pectoralFin: { kind: 'round', length: 14, level: 74, angle: 37 },
};

export const FLATHEAD_CATFISH: FishShape = {
  ...BULLHEAD,
  back: [0.4, 1.9, 3, 4.4, 6.6, 9.2, 10.4, 9.6, 8, 6.2, 5, 5.4],
  belly: [0.8, 3, 4.8, 6.6, 8.6, 10.6, 11.8, 10.6, 8.2, 6, 4.9, 5.3],
  eyes: [{ x: 8.5, level: 27, radius: 1 }],
  mouth: { x: 7.5, level: 60, jawOffset: -1.8, lipWidth: 1.1 },
  dorsalFins: [{ base: [34, 43], heights: [11, 12, 10.5, 6], rake: [22, 62] }],
  analFins: [{ base: [68, 82], heights: [7, 10.5, 10, 5] }],
};

export const WELS_CATFISH: FishShape = {
  back: [0.6, 2.5, 4, 5.6, 7.2, 8.3, 8.3, 7.4, 6, 4.5, 3.1, 2.7],
  belly: [0.8, 3, 4.8, 6.6, 8.4, 9.8, 9.4, 7.8, 6.2, 4.6, 3.1, 2.7],
  headLength: 21,
  eyes: [{ x: 8, level: 27, radius: 0.9 }],
  mouth: { x: 8.5, level: 60, jawOffset: -1.3, lipWidth: 1.1 },
  dorsalFins: [{ base: [29, 32], heights: [7, 7.5, 6, 3] }],
  analFins: [{ base: [42, 99], heights: [5, 7, 7, 7, 7, 7, 6], rake: [30, 50] }],
  tail: { kind: 'round', length: 12, halfSpan: 6 },
  pectoralFin: { kind: 'round', length: 12, level: 70, angle: 25 },
  pelvicFin: { x: 34, length: 8 },
  barbelPath:
    'M5.4 -0.4Q24 -1 33 18Q23 0.4 5 0.7ZM3.4 4Q2.6 8 4 11Q3.3 8 4.2 4.2ZM8 5.4Q8 10 11 13Q8.8 10 8.9 5.6Z',
};

export const SAIL_CATFISH: FishShape = {
  ...CHANNEL_CATFISH,
  back: [-1, 2.2, 4.6, 7, 9.6, 11.6, 11.6, 10.4, 8.2, 5.8, 4.1, 4.4],
  eyes: [{ x: 8, level: 48, radius: 1.7 }],
  dorsalFins: [{ base: [28, 36], heights: [36, 12, 9, 7, 6, 5, 4, 3], rake: [34, 62] }],
  analFins: [{ base: [66, 82], heights: [11, 7, 4.5, 4] }],
  tail: { kind: 'forked', length: 25, halfSpan: 17 },
  pectoralFin: { kind: 'sickle', length: 25, level: 78, angle: 33 },
  barbelPath: 'M5 2Q16 20 44 20Q15.6 21 4.4 2.6ZM4 4.2Q3.4 8 5.4 11.4Q4.2 8 4.9 4.4Z',
};
