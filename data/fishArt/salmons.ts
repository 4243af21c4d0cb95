import type { FishArt } from '../../domain/illustrations/fish/types';
import { SALMON, SPAWNING_SALMON } from './shapes/salmonids';

export const SALMON_ART: Record<string, FishArt> = {
  'chinook-salmon': {
    shape: SALMON,
    depthScale: 1.1,
    bodyColors: ['#35606A', '#BCC6CC', '#F8F8F4'],
    finColor: '#6A7C84',
    lowerFinColor: '#9AA6AC',
    markings: [
      { kind: 'tint', color: '#9A7FB0', area: [22, 100, 22, 48], opacity: 0.35 },
      {
        kind: 'blotches',
        color: '#10181C',
        area: [18, 100, 3, 30],
        size: 0.52,
        gap: 3.1,
        opacity: 0.9,
      },
      {
        kind: 'stripes',
        color: '#0E1214',
        area: [0, 11, 70, 70],
        size: 1.5,
        count: 1,
        slant: 6,
        opacity: 0.9,
      },
    ],
    finMarkings: [
      { kind: 'spots', color: '#10181C', area: [44, 88, -26, -7], size: 0.42, gap: 2.6 },
    ],
    tailMarkings: [
      { kind: 'spots', color: '#10181C', area: [103, 119, -14, 14], size: 0.44, gap: 2.6 },
    ],
  },
  'coho-salmon': {
    shape: SALMON,
    bodyColors: ['#2C6486', '#CFD8DE', '#FCFCF8'],
    finColor: '#7890A0',
    lowerFinColor: '#B0BCC4',
    markings: [{ kind: 'spots', color: '#10181C', area: [22, 100, 4, 26], size: 0.36, gap: 3.3 }],
    tailMarkings: [
      { kind: 'spots', color: '#10181C', area: [103, 118, -14, -5], size: 0.38, gap: 2.4 },
    ],
  },
  'sockeye-salmon': {
    shape: SPAWNING_SALMON,
    bodyColors: ['#A81E1E', '#DE3428', '#C94438'],
    finColor: '#647A42',
    dorsalColor: '#B5342A',
    lowerFinColor: '#8A5A38',
    pectoralColor: '#5A703C',
    markings: [
      { kind: 'tint', color: '#5E7E42', area: [12, 34, -30, 130], opacity: 1 },
      { kind: 'patch', color: '#5E7E42', area: [-12, 27, -22, 122] },
      { kind: 'tint', color: '#2F4A2A', area: [-4, 28, -24, 40] },
      { kind: 'tint', color: '#EEEBD2', area: [-6, 24, 72, 118] },
    ],
  },
  'pink-salmon': {
    shape: {
      ...SPAWNING_SALMON,
      back: [-2.4, 1.8, 3.8, 6.6, 14.6, 23, 25, 19.6, 12.4, 7, 4.5, 4.8],
    },
    bodyColors: ['#4C5A4E', '#A89A94', '#F6F2E4'],
    finColor: '#66706A',
    markings: [
      { kind: 'tint', color: '#C87486', area: [24, 104, 44, 74], opacity: 0.7 },
      {
        kind: 'bars',
        color: '#5C6A44',
        area: [36, 92, 40, 76],
        size: 2.6,
        count: 9,
        jitter: 1,
        opacity: 0.4,
      },
      { kind: 'spots', color: '#181C1A', area: [36, 98, 5, 26], size: 0.7, gap: 4.6, stretch: 1.4 },
    ],
    tailMarkings: [
      {
        kind: 'spots',
        color: '#121614',
        area: [103, 119, -14, 14],
        size: 0.7,
        gap: 3,
        stretch: 1.7,
      },
    ],
  },
  'atlantic-salmon': {
    shape: SALMON,
    depthScale: 0.94,
    bodyColors: ['#48626E', '#CDD4D4', '#FBFAF5'],
    finColor: '#66767E',
    lowerFinColor: '#8E9AA0',
    markings: [
      { kind: 'crosses', color: '#141A1E', area: [27, 90, 12, 46], size: 0.8, gap: 4.8 },
      { kind: 'spots', color: '#141A1E', area: [15, 20, 36, 58], size: 0.55, gap: 3.4 },
    ],
  },
};
