import type { FishShape } from '../../../domain/illustrations/fish/types';

export const KING_MACKEREL: FishShape = {
  back: [0, 1.4, 3.3, 5.5, 7.5, 8.9, 9.7, 9.5, 7.6, 4.8, 2, 1.9],
  belly: [0.9, 2, 3.6, 5.5, 7.4, 8.9, 9.8, 9.7, 7.8, 4.8, 2, 1.9],
  headLength: 21,
  eyes: [{ x: 9, level: 38, radius: 1.6 }],
  mouth: { x: 10.5, level: 72, jawOffset: -0.4, lipWidth: 1.2, hasTeeth: true },
  dorsalFins: [
    { base: [24, 50], heights: [6.5, 5, 3.2, 2.4, 1.4], spineCount: 14 },
    { base: [52, 62], heights: [10, 7, 3, 2] },
  ],
  analFins: [{ base: [55, 65], heights: [9.5, 6.5, 3, 2] }],
  finletStartX: 67,
  tail: { kind: 'lunate', length: 17, halfSpan: 17 },
  pectoralFin: { kind: 'sickle', length: 13, level: 54, angle: 8 },
  pelvicFin: { x: 25, length: 5 },
};

export const ATLANTIC_MACKEREL: FishShape = {
  ...KING_MACKEREL,
  headLength: 24,
  eyes: [{ x: 9, level: 40, radius: 2.1 }],
  mouth: { x: 9.5, level: 74, jawOffset: -0.3, lipWidth: 1.3 },
  dorsalFins: [
    { base: [31, 44], heights: [10, 9, 5, 1.5], spineCount: 10 },
    { base: [62, 72], heights: [5.5, 4.5, 2.5, 2] },
  ],
  analFins: [{ base: [63, 73], heights: [5.5, 4.5, 2.5, 2] }],
  finletStartX: 77,
  tail: { kind: 'forked', length: 17, halfSpan: 12.5 },
  pectoralFin: { kind: 'pointed', length: 11, level: 50, angle: 8 },
  pelvicFin: { x: 29, length: 8 },
};

export const WAHOO: FishShape = {
  ...KING_MACKEREL,
  back: [0, 0.9, 2.2, 4, 5.9, 7.1, 7.6, 7.5, 6.5, 4.5, 2, 1.9],
  belly: [0.8, 1.6, 2.7, 4.2, 5.9, 7.1, 7.7, 7.6, 6.6, 4.5, 2, 1.9],
  headLength: 23,
  eyes: [{ x: 12.5, level: 38, radius: 1.4 }],
  mouth: { x: 12, level: 70, jawOffset: -0.5, lipWidth: 1, hasTeeth: true },
  dorsalFins: [
    { base: [25, 60], heights: [6, 5.5, 5.5, 6, 5.5, 2], spineCount: 22 },
    { base: [62, 69], heights: [7, 5.5, 3, 2] },
  ],
  analFins: [{ base: [63, 70], heights: [7, 5.5, 3, 2] }],
  finletStartX: 73,
  tail: { kind: 'lunate', length: 12, halfSpan: 14.5 },
};

export const TUNA: FishShape = {
  back: [0, 2.2, 5.1, 8.5, 11.8, 14.2, 15, 13.6, 10, 5.6, 1.9, 1.8],
  belly: [0.7, 2.6, 5.2, 8.4, 11.6, 14, 15, 13.8, 10.2, 5.6, 1.9, 1.8],
  headLength: 28,
  eyes: [{ x: 10.5, level: 41, radius: 1.8 }],
  mouth: { x: 10, level: 68, jawOffset: -0.3, lipWidth: 1.4 },
  dorsalFins: [
    { base: [30, 52], heights: [11, 7, 3.6, 2.4, 1.4], spineCount: 12 },
    { base: [54, 63], heights: [15, 10, 4, 2] },
  ],
  analFins: [{ base: [60, 68], heights: [14, 9, 4, 2] }],
  finletStartX: 70,
  tail: { kind: 'lunate', length: 16, halfSpan: 21 },
  pectoralFin: { kind: 'sickle', length: 18, level: 50, angle: 6 },
  pelvicFin: { x: 31, length: 9 },
};

