import type { FishShape } from '../../../domain/illustrations/fish/types';

export const BLACK_BASS: FishShape = {
  back: [1.2, 3.2, 5.7, 8.7, 12, 14.6, 15.6, 14.4, 11.3, 7.5, 5.8, 6.2],
  belly: [0, 2.5, 5.2, 8.2, 11.2, 13.6, 14.8, 14, 11.2, 7.2, 5.6, 6],
  headLength: 31,
  eyes: [{ x: 10.5, level: 30, radius: 2.1 }],
  mouth: { x: 11, level: 66, jawOffset: -0.9, lipWidth: 2.1 },
  dorsalFins: [
    { base: [37, 58], heights: [3, 6.5, 7, 6, 5], spineCount: 10 },
    { base: [58, 77], heights: [7, 10.5, 10.5, 9.5, 6] },
  ],
  analFins: [{ base: [65, 78], heights: [6, 11, 10.5, 6] }],
  tail: { kind: 'notched', length: 21, halfSpan: 13.5 },
  pectoralFin: { kind: 'round', length: 15, level: 64, angle: 18 },
  pelvicFin: { x: 34, length: 13 },
  scaleSize: 2.1,
};

export const LARGEMOUTH_BASS: FishShape = {
  ...BLACK_BASS,
  back: [2.8, 4.7, 6.9, 9.5, 12.7, 15.4, 16.4, 15, 11.6, 7.7, 6, 6.4],
  belly: [1.4, 3.9, 6.4, 9.3, 12.2, 14.6, 16, 15.2, 11.8, 7.4, 5.8, 6.2],
  headLength: 33,
  eyes: [{ x: 10.5, level: 25, radius: 2.1 }],
  mouth: { x: 16, level: 66, jawOffset: -1.8, lipWidth: 3 },
  dorsalFins: [
    { base: [38, 57], heights: [3, 7, 7.5, 5, 2], spineCount: 9 },
    { base: [59, 77], heights: [7, 11, 11, 10, 6] },
  ],
};

export const SUNFISH: FishShape = {
  back: [1, 4.6, 9.6, 15.6, 21.4, 25.6, 27.4, 25.4, 19.4, 11, 7, 7.2],
  belly: [-0.4, 3.4, 7.8, 12.6, 17.8, 22.6, 25.4, 24.4, 19, 10.6, 6.8, 7],
  headLength: 32,
  eyes: [{ x: 11.5, level: 37, radius: 2.9 }],
  mouth: { x: 5.5, level: 62, jawOffset: -0.5, lipWidth: 1.5 },
  dorsalFins: [
    { base: [33, 62], heights: [4, 9, 10.5, 10.5, 10], spineCount: 10 },
    { base: [62, 82], heights: [12, 15.5, 15, 13, 7] },
  ],
  analFins: [
    { base: [55, 63], heights: [5, 8, 10], spineCount: 3 },
    { base: [63, 82], heights: [12, 15, 13.5, 7] },
  ],
  tail: { kind: 'notched', length: 24, halfSpan: 16 },
  pectoralFin: { kind: 'pointed', length: 26, level: 60, angle: -8 },
  pelvicFin: { x: 36, length: 17 },
  scaleSize: 2.8,
};

export const ROCK_BASS: FishShape = {
  ...SUNFISH,
  back: [2, 4.2, 7.4, 11.6, 16.6, 20.6, 22, 20.4, 16, 10, 7, 7.2],
  belly: [-0.4, 2.8, 6.4, 10.4, 14.8, 18.6, 20.6, 19.8, 15.6, 9.6, 6.8, 7],
  headLength: 34,
  eyes: [{ x: 12, level: 32, radius: 3.2 }],
  mouth: { x: 11.5, level: 66, jawOffset: -1, lipWidth: 2.3 },
  dorsalFins: [
    { base: [35, 63], heights: [4, 7.5, 8.5, 8.5, 8], spineCount: 11 },
    { base: [63, 82], heights: [10, 14, 14, 12, 7] },
  ],
  tail: { kind: 'notched', length: 22, halfSpan: 14.5 },
  pectoralFin: { kind: 'round', length: 18, level: 64, angle: 8 },
};

