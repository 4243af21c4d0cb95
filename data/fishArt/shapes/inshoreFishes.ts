import type { FishShape } from '../../../domain/illustrations/fish/types';

export const RED_DRUM: FishShape = {
  back: [-3, 0.8, 4.4, 8, 11.3, 13.5, 13.9, 12.6, 10, 7, 4.8, 5],
  belly: [3.9, 5.2, 6.6, 8.2, 9.8, 11.1, 11.7, 11.2, 9.4, 6.4, 4.6, 4.8],
  headLength: 28,
  eyes: [{ x: 9.5, level: 33, radius: 1.9 }],
  mouth: { x: 9, level: 86, jawOffset: 1.3, lipWidth: 1.5 },
  dorsalFins: [
    { base: [31, 50], heights: [4, 12, 10.5, 6.5, 2.5], spineCount: 10 },
    { base: [51, 84], heights: [6, 7.5, 7.5, 7, 5] },
  ],
  analFins: [{ base: [70, 78], heights: [10, 12, 9, 4] }],
  tail: { kind: 'square', length: 19, halfSpan: 11 },
  pectoralFin: { kind: 'pointed', length: 17, level: 68, angle: 16 },
  pelvicFin: { x: 32, length: 14 },
  scaleSize: 2.6,
};

export const DRUM: FishShape = {
  ...RED_DRUM,
  back: [-3.6, 1, 6.2, 12, 17.6, 20.8, 20.6, 17.6, 13, 8.2, 5.2, 5.4],
  belly: [4.5, 6, 7.8, 10, 12.4, 14.4, 15.2, 14.6, 12.2, 7.4, 5, 5.2],
  headLength: 29,
  eyes: [{ x: 10, level: 38, radius: 2.3 }],
  mouth: { x: 8, level: 87, jawOffset: 1.2, lipWidth: 1.6 },
  dorsalFins: [
    { base: [31, 52], heights: [4, 14, 12, 7, 3], spineCount: 10 },
    { base: [53, 86], heights: [7, 8.5, 8.5, 8, 5.5] },
  ],
  pectoralFin: { kind: 'pointed', length: 22, level: 68, angle: 14 },
  scaleSize: 3,
};

export const SEATROUT: FishShape = {
  ...RED_DRUM,
  back: [0.4, 2.1, 4.1, 6.5, 9, 10.9, 11.5, 10.7, 8.8, 6.4, 4.6, 4.8],
  belly: [1.1, 2.8, 4.7, 6.8, 8.8, 10.3, 11, 10.5, 8.8, 6.2, 4.4, 4.6],
  mouth: { x: 10.5, level: 70, jawOffset: -1.3, lipWidth: 1.7, hasTeeth: true },
  pectoralFin: { kind: 'pointed', length: 14, level: 68, angle: 16 },
  scaleSize: 1.7,
};

export const SNOOK: FishShape = {
  back: [0.6, 1.8, 3.1, 5.2, 8.6, 11.6, 12.6, 11.8, 9.6, 7, 5.2, 5.4],
  belly: [0.6, 2.6, 4.6, 6.8, 8.8, 10.4, 11.2, 11, 9.6, 6.8, 5, 5.2],
  headLength: 32,
  eyes: [{ x: 11.5, level: 30, radius: 1.8 }],
  mouth: { x: 12, level: 68, jawOffset: -2.4, lipWidth: 1.9 },
  dorsalFins: [
    { base: [38, 53], heights: [3, 14, 11, 6, 2], spineCount: 8 },
    { base: [58, 74], heights: [13, 10, 6.5, 4.5] },
  ],
  analFins: [{ base: [69, 78], heights: [14, 11, 7, 4] }],
  tail: { kind: 'forked', length: 22, halfSpan: 14.5 },
  pectoralFin: { kind: 'pointed', length: 14, level: 72, angle: 18 },
  pelvicFin: { x: 37, length: 14 },
  scaleSize: 2,
};

export const TARPON: FishShape = {
  back: [4.4, 5.5, 6.4, 7.8, 9.8, 11.6, 12.4, 11.8, 9.6, 6.8, 4.8, 5],
  belly: [-3.8, 0.4, 4.4, 7.8, 10.4, 12.2, 13, 12.6, 10.6, 7.2, 4.7, 4.9],
  headLength: 24,
  eyes: [{ x: 8.5, level: 28, radius: 2.3 }],
  mouth: { x: 9.5, level: 76, jawOffset: -1.6, lipWidth: 2.6 },
  dorsalFins: [{ base: [49, 59], heights: [16, 12, 6, 4, 20], rake: [28, 84] }],
  analFins: [{ base: [70, 85], heights: [14, 8, 4, 3] }],
  tail: { kind: 'forked', length: 25, halfSpan: 19 },
  pectoralFin: { kind: 'pointed', length: 17, level: 86, angle: 31 },
  pelvicFin: { x: 44, length: 12 },
  scaleSize: 4.8,
};

