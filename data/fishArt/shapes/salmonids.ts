import type { FishShape } from '../../../domain/illustrations/fish/types';

export const TROUT: FishShape = {
  back: [-0.4, 2.2, 4.6, 7, 9.5, 11.6, 12.6, 11.9, 9.6, 6.8, 4.9, 5.2],
  belly: [1.3, 3, 4.8, 6.9, 9.2, 11.4, 12.7, 12.3, 10, 6.8, 4.8, 5.1],
  headLength: 23,
  eyes: [{ x: 7.5, level: 34, radius: 1.8 }],
  mouth: { x: 10.5, level: 72, jawOffset: 0.3, lipWidth: 1.5 },
  dorsalFins: [{ base: [43, 57], heights: [12, 12, 9, 5.5] }],
  analFins: [{ base: [72, 82], heights: [11, 10.5, 7, 4] }],
  adiposeFinX: 79,
  tail: { kind: 'square', length: 17, halfSpan: 12.5 },
  pectoralFin: { kind: 'pointed', length: 14, level: 80, angle: 35 },
  pelvicFin: { x: 52, length: 12 },
  scaleSize: 1.4,
};

export const CHAR: FishShape = {
  ...TROUT,
  headLength: 25,
  mouth: { x: 12.5, level: 72, jawOffset: 0, lipWidth: 1.6 },
  tail: { kind: 'forked', length: 20, halfSpan: 13.5 },
};

export const SALMON: FishShape = {
  ...TROUT,
  back: [-0.4, 1.9, 4, 6.4, 9.2, 11.7, 12.9, 12.1, 9.5, 6.2, 4, 4.4],
  belly: [1.5, 3, 4.6, 6.6, 9, 11.4, 12.8, 12.4, 10, 6.4, 3.9, 4.3],
  eyes: [{ x: 8.5, level: 35, radius: 1.5 }],
  mouth: { x: 11.5, level: 70, jawOffset: 0, lipWidth: 1.3 },
  analFins: [{ base: [70, 83], heights: [9, 8, 5.5, 3.5] }],
  tail: { kind: 'notched', length: 18, halfSpan: 13.5 },
  scaleSize: 1.7,
};

export const SPAWNING_SALMON: FishShape = {
  ...SALMON,
  back: [-2.4, 1.8, 3.8, 6.2, 11.6, 17.4, 19.2, 16.4, 11.4, 7, 4.5, 4.8],
  belly: [4, 5.8, 6.6, 7.8, 9.6, 11.6, 12.8, 12.4, 10.2, 6.6, 4.3, 4.6],
  headLength: 27,
  eyes: [{ x: 12.5, level: 30, radius: 1.5 }],
  mouth: { x: 15, level: 66, jawOffset: 0.6, lipWidth: 1.5, hasTeeth: true },
  dorsalFins: [{ base: [46, 59], heights: [11, 11, 8.5, 5.5] }],
};

export const WHITEFISH: FishShape = {
  ...TROUT,
  back: [-1.2, 1.4, 3.6, 6.4, 10.4, 13.4, 14.4, 13.2, 10.2, 6.6, 4.4, 4.6],
  belly: [1.5, 2.8, 4.4, 6.4, 9, 11.6, 13, 12.6, 10, 6.4, 4.2, 4.4],
  headLength: 20,
  eyes: [{ x: 6.5, level: 42, radius: 1.8 }],
  mouth: { x: 5, level: 78, jawOffset: 1, lipWidth: 1.1 },
  dorsalFins: [{ base: [42, 55], heights: [15, 12, 7.5, 4.5] }],
  tail: { kind: 'forked', length: 20, halfSpan: 14 },
  scaleSize: 2.3,
};

export const GRAYLING: FishShape = {
  ...WHITEFISH,
  back: [-0.6, 1.6, 3.8, 6.2, 8.8, 10.8, 11.4, 10.6, 8.6, 6, 4, 4.2],
  belly: [1, 2.5, 4.2, 6, 8, 9.8, 10.8, 10.6, 8.6, 5.8, 3.9, 4.1],
  mouth: { x: 6, level: 74, jawOffset: 0.4, lipWidth: 1.2 },
  dorsalFins: [{ base: [30, 58], heights: [11, 16, 18, 20, 20, 14], rake: [15, 68] }],
  pelvicFin: { x: 46, length: 14 },
};
