import type { FishShape } from '../../../domain/illustrations/fish/types';

const CARP: FishShape = {
  back: [-2, 1, 4.4, 8.8, 14.2, 18.2, 19.4, 17.6, 13.6, 9.2, 6.8, 7],
  belly: [3.2, 4.8, 6.6, 9, 12, 14.8, 16.4, 15.8, 13, 8.8, 6.6, 6.8],
  headLength: 27,
  eyes: [{ x: 10.5, level: 39, radius: 1.8 }],
  mouth: { x: 4.5, level: 82, jawOffset: 0.9, lipWidth: 1.6 },
  dorsalFins: [{ base: [42, 81], heights: [14, 8.5, 6.5, 6, 5.5, 4.5] }],
  analFins: [{ base: [73, 82], heights: [13, 11.5, 7.5, 5] }],
  tail: { kind: 'forked', length: 23, halfSpan: 16.5 },
  pectoralFin: { kind: 'round', length: 16, level: 83, angle: 37 },
  pelvicFin: { x: 45, length: 15 },
  scaleSize: 4.4,
};

export const COMMON_CARP: FishShape = {
  ...CARP,
  barbelPath: 'M4.4 3.8Q4.6 8 7.6 10.6Q5.5 7.6 5.4 3.9ZM2 2.2Q1 4.8 1.8 7Q1.7 4.8 2.8 2.5Z',
};

export const CRUCIAN_CARP: FishShape = {
  ...CARP,
  back: [0, 3, 7, 12, 18, 22.6, 24.2, 22.2, 16.8, 10.6, 7.6, 7.8],
  belly: [0.6, 3.4, 6.8, 10.6, 15, 18.8, 20.8, 20, 16.2, 10.2, 7.4, 7.6],
  eyes: [{ x: 9.5, level: 42, radius: 2.2 }],
  mouth: { x: 4, level: 66, jawOffset: 0, lipWidth: 1.3 },
  dorsalFins: [{ base: [45, 80], heights: [11, 13, 12.5, 10.5, 6] }],
  analFins: [{ base: [72, 82], heights: [11, 13, 11, 6] }],
  tail: { kind: 'notched', length: 22, halfSpan: 15 },
  scaleSize: 4,
};

export const TENCH: FishShape = {
  back: [-0.4, 2.4, 5.2, 8.4, 12, 14.8, 15.8, 14.8, 12, 9, 7.6, 7.8],
  belly: [1.2, 3.2, 5.4, 8, 10.8, 13.2, 14.4, 13.8, 11.4, 8.4, 7.2, 7.4],
  headLength: 26,
  eyes: [{ x: 10, level: 38, radius: 1.5 }],
  mouth: { x: 4.5, level: 68, jawOffset: 0.2, lipWidth: 1.5 },
  dorsalFins: [{ base: [49, 63], heights: [13, 17, 16, 9], rake: [22, 66] }],
  analFins: [{ base: [70, 80], heights: [11, 14, 13, 7] }],
  tail: { kind: 'square', length: 20, halfSpan: 13.5 },
  pectoralFin: { kind: 'round', length: 16, level: 80, angle: 35 },
  pelvicFin: { x: 47, length: 17 },
  scaleSize: 1.4,
  barbelPath: 'M4.2 2Q4.2 5 5.8 7Q5 4.8 5 2Z',
};

export const ROACH: FishShape = {
  back: [0, 2.2, 4.8, 7.8, 11.4, 14.6, 16.2, 14.8, 11.2, 7.2, 5, 5.2],
  belly: [0.6, 2.6, 4.9, 7.6, 10.8, 13.8, 15.4, 14.6, 11.4, 7.2, 4.9, 5.1],
  headLength: 23,
  eyes: [{ x: 8, level: 42, radius: 2.3 }],
  mouth: { x: 4, level: 66, jawOffset: 0.3, lipWidth: 1.2 },
  dorsalFins: [{ base: [46, 60], heights: [17, 14, 9, 5.5] }],
  analFins: [{ base: [69, 82], heights: [12, 9, 5.5, 4.5] }],
  tail: { kind: 'forked', length: 23, halfSpan: 15.5 },
  pectoralFin: { kind: 'pointed', length: 16, level: 80, angle: 35 },
  pelvicFin: { x: 46, length: 15 },
  scaleSize: 3.3,
};