export const MAHI_MAHI: FishShape = {
  back: [-3.6, 8.6, 13.4, 15.2, 15.4, 14.4, 12.8, 10.8, 8.3, 5.5, 2.9, 2.8],
  belly: [4.4, 6.4, 8.2, 9.8, 11, 11.5, 11.1, 9.8, 7.8, 5.2, 2.8, 2.7],
  headLength: 22,
  eyes: [{ x: 8.5, level: 60, radius: 1.6 }],
  mouth: { x: 8.5, level: 86, jawOffset: -0.3, lipWidth: 1.3 },
  dorsalFins: [{ base: [7, 94], heights: [7, 11, 10, 8.5, 7.5, 6.5, 5.5], rake: [22, 60] }],
  analFins: [{ base: [51, 94], heights: [8, 5, 4.5, 4.5, 4] }],
  tail: { kind: 'lunate', length: 26, halfSpan: 18 },
  pectoralFin: { kind: 'sickle', length: 16, level: 68, angle: 10 },
  pelvicFin: { x: 24, length: 15 },
};

export const AMBERJACK: FishShape = {
  back: [-0.4, 2.2, 5, 8, 10.8, 12.7, 13.3, 12.3, 9.6, 6, 2.9, 2.9],
  belly: [1.1, 3, 5.2, 7.7, 10.2, 12.2, 13, 12.2, 9.6, 5.9, 2.8, 2.8],
  headLength: 26,
  eyes: [{ x: 10, level: 38, radius: 1.8 }],
  mouth: { x: 9, level: 72, jawOffset: 0, lipWidth: 1.7 },
  dorsalFins: [
    { base: [34, 44], heights: [2, 3.4, 3.4, 2], spineCount: 6 },
    { base: [46, 91], heights: [11, 5, 3.4, 3, 3, 3.4], rake: [38, 62] },
  ],
  analFins: [{ base: [63, 91], heights: [9, 4, 3, 3, 3.4], rake: [38, 62] }],
  tail: { kind: 'lunate', length: 21, halfSpan: 17.5 },
  pectoralFin: { kind: 'pointed', length: 13, level: 62, angle: 10 },
  pelvicFin: { x: 29, length: 12 },
  scaleSize: 1.3,
};

export const COBIA: FishShape = {
  back: [0.2, 1.6, 2.9, 4.5, 6.5, 8.2, 9.2, 9, 7.5, 5.4, 3.4, 3.5],
  belly: [0.6, 2.3, 3.9, 5.6, 7.3, 8.7, 9.5, 9.1, 7.5, 5.3, 3.3, 3.4],
  headLength: 24,
  eyes: [{ x: 9.5, level: 38, radius: 1.4 }],
  mouth: { x: 8.5, level: 66, jawOffset: -1.2, lipWidth: 1.3 },
  dorsalFins: [
    { base: [26, 42], heights: [1.6, 2, 2, 1.6], spineCount: 8 },
    { base: [44, 90], heights: [12, 6, 4, 3.5, 3, 3], rake: [38, 62] },
  ],
  analFins: [{ base: [57, 90], heights: [9, 4.5, 3.4, 3, 3], rake: [38, 62] }],
  tail: { kind: 'lunate', length: 20, halfSpan: 15 },
  pectoralFin: { kind: 'pointed', length: 19, level: 68, angle: 24 },
  pelvicFin: { x: 25, length: 8 },
};

export const SAILFISH: FishShape = {
  back: [0.4, 1.8, 3.6, 6.4, 8.6, 9, 8.5, 7.5, 6.1, 4.3, 2.3, 2.2],
  belly: [0.8, 1.8, 3.4, 5.4, 7.2, 8, 7.8, 7, 5.8, 4.2, 2.2, 2.1],
  headLength: 22,
  eyes: [{ x: 9, level: 42, radius: 1.5 }],
  mouth: { x: 11, level: 72, jawOffset: -3.5, lipWidth: 0.9 },
  dorsalFins: [
    { base: [14, 78], heights: [19, 24, 30, 30, 26, 19, 5], rake: [4, 48] },
    { base: [81, 87], heights: [4.5, 3.5, 3, 3] },
  ],
  analFins: [
    { base: [61, 70], heights: [9, 6, 3, 2] },
    { base: [80, 86], heights: [4, 3.4, 3, 3] },
  ],
  tail: { kind: 'lunate', length: 18, halfSpan: 23 },
  pectoralFin: { kind: 'sickle', length: 16, level: 74, angle: 27 },
  pelvicFin: { x: 23, length: 15 },
  billPath: 'M4 0.4Q-8 0.5 -25 -0.5Q-6 -1.2 4 -2.6Z',
};
