import type { FishArt } from '../../domain/illustrations/fish/types';
import { ALLIGATOR_GAR, BOWFIN, LONGNOSE_GAR, PADDLEFISH, STURGEON } from './shapes/ancientFishes';

export const ANCIENT_FISH_ART: Record<string, FishArt> = {
  bowfin: {
    shape: BOWFIN,
    bodyColors: ['#3F4626', '#84884A', '#D5DCA0'],
    finColor: '#4F7240',
    lowerFinColor: '#4CB06A',
    irisColor: '#C08A3A',
    markings: [
      { kind: 'blotches', color: '#2C3018', area: [24, 100, 8, 74], size: 1.2, gap: 3.4 },
      { kind: 'stripes', color: '#262A14', area: [9, 22, 38, 56], size: 0.9, count: 2, slant: 14 },
    ],
    finMarkings: [
      {
        kind: 'stripes',
        color: '#1E2C18',
        area: [38, 100, -13.5, -13.5],
        size: 1,
        count: 1,
        slant: 3,
      },
    ],
    tailMarkings: [
      { kind: 'patch', color: '#10120C', area: [99, 104, -5.6, -0.8], haloColor: '#F5A52A' },
    ],
  },
  'longnose-gar': {
    shape: LONGNOSE_GAR,
    bodyColors: ['#56592E', '#ADA770', '#F0ECD4'],
    finColor: '#B08E4E',
    markings: [{ kind: 'spots', color: '#24220F', area: [44, 99, 34, 66], size: 0.7, gap: 5 }],
    finMarkings: [
      { kind: 'spots', color: '#24220F', area: [84, 102, -15, 15], size: 0.75, gap: 3 },
    ],
    tailMarkings: [
      { kind: 'spots', color: '#24220F', area: [103, 116, -7, 7], size: 0.8, gap: 3.1 },
    ],
  },
  'alligator-gar': {
    shape: ALLIGATOR_GAR,
    bodyColors: ['#454A30', '#93906A', '#E9E3C6'],
    finColor: '#80684A',
    markings: [],
    finMarkings: [
      { kind: 'spots', color: '#24220F', area: [84, 102, -17, 17], size: 0.65, gap: 3 },
    ],
    tailMarkings: [
      { kind: 'spots', color: '#24220F', area: [103, 117, -9, 9], size: 0.7, gap: 3.1 },
    ],
  },
  paddlefish: {
    shape: PADDLEFISH,
    bodyColors: ['#54697E', '#9AABBA', '#EEF1F2'],
    finColor: '#66798C',
    irisColor: '#B9C0C0',
    markings: [
      {
        kind: 'spots',
        color: '#3A4856',
        area: [12, 33, 30, 70],
        size: 0.3,
        gap: 2.2,
        opacity: 0.5,
      },
    ],
  },
  'lake-sturgeon': {
    shape: STURGEON,
    bodyColors: ['#4F4836', '#948868', '#EAE3CE'],
    finColor: '#70644C',
    barbelColor: '#D9CDB2',
    markings: [
      { kind: 'scutes', color: '#D5C9A4', area: [25, 72, 5, 6], size: 1.7, count: 10 },
      { kind: 'scutes', color: '#D5C9A4', area: [26, 99, 44, 50], size: 1.3, count: 24 },
      { kind: 'scutes', color: '#C2B692', area: [30, 62, 90, 90], size: 1, count: 8 },
    ],
  },
  'white-sturgeon': {
    shape: STURGEON,
    depthScale: 0.9,
    bodyColors: ['#56626A', '#A2ACB0', '#F5F5F0'],
    finColor: '#727E86',
    barbelColor: '#E2E0D6',
    markings: [
      { kind: 'scutes', color: '#F0F0E8', area: [25, 72, 5, 6], size: 1.5, count: 12 },
      { kind: 'scutes', color: '#FAFAF4', area: [26, 99, 44, 50], size: 1.1, count: 34 },
      { kind: 'scutes', color: '#FFFFFF', area: [30, 62, 88, 88], size: 0.9, count: 10 },
    ],
  },
};