export const RUDD: FishShape = {
  ...ROACH,
  mouth: { x: 3.8, level: 68, jawOffset: -1, lipWidth: 1.2 },
  back: [1.8, 3.4, 5.4, 8.2, 12.2, 16, 18, 17, 12.8, 7.8, 5.2, 5.4],
  belly: [-1.2, 1.8, 5, 8.4, 12.2, 15.8, 17.8, 17.2, 13.4, 7.8, 5.1, 5.3],
  dorsalFins: [{ base: [55, 67], heights: [16, 13, 9, 5.5] }],
};

export const BREAM: FishShape = {
  ...ROACH,
  back: [-1.6, 1.2, 4.2, 8.4, 14.8, 20.6, 23.4, 21.8, 15, 8.4, 5.2, 5.4],
  belly: [2.2, 3.8, 6, 9, 13.4, 18, 21, 21, 16, 8.8, 5.1, 5.3],
  mouth: { x: 4, level: 80, jawOffset: 0.9, lipWidth: 1.3 },
  dorsalFins: [{ base: [52, 63], heights: [22, 17, 10, 5] }],
  analFins: [{ base: [61, 88], heights: [16, 9, 5.5, 5, 4.5] }],
  tail: { kind: 'forked', length: 26, halfSpan: 18 },
  pelvicFin: { x: 43, length: 15 },
  scaleSize: 2.8,
};

export const BLEAK: FishShape = {
  ...ROACH,
  back: [1.6, 2.9, 4.3, 6, 8, 9.6, 10.4, 9.8, 8, 5.8, 4, 4.2],
  belly: [-1, 1.4, 3.8, 6.2, 8.6, 10.8, 12, 11.6, 9, 5.8, 3.9, 4.1],
  headLength: 21,
  eyes: [{ x: 7, level: 42, radius: 2.4 }],
  mouth: { x: 3.6, level: 66, jawOffset: -1, lipWidth: 1 },
  dorsalFins: [{ base: [54, 64], heights: [13, 11, 7, 4] }],
  analFins: [{ base: [64, 83], heights: [10, 6.5, 4.5, 3.5] }],
  tail: { kind: 'forked', length: 22, halfSpan: 13.5 },
  pelvicFin: { x: 43, length: 12 },
  scaleSize: 2.6,
};

export const CHUB: FishShape = {
  ...ROACH,
  back: [0, 2.8, 5.2, 7.5, 9.8, 11.6, 12.4, 11.8, 9.8, 7.2, 5.4, 5.6],
  belly: [1, 3.2, 5.2, 7.3, 9.6, 11.6, 12.6, 12.2, 10, 7.1, 5.3, 5.5],
  headLength: 24,
  eyes: [{ x: 8.5, level: 38, radius: 1.8 }],
  mouth: { x: 6.5, level: 68, jawOffset: 0.2, lipWidth: 1.6 },
  dorsalFins: [{ base: [48, 59], heights: [14, 13.5, 10.5, 6] }],
  analFins: [{ base: [71, 81], heights: [11, 11.5, 9.5, 5] }],
  tail: { kind: 'forked', length: 21, halfSpan: 14 },
  pelvicFin: { x: 48, length: 13 },
  scaleSize: 3.8,
};

export const BARBEL: FishShape = {
  ...CHUB,
  back: [-3, -0.4, 2.4, 5.4, 8.6, 11.2, 12.4, 11.2, 8.8, 6.4, 4.7, 4.9],
  belly: [4, 5.2, 6, 7, 8.2, 9.4, 10, 9.8, 8.4, 6, 4.5, 4.7],
  eyes: [{ x: 12, level: 32, radius: 1.4 }],
  mouth: { x: 6, level: 88, jawOffset: 2, lipWidth: 1.5 },
  dorsalFins: [{ base: [43, 55], heights: [18, 13, 8, 5.5] }],
  analFins: [{ base: [72, 80], heights: [13, 12, 8, 4] }],
  scaleSize: 2.2,
  barbelPath: 'M5.4 4.6Q6 9.6 10 12Q7 9 6.5 4.7ZM1 3Q-0.8 6.4 0.6 10Q0.2 6.4 2 3.4Z',
};
