import type { FishShape } from '../../../domain/illustrations/fish/types';

export const COD: FishShape = {
  back: [-0.8, 2, 4.6, 7.4, 10.2, 12, 12, 10.4, 7.8, 5.2, 3.3, 3.4],
  belly: [2.2, 3.8, 5.8, 8.2, 10.8, 13, 13.4, 11.4, 8.2, 5.2, 3.2, 3.3],
  headLength: 27,
  eyes: [{ x: 10.5, level: 31, radius: 2.2 }],
  mouth: { x: 10.5, level: 70, jawOffset: 1.2, lipWidth: 1.8 },
  dorsalFins: [
    { base: [29, 43], heights: [9, 12, 9, 3] },
    { base: [46, 68], heights: [7, 9, 7, 3] },
    { base: [71, 89], heights: [7, 8.5, 6, 2.5] },
  ],
  analFins: [
    { base: [49, 68], heights: [6, 9, 7, 3] },
    { base: [71, 88], heights: [6, 8, 5.5, 2.5] },
  ],
  tail: { kind: 'square', length: 16, halfSpan: 9.5 },
  pectoralFin: { kind: 'round', length: 14, level: 58, angle: 10 },
  pelvicFin: { x: 24, length: 10 },
  scaleSize: 1.3,
  barbelPath: 'M3.6 4.2Q3.2 8 5.4 10.6Q4.2 7.6 4.7 4.6Z',
};

export const POLLACK: FishShape = {
  back: [0.8, 2.4, 4.2, 6.5, 9, 11, 11.8, 10.8, 8.4, 5.6, 3.5, 3.6],
  belly: [0.2, 2.2, 4.4, 7, 9.8, 12, 12.8, 11.4, 8.6, 5.5, 3.4, 3.5],
  headLength: 26,
  eyes: [{ x: 10, level: 35, radius: 2.4 }],
  mouth: { x: 8.5, level: 70, jawOffset: -1.8, lipWidth: 1.6 },
  dorsalFins: [
    { base: [30, 42], heights: [8, 10, 7, 2.5] },
    { base: [45, 69], heights: [7, 8, 6, 2.5] },
    { base: [73, 89], heights: [6, 7, 5, 2] },
  ],
  analFins: [
    { base: [40, 69], heights: [6, 9, 7.5, 5.5, 2.5] },
    { base: [73, 88], heights: [6, 7, 5, 2] },
  ],
  tail: { kind: 'notched', length: 17, halfSpan: 11 },
  pectoralFin: { kind: 'pointed', length: 14, level: 58, angle: 10 },
  pelvicFin: { x: 24, length: 6 },
  scaleSize: 1.3,
};

export const BURBOT: FishShape = {
  back: [-0.2, 1.9, 3.4, 5, 6.6, 7.8, 8.2, 7.5, 6.2, 4.6, 3, 2.5],
  belly: [1.2, 2.8, 4.3, 5.9, 7.6, 9.2, 9.6, 8.2, 6.4, 4.6, 3, 2.5],
  headLength: 21,
  eyes: [{ x: 7, level: 30, radius: 1.2 }],
  mouth: { x: 8.5, level: 68, jawOffset: 0.5, lipWidth: 1.3 },
  dorsalFins: [
    { base: [32, 41], heights: [4, 6.5, 6, 3] },
    { base: [44, 97], heights: [5, 6, 6, 6, 6.5, 5], rake: [30, 56] },
  ],
  analFins: [{ base: [49, 96], heights: [4, 5.5, 5.5, 5.5, 4.5], rake: [30, 56] }],
  tail: { kind: 'round', length: 14, halfSpan: 7 },
  pectoralFin: { kind: 'round', length: 12, level: 60, angle: 12 },
  pelvicFin: { x: 17, length: 9 },
  barbelPath: 'M3 3.2Q2.6 7 4.8 9.8Q3.6 6.6 4 3.5Z',
};
