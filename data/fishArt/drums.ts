import type { FishArt } from '../../domain/illustrations/fish/types';
import { DRUM, RED_DRUM, SEATROUT } from './shapes/inshoreFishes';

export const DRUM_ART: Record<string, FishArt> = {
  'freshwater-drum': {
    shape: { ...DRUM, tail: { kind: 'round', length: 22, halfSpan: 11 } },
    depthScale: 0.95,
    bodyColors: ['#626C6C', '#C2C6BE', '#F8F6EE'],
    finColor: '#8A908C',
    lowerFinColor: '#D2CCB8',
    irisColor: '#D9D6BC',
    markings: [{ kind: 'tint', color: '#B49CC4', area: [22, 90, 20, 54], opacity: 0.3 }],
  },
  'red-drum': {
    shape: RED_DRUM,
    bodyColors: ['#8E4E28', '#DE965A', '#FAF0E0'],
    finColor: '#B06C42',
    lowerFinColor: '#E0A672',
    markings: [
      { kind: 'patch', color: '#14100E', area: [90.5, 96.5, 12, 54], haloColor: '#F8DDB4' },
    ],
  },
  'black-drum': {
    shape: {
      ...DRUM,
      barbelPath:
        'M4 6.4Q3.6 8 4.4 9Q4 8 4.4 6.6ZM6 7.3Q5.7 9 6.6 10Q6.1 9 6.4 7.5ZM8 8.2Q7.8 10 8.8 11Q8.2 10 8.4 8.3Z',
    },
    bodyColors: ['#3A3E44', '#94989A', '#DEDCD4'],
    finColor: '#4C5056',
    barbelColor: '#A9AAA6',
    markings: [
      { kind: 'bars', color: '#1C1E24', area: [35, 84, 0, 80], size: 5.6, count: 5, jitter: 0.15 },
    ],
  },
  'spotted-seatrout': {
    shape: SEATROUT,
    bodyColors: ['#506C6C', '#C5CECC', '#FBFAF4'],
    finColor: '#9AA288',
    lowerFinColor: '#D2CC9C',
    markings: [
      { kind: 'tint', color: '#A890CC', area: [24, 96, 26, 52], opacity: 0.3 },
      { kind: 'tint', color: '#F0C030', area: [-2, 11, 50, 100], opacity: 0.7 },
      { kind: 'spots', color: '#161C1E', area: [32, 100, 8, 50], size: 0.68, gap: 3.7 },
    ],
    finMarkings: [{ kind: 'spots', color: '#161C1E', area: [36, 92, -24, -7], size: 0.52, gap: 3 }],
    tailMarkings: [
      { kind: 'spots', color: '#161C1E', area: [103, 118, -11, 11], size: 0.58, gap: 3.1 },
    ],
  },
  'atlantic-croaker': {
    shape: { ...RED_DRUM, tail: { kind: 'round', length: 20, halfSpan: 10.5 } },
    depthScale: 1.13,
    bodyColors: ['#82785E', '#DBCDB4', '#FBF5E6'],
    finColor: '#A89C74',
    lowerFinColor: '#EBC860',
    markings: [
      { kind: 'tint', color: '#E8A8A0', area: [22, 94, 24, 60], opacity: 0.35 },
      {
        kind: 'bars',
        color: '#75562A',
        area: [34, 96, 4, 60],
        size: 1.1,
        count: 16,
        jitter: 0.8,
        slant: -5,
        opacity: 0.6,
      },
    ],
    finMarkings: [
      {
        kind: 'spots',
        color: '#54421E',
        area: [33, 90, -28, -8],
        size: 0.36,
        gap: 2.3,
        opacity: 0.7,
      },
    ],
  },
  'southern-kingfish': {
    shape: { ...RED_DRUM, barbelPath: 'M3.2 4.6Q3 8.6 4.2 4.9Z' },
    depthScale: 0.9,
    bodyColors: ['#726C5A', '#C5BEA8', '#F8F5EA'],
    finColor: '#8E8670',
    lowerFinColor: '#CDBC88',
    barbelColor: '#F0EADA',
    markings: [
      {
        kind: 'bars',
        color: '#4A4232',
        area: [32, 90, 0, 64],
        size: 4.6,
        count: 7,
        jitter: 0.5,
        slant: -6,
        opacity: 0.42,
      },
    ],
  },
};