export const BONEFISH: FishShape = {
  back: [-2.2, 0, 2.8, 5.8, 8.8, 11, 11.8, 10.8, 8.4, 5.7, 3.7, 3.9],
  belly: [2.7, 3.8, 5, 6.6, 8.3, 9.7, 10.4, 10, 8.2, 5.6, 3.6, 3.8],
  headLength: 25,
  eyes: [{ x: 11.5, level: 37, radius: 2 }],
  mouth: { x: 7, level: 88, jawOffset: 2.6, lipWidth: 1 },
  dorsalFins: [{ base: [41, 57], heights: [15, 11, 6, 3] }],
  analFins: [{ base: [82, 88], heights: [7, 6, 4, 3] }],
  tail: { kind: 'forked', length: 25, halfSpan: 17 },
  pectoralFin: { kind: 'pointed', length: 14, level: 84, angle: 31 },
  pelvicFin: { x: 55, length: 10 },
  scaleSize: 2.1,
};

export const LADYFISH: FishShape = {
  ...BONEFISH,
  back: [0, 1.7, 3.4, 5.1, 6.8, 8.1, 8.8, 8.5, 7, 5.1, 3.5, 3.7],
  belly: [0.8, 2.2, 3.7, 5.3, 6.8, 8, 8.6, 8.4, 7, 5, 3.4, 3.6],
  headLength: 21,
  eyes: [{ x: 7, level: 38, radius: 2 }],
  mouth: { x: 10.5, level: 74, jawOffset: 0, lipWidth: 1.3 },
  dorsalFins: [{ base: [49, 62], heights: [14, 10, 5, 3] }],
  analFins: [{ base: [76, 86], heights: [9, 6, 3.5, 3] }],
  pectoralFin: { kind: 'pointed', length: 12, level: 84, angle: 31 },
  pelvicFin: { x: 48, length: 10 },
  scaleSize: 1.5,
};

export const SHAD: FishShape = {
  ...BONEFISH,
  back: [1, 3, 5.4, 8.2, 11.4, 13.8, 14.6, 13.2, 10.2, 6.8, 4.5, 4.7],
  belly: [-0.2, 2.6, 5.8, 9.4, 13, 15.8, 16.8, 15.4, 11.8, 7.4, 4.5, 4.7],
  headLength: 24,
  eyes: [{ x: 7.5, level: 36, radius: 2 }],
  mouth: { x: 8.5, level: 68, jawOffset: -0.5, lipWidth: 2.2 },
  dorsalFins: [{ base: [41, 56], heights: [11, 9.5, 6, 3.5] }],
  analFins: [{ base: [72, 88], heights: [5.5, 4.5, 3.5, 3] }],
  pelvicFin: { x: 46, length: 9 },
  scaleSize: 2.9,
};

export const JACK: FishShape = {
  back: [-2.4, 3, 9, 13.8, 17, 18.8, 19, 17, 12.2, 6.4, 2.4, 2.5],
  belly: [3.4, 5.6, 8, 10.6, 13.2, 15.4, 16.8, 16.4, 12, 6.2, 2.3, 2.4],
  headLength: 28,
  eyes: [{ x: 10, level: 35, radius: 2.4 }],
  mouth: { x: 11.5, level: 80, jawOffset: -0.4, lipWidth: 2 },
  dorsalFins: [
    { base: [35, 49], heights: [4, 8, 6, 2], spineCount: 7 },
    { base: [52, 92], heights: [18, 6.5, 3.5, 3, 3, 3], rake: [38, 60] },
  ],
  analFins: [{ base: [58, 92], heights: [15, 5.5, 3.2, 3, 3], rake: [38, 60] }],
  tail: { kind: 'lunate', length: 22, halfSpan: 21 },
  pectoralFin: { kind: 'sickle', length: 32, level: 60, angle: -2 },
  pelvicFin: { x: 32, length: 11 },
};