export const CRAPPIE: FishShape = {
  back: [3, 4.8, 6.6, 9.4, 15, 20.4, 23.2, 22, 16.6, 9.6, 6.2, 6.4],
  belly: [-1.4, 2, 6, 10.4, 15, 19.4, 22, 21.6, 16.2, 9.2, 6, 6.2],
  headLength: 32,
  eyes: [{ x: 10.5, level: 33, radius: 2.8 }],
  mouth: { x: 10, level: 70, jawOffset: -1.4, lipWidth: 2.4 },
  dorsalFins: [
    { base: [43, 57], heights: [3, 7, 11, 13], spineCount: 7 },
    { base: [57, 80], heights: [14, 17, 16, 13, 7] },
  ],
  analFins: [
    { base: [50, 59], heights: [3, 8, 12], spineCount: 6 },
    { base: [59, 81], heights: [13, 17, 15.5, 12, 7] },
  ],
  tail: { kind: 'notched', length: 24, halfSpan: 16 },
  pectoralFin: { kind: 'round', length: 18, level: 63, angle: 0 },
  pelvicFin: { x: 34, length: 16 },
  scaleSize: 2.3,
};

export const TEMPERATE_BASS: FishShape = {
  back: [0.6, 2.6, 5, 8, 11.2, 13.4, 14.2, 13.2, 10.6, 7.2, 5, 5.2],
  belly: [0.4, 2.4, 4.8, 7.4, 10.2, 12.6, 13.8, 13.2, 10.6, 7, 4.8, 5],
  headLength: 29,
  eyes: [{ x: 9.5, level: 33, radius: 2 }],
  mouth: { x: 9.5, level: 68, jawOffset: -0.9, lipWidth: 2 },
  dorsalFins: [
    { base: [34, 54], heights: [3, 10, 10.5, 7, 2.5], spineCount: 9 },
    { base: [57, 76], heights: [10, 9, 6.5, 4.5] },
  ],
  analFins: [{ base: [66, 79], heights: [10, 9, 6, 4] }],
  tail: { kind: 'forked', length: 21, halfSpan: 14.5 },
  pectoralFin: { kind: 'pointed', length: 15, level: 64, angle: 14 },
  pelvicFin: { x: 35, length: 13 },
  scaleSize: 2.2,
};

export const WHITE_BASS: FishShape = {
  ...TEMPERATE_BASS,
  back: [0.4, 2.4, 5, 8.8, 14, 18, 19, 17.2, 13, 8.2, 5.8, 6],
  belly: [0.4, 2.6, 5.4, 8.8, 12.4, 15.6, 17.2, 16.6, 13.2, 8, 5.6, 5.8],
  eyes: [{ x: 9.5, level: 37, radius: 2.5 }],
  mouth: { x: 8, level: 70, jawOffset: -0.8, lipWidth: 1.9 },
  dorsalFins: [
    { base: [34, 55], heights: [4, 12, 13, 9, 3], spineCount: 9 },
    { base: [57, 77], heights: [12, 11, 8, 5] },
  ],
  tail: { kind: 'forked', length: 22, halfSpan: 15.5 },
};

export const PEACOCK_BASS: FishShape = {
  ...BLACK_BASS,
  back: [0.6, 3, 6.2, 11, 15.6, 17, 16.6, 15, 12, 8, 5.8, 6],
  mouth: { x: 12, level: 72, jawOffset: -1.3, lipWidth: 2.6 },
  eyes: [{ x: 12, level: 36, radius: 2.1 }],
  dorsalFins: [
    { base: [31, 60], heights: [4, 9, 8, 6, 3.5], spineCount: 14 },
    { base: [61, 81], heights: [8, 11, 11.5, 11, 7] },
  ],
  analFins: [{ base: [68, 80], heights: [8, 12, 11, 6] }],
  tail: { kind: 'round', length: 20, halfSpan: 12.5 },
  pectoralFin: { kind: 'pointed', length: 19, level: 66, angle: 14 },
};
