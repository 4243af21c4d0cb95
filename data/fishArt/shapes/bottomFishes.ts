import type { FishShape } from '../../../domain/illustrations/fish/types';

export const FLOUNDER: FishShape = {
  back: [0.8, 3.4, 7.2, 12, 17.4, 22, 24.6, 23.6, 18.8, 11.6, 5.6, 5.4],
  belly: [0.8, 3.6, 7.4, 12, 17.2, 21.8, 24.4, 23.4, 18.6, 11.4, 5.5, 5.3],
  headLength: 26,
  eyes: [
    { x: 10.5, level: 37, radius: 1.7 },
    { x: 9, level: 16, radius: 1.7 },
  ],
  mouth: { x: 10.5, level: 74, jawOffset: -1, lipWidth: 1.8, hasTeeth: true },
  dorsalFins: [{ base: [8, 93], heights: [3, 5, 7, 8.5, 9.5, 8, 3], rake: [-10, 62] }],
  analFins: [{ base: [29, 93], heights: [4, 7.5, 9.5, 8, 3], rake: [15, 62] }],
  tail: { kind: 'round', length: 19, halfSpan: 11.5 },
  pectoralFin: { kind: 'round', length: 12, level: 54, angle: 4 },
  pelvicFin: { x: 21, length: 7 },
  scaleSize: 1.5,
};

export const HALIBUT: FishShape = {
  ...FLOUNDER,
  back: [0.8, 3, 6, 9.8, 14.2, 18.4, 21, 19.8, 14.6, 8.4, 4.2, 4.6],
  belly: [0.8, 3.2, 6.2, 9.8, 14, 18.2, 20.8, 19.6, 14.4, 8.2, 4.1, 4.5],
  dorsalFins: [{ base: [9, 90], heights: [2, 3.5, 6, 10, 7.5, 4.5, 2], rake: [0, 60] }],
  analFins: [{ base: [31, 90], heights: [3, 10, 8, 4.5, 2], rake: [15, 60] }],
  tail: { kind: 'square', length: 17, halfSpan: 14 },
};

export const SNAPPER: FishShape = {
  back: [-1.4, 1.2, 5, 10, 15.4, 18.8, 19.4, 17.6, 13.6, 8.6, 5.7, 5.9],
  belly: [2.8, 4.6, 6.8, 9.6, 12.6, 15.2, 16.4, 15.6, 12.6, 8, 5.5, 5.7],
  headLength: 33,
  eyes: [{ x: 14.5, level: 31, radius: 2.4 }],
  mouth: { x: 12, level: 77, jawOffset: -0.5, lipWidth: 2.1, hasTeeth: true },
  dorsalFins: [
    { base: [34, 63], heights: [4, 10.5, 10, 8.5, 7], spineCount: 10 },
    { base: [63, 84], heights: [8, 9.5, 10, 5.5] },
  ],
  analFins: [{ base: [68, 80], heights: [9, 14, 11, 5] }],
  tail: { kind: 'notched', length: 23, halfSpan: 16 },
  pectoralFin: { kind: 'pointed', length: 25, level: 66, angle: 12 },
  pelvicFin: { x: 36, length: 17 },
  scaleSize: 2.5,
};

export const GROUPER: FishShape = {
  back: [1, 3, 5.6, 8.8, 12.4, 15, 16, 15, 12.2, 8.6, 6.3, 6.6],
  belly: [1.2, 3.8, 6.4, 9.2, 12.2, 14.4, 15.4, 14.6, 12, 8.3, 6.1, 6.4],
  headLength: 35,
  eyes: [{ x: 12, level: 26, radius: 2 }],
  mouth: { x: 15, level: 68, jawOffset: -1.8, lipWidth: 2.8 },
  dorsalFins: [
    { base: [33, 61], heights: [4, 9, 8.5, 7.5, 7], spineCount: 11 },
    { base: [61, 84], heights: [8, 10.5, 10.5, 6] },
  ],
  analFins: [{ base: [66, 80], heights: [8, 12.5, 12, 6] }],
  tail: { kind: 'square', length: 21, halfSpan: 13 },
  pectoralFin: { kind: 'round', length: 18, level: 64, angle: 14 },
  pelvicFin: { x: 36, length: 15 },
  scaleSize: 1.6,
};

export const ROCKFISH: FishShape = {
  ...GROUPER,
  back: [1, 3.2, 6.4, 10.4, 14.6, 17.4, 18, 16.2, 12.4, 7.8, 5.3, 5.5],
  belly: [0.8, 3.6, 6.6, 10, 13.4, 16, 17, 15.8, 12.2, 7.6, 5.1, 5.3],
  eyes: [{ x: 12, level: 29, radius: 2.8 }],
  mouth: { x: 13, level: 66, jawOffset: -1.5, lipWidth: 2.6 },
  dorsalFins: [
    { base: [30, 62], heights: [5, 11.5, 12, 9, 5], spineCount: 13 },
    { base: [63, 83], heights: [9, 10.5, 9, 5] },
  ],
  pectoralFin: { kind: 'round', length: 22, level: 66, angle: 14 },
  scaleSize: 2.2,
};

export const WRASSE: FishShape = {
  back: [-1.6, 2.4, 6.8, 11.4, 15.4, 17.8, 18.4, 17.2, 14.4, 10.6, 8.2, 8.2],
  belly: [2.8, 5.2, 7.8, 10.6, 13.4, 15.6, 16.6, 15.8, 13.4, 9.8, 7.8, 7.8],
  headLength: 29,
  eyes: [{ x: 12, level: 31, radius: 1.9 }],
  mouth: { x: 6, level: 73, jawOffset: 0.3, lipWidth: 2.6, hasTeeth: true },
  dorsalFins: [
    { base: [27, 69], heights: [4, 6.5, 7, 7, 7], spineCount: 17 },
    { base: [69, 84], heights: [8, 12, 12, 6] },
  ],
  analFins: [{ base: [63, 82], heights: [6, 10, 12.5, 12, 6] }],
  tail: { kind: 'round', length: 19, halfSpan: 12 },
  pectoralFin: { kind: 'round', length: 18, level: 62, angle: 14 },
  pelvicFin: { x: 34, length: 14 },
  scaleSize: 2.4,
};

export const LINGCOD: FishShape = {
  back: [0.8, 2.8, 5, 7.4, 9.4, 10.4, 10.2, 9.2, 7.4, 5.3, 3.6, 3.8],
  belly: [1.6, 3.8, 5.8, 7.8, 9.6, 10.8, 10.8, 9.4, 7.4, 5.2, 3.5, 3.7],
  headLength: 29,
  eyes: [{ x: 10.5, level: 22, radius: 1.9 }],
  mouth: { x: 14.5, level: 68, jawOffset: -1.6, lipWidth: 2.3, hasTeeth: true },
  dorsalFins: [
    { base: [24, 58], heights: [5, 8.5, 8.5, 7, 3], spineCount: 20 },
    { base: [59, 90], heights: [7, 9, 8, 7, 4] },
  ],
  analFins: [{ base: [58, 89], heights: [5, 7.5, 7, 6.5, 4] }],
  tail: { kind: 'square', length: 15, halfSpan: 9 },
  pectoralFin: { kind: 'round', length: 20, level: 72, angle: 18 },
  pelvicFin: { x: 30, length: 12 },
};