export const POMPANO: FishShape = {
  ...JACK,
  back: [-1.6, 3.6, 8.2, 12.8, 17.4, 21.4, 23.6, 21.8, 15.6, 8.4, 3.6, 3.6],
  belly: [2.2, 4.8, 7.8, 11.4, 15.6, 19.8, 22.6, 22, 15.8, 8.2, 3.5, 3.5],
  headLength: 24,
  eyes: [{ x: 8, level: 44, radius: 2.3 }],
  mouth: { x: 6, level: 72, jawOffset: 0.7, lipWidth: 1.3 },
  dorsalFins: [
    { base: [32, 44], heights: [2, 2.6, 2.6, 2.4], spineCount: 6 },
    { base: [47, 91], heights: [19, 7, 4, 3.6, 3.4, 3], rake: [42, 60] },
  ],
  analFins: [{ base: [54, 91], heights: [15, 6, 3.6, 3.4, 3], rake: [42, 60] }],
  tail: { kind: 'forked', length: 27, halfSpan: 21 },
  pectoralFin: { kind: 'pointed', length: 17, level: 58, angle: 8 },
  pelvicFin: { x: 30, length: 8 },
};

export const SHEEPSHEAD: FishShape = {
  back: [-4, 0, 6, 13.6, 20.8, 25, 25.8, 23.2, 17.4, 10, 5.8, 6],
  belly: [5.4, 7.4, 9.6, 12.4, 15.8, 18.8, 20.4, 19.8, 16, 9.4, 5.6, 5.8],
  headLength: 30,
  eyes: [{ x: 14, level: 33, radius: 2.4 }],
  mouth: { x: 7, level: 84, jawOffset: 0.3, lipWidth: 1.9, hasTeeth: true },
  dorsalFins: [
    { base: [30, 66], heights: [4, 12, 12.5, 10.5, 8], spineCount: 12 },
    { base: [66, 85], heights: [9, 10, 9, 5.5] },
  ],
  analFins: [
    { base: [63, 69], heights: [5, 12, 10], spineCount: 3 },
    { base: [69, 83], heights: [11, 10, 8, 5] },
  ],
  tail: { kind: 'forked', length: 22, halfSpan: 16 },
  pectoralFin: { kind: 'pointed', length: 28, level: 66, angle: 4 },
  pelvicFin: { x: 35, length: 17 },
  scaleSize: 2.8,
};

export const TRIPLETAIL: FishShape = {
  back: [1, 3, 5.4, 9.6, 17, 22.4, 24.4, 23, 18.4, 11.4, 7.2, 7.2],
  belly: [0.2, 3.2, 7, 11.4, 16, 20, 22, 21.4, 17.6, 11, 7, 7],
  headLength: 30,
  eyes: [{ x: 8.5, level: 32, radius: 1.9 }],
  mouth: { x: 8, level: 68, jawOffset: -1.1, lipWidth: 2 },
  dorsalFins: [
    { base: [30, 64], heights: [3, 8, 9, 8.5, 8], spineCount: 12 },
    { base: [64, 84], heights: [10, 19, 23, 20, 8], rake: [38, 74] },
  ],
  analFins: [{ base: [67, 84], heights: [9, 19, 22, 19, 8], rake: [38, 74] }],
  tail: { kind: 'round', length: 22, halfSpan: 13.5 },
  pectoralFin: { kind: 'round', length: 14, level: 64, angle: 10 },
  pelvicFin: { x: 34, length: 18 },
  scaleSize: 2.7,
};

export const BLUEFISH: FishShape = {
  back: [0.4, 3.2, 6.2, 9, 11.5, 13.2, 13.7, 12.7, 10.2, 6.8, 4.2, 4.3],
  belly: [1.4, 3.8, 6.3, 8.8, 11, 12.7, 13.3, 12.5, 10, 6.6, 4.1, 4.2],
  headLength: 28,
  eyes: [{ x: 9, level: 33, radius: 1.8 }],
  mouth: { x: 11, level: 70, jawOffset: -1.3, lipWidth: 2, hasTeeth: true },
  dorsalFins: [
    { base: [33, 48], heights: [3, 4.5, 4.5, 2.5], spineCount: 7 },
    { base: [50, 86], heights: [11, 7.5, 5, 4, 4] },
  ],
  analFins: [{ base: [55, 86], heights: [10, 6.5, 4.5, 4, 4] }],
  tail: { kind: 'forked', length: 23, halfSpan: 17 },
  pectoralFin: { kind: 'pointed', length: 16, level: 68, angle: 10 },
  pelvicFin: { x: 31, length: 9 },
  scaleSize: 1.7,
};
