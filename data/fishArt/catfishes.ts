import type { FishArt } from '../../domain/illustrations/fish/types';
import {
  BLUE_CATFISH,
  BULLHEAD,
  CHANNEL_CATFISH,
  FLATHEAD_CATFISH,
  SAIL_CATFISH,
  WELS_CATFISH,
} from './shapes/catfishes';

export const CATFISH_ART: Record<string, FishArt> = {
  'channel-catfish': {
    shape: CHANNEL_CATFISH,
    bodyColors: ['#4F6062', '#A9B2A2', '#F6F3E6'],
    finColor: '#66726E',
    barbelColor: '#4A5452',
    markings: [
      { kind: 'tint', color: '#C2B070', area: [24, 96, 34, 66], opacity: 0.35 },
      { kind: 'spots', color: '#161C1C', area: [30, 96, 22, 68], size: 0.5, gap: 6 },
    ],
  },
  'blue-catfish': {
    shape: BLUE_CATFISH,
    bodyColors: ['#466484', '#9DB4CA', '#F6F8F8'],
    finColor: '#647E98',
    lowerFinColor: '#9AACBC',
    barbelColor: '#B5C2CE',
    irisColor: '#C9CFC8',
    markings: [],
  },
  'flathead-catfish': {
    shape: FLATHEAD_CATFISH,
    bodyColors: ['#5C4A26', '#B8994A', '#F0E2A8'],
    finColor: '#7A6436',
    barbelColor: '#8A7440',
    markings: [
      { kind: 'blotches', color: '#3A2C16', area: [8, 100, 2, 66], size: 1.9, gap: 4.8 },
      {
        kind: 'blotches',
        color: '#3A2C16',
        area: [20, 100, 20, 78],
        size: 0.6,
        gap: 3,
        opacity: 0.4,
      },
    ],
    tailMarkings: [{ kind: 'tint', color: '#F0E6C0', area: [110, 124, -15, -6] }],
  },
  'black-bullhead': {
    shape: BULLHEAD,
    bodyColors: ['#2F3628', '#6A7040', '#EBD878'],
    finColor: '#464A3A',
    barbelColor: '#22261E',
    markings: [{ kind: 'tint', color: '#B5A548', area: [20, 96, 48, 82], opacity: 0.5 }],
    tailMarkings: [
      {
        kind: 'bars',
        color: '#D9D2A0',
        area: [101.5, 101.5, -7, 7],
        size: 1.8,
        count: 1,
        jitter: 0,
      },
    ],
  },
  'brown-bullhead': {
    shape: BULLHEAD,
    bodyColors: ['#4A3822', '#977846', '#EFE2BC'],
    finColor: '#64503A',
    barbelColor: '#3A2C1C',
    markings: [
      {
        kind: 'blotches',
        color: '#2E2214',
        area: [20, 100, 10, 76],
        size: 1.8,
        gap: 4.6,
        opacity: 0.55,
      },
    ],
  },
  'yellow-bullhead': {
    shape: { ...BULLHEAD, tail: { kind: 'round', length: 19, halfSpan: 10.5 } },
    bodyColors: ['#6A5C28', '#CFB048', '#FAF0BC'],
    finColor: '#8C783A',
    barbelColor: '#FAF4DC',
    markings: [],
  },
  'wels-catfish': {
    shape: WELS_CATFISH,
    bodyColors: ['#303A36', '#78806A', '#E8E4CE'],
    finColor: '#4E564E',
    barbelColor: '#8A907C',
    markings: [
      {
        kind: 'blotches',
        color: '#1E2622',
        area: [8, 100, 14, 84],
        size: 1,
        gap: 2.9,
        opacity: 0.6,
      },
    ],
  },
  'gafftopsail-catfish': {
    shape: SAIL_CATFISH,
    bodyColors: ['#3F6682', '#BCC9D0', '#FCFCF8'],
    finColor: '#7890A2',
    lowerFinColor: '#C5CCD0',
    barbelColor: '#E6ECEE',
    markings: [],
  },
};
