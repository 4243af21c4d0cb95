import type { FishShape } from '../../../domain/illustrations/fish/types';

export const WALLEYE: FishShape = {
  back: [0, 1.9, 3.8, 6, 8.4, 10.4, 11.3, 10.6, 8.6, 6, 4.1, 4.3],
  belly: [1.5, 3, 4.5, 6.2, 8, 9.6, 10.6, 10.2, 8.3, 5.7, 4, 4.2],
  headLength: 28,
  eyes: [{ x: 9.5, level: 31, radius: 2.3 }],
  mouth: { x: 11.5, level: 72, jawOffset: 0, lipWidth: 1.7, hasTeeth: true },
  dorsalFins: [
    { base: [30, 56], heights: [8, 12, 11.5, 9, 3.5], spineCount: 13 },
    { base: [59, 82], heights: [9, 10, 8, 6.5, 4] },
  ],
  analFins: [{ base: [67, 80], heights: [9, 10.5, 8, 4] }],
  tail: { kind: 'forked', length: 19, halfSpan: 12 },
  pectoralFin: { kind: 'round', length: 14, level: 68, angle: 18 },
  pelvicFin: { x: 33, length: 14 },
  scaleSize: 1.7,
};

export const PERCH: FishShape = {
  back: [0, 2.3, 5, 8.4, 13, 16, 16.4, 14.6, 11, 7, 4.6, 4.8],
  belly: [0.8, 2.8, 5, 7.6, 10.4, 12.8, 14, 13.4, 10.4, 6.4, 4.4, 4.6],
  headLength: 29,
  eyes: [{ x: 9.5, level: 35, radius: 2.4 }],
  mouth: { x: 9, level: 72, jawOffset: 0, lipWidth: 1.9 },
  dorsalFins: [
    { base: [29, 58], heights: [8, 13, 12.5, 9, 3], spineCount: 13 },
    { base: [61, 79], heights: [9, 10, 8.5, 5] },
  ],
  analFins: [{ base: [67, 78], heights: [10, 11.5, 9, 5] }],
  tail: { kind: 'notched', length: 19, halfSpan: 12.5 },
  pectoralFin: { kind: 'round', length: 15, level: 66, angle: 12 },
  pelvicFin: { x: 34, length: 15 },
  scaleSize: 2,
};

export const PIKE: FishShape = {
  back: [0.3, 1.4, 2.3, 4.4, 6.5, 7.9, 8.7, 8.8, 8.2, 6.3, 3.7, 3.8],
  belly: [1.1, 2.2, 3.4, 4.9, 6.6, 8.1, 9.2, 9.3, 8.4, 6.2, 3.6, 3.7],
  headLength: 26,
  eyes: [{ x: 12.5, level: 25, radius: 1.55 }],
  mouth: { x: 12.5, level: 68, jawOffset: -1.4, lipWidth: 1.3, hasTeeth: true },
  dorsalFins: [{ base: [73, 86], heights: [7, 10.5, 9.5, 5] }],
  analFins: [{ base: [76, 87], heights: [7, 10, 9, 4.5] }],
  tail: { kind: 'forked', length: 17, halfSpan: 11 },
  pectoralFin: { kind: 'round', length: 11, level: 84, angle: 39 },
  pelvicFin: { x: 52, length: 11 },
  scaleSize: 1.5,
};

export const BARRACUDA: FishShape = {
  back: [0, 1.1, 2.5, 4.2, 6, 7.2, 7.8, 7.7, 6.8, 5.2, 3.4, 3.4],
  belly: [1.3, 2.4, 3.5, 4.8, 6.2, 7.3, 8, 7.9, 6.9, 5.1, 3.3, 3.3],
  headLength: 28,
  eyes: [{ x: 14, level: 32, radius: 1.7 }],
  mouth: { x: 13.5, level: 68, jawOffset: -2, lipWidth: 1.3, hasTeeth: true },
  dorsalFins: [
    { base: [40, 47], heights: [7, 7, 5, 2], spineCount: 5 },
    { base: [70, 79], heights: [10, 7, 3.5, 3] },
  ],
  analFins: [{ base: [72, 80], heights: [9, 6.5, 3.5, 3] }],
  tail: { kind: 'forked', length: 17, halfSpan: 13.5 },
  pectoralFin: { kind: 'pointed', length: 11, level: 66, angle: 14 },
  pelvicFin: { x: 37, length: 8 },
  scaleSize: 1.6,
};
