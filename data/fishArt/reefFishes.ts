import type { FishArt } from '../../domain/illustrations/fish/types';
import { GROUPER, LINGCOD, ROCKFISH, SNAPPER, WRASSE } from './shapes/bottomFishes';

export const REEF_FISH_ART: Record<string, FishArt> = {
  'red-snapper': {
    shape: SNAPPER,
    bodyColors: ['#C4303A', '#F0766C', '#FCE4DA'],
    finColor: '#DE4640',
    lowerFinColor: '#F07C68',
    irisColor: '#E02A1E',
    markings: [],
  },
  'mangrove-snapper': {
    shape: SNAPPER,
    depthScale: 0.9,
    bodyColors: ['#54503F', '#B07C62', '#EBCDB8'],
    finColor: '#7E4C40',
    lowerFinColor: '#C98A72',
    irisColor: '#D08A3A',
    markings: [
      {
        kind: 'spots',
        color: '#C4582E',
        area: [36, 96, 26, 78],
        size: 0.48,
        gap: 2.6,
        opacity: 0.6,
      },
      { kind: 'stripes', color: '#241E1A', area: [2, 27, 36, 36], size: 2, count: 1, slant: -12 },
    ],
  },
  'gag-grouper': {
    shape: GROUPER,
    bodyColors: ['#54524A', '#A09C8C', '#DAD6C8'],
    finColor: '#565A5C',
    tailEdgeColor: '#22303F',
    markings: [
      {
        kind: 'squiggles',
        color: '#34302A',
        area: [22, 99, 6, 82],
        size: 2.1,
        gap: 4.2,
        opacity: 0.6,
      },
      {
        kind: 'stripes',
        color: '#34302A',
        area: [14, 30, 26, 44],
        size: 0.8,
        count: 2,
        slant: 12,
        opacity: 0.5,
      },
    ],
  },
  'black-sea-bass': {
    shape: { ...GROUPER, tail: { kind: 'round', length: 22, halfSpan: 13 }, scaleSize: 2.6 },
    depthScale: 1.1,
    bodyColors: ['#222C3C', '#4A5A70', '#8E9AA8'],
    finColor: '#3C4A60',
    tailEdgeColor: '#DCE6F0',
    irisColor: '#8FA8B0',
    markings: [
      { kind: 'tint', color: '#2E92E8', area: [2, 42, -24, 40], opacity: 0.7 },
      {
        kind: 'spots',
        color: '#C2D4E4',
        area: [36, 98, 18, 82],
        size: 0.42,
        gap: 2.5,
        stretch: 1.4,
        opacity: 0.6,
      },
    ],
    finMarkings: [
      {
        kind: 'spots',
        color: '#E6EEF5',
        area: [35, 92, -30, -10],
        size: 0.5,
        gap: 2.6,
        stretch: 1.6,
        opacity: 0.8,
      },
    ],
  },
  'kelp-bass': {
    shape: {
      ...GROUPER,
      dorsalFins: [
        { base: [34, 60], heights: [3, 13, 10, 6, 4.5], spineCount: 10 },
        { base: [60, 83], heights: [8, 10, 9, 5.5] },
      ],
    },
    depthScale: 0.94,
    bodyColors: ['#484626', '#8C8446', '#E5DCB0'],
    finColor: '#74703E',
    lowerFinColor: '#B0A04E',
    markings: [
      { kind: 'blotches', color: '#2A2814', area: [14, 99, 6, 72], size: 1.5, gap: 4.4 },
      {
        kind: 'blotches',
        color: '#F3EED2',
        area: [36, 94, 8, 48],
        size: 1.7,
        gap: 8,
        opacity: 0.85,
      },
    ],
  },
  tautog: {
    shape: WRASSE,
    bodyColors: ['#30322E', '#5E6056', '#B5B2A2'],
    finColor: '#484A46',
    markings: [
      { kind: 'blotches', color: '#1A1C1A', area: [26, 99, 6, 82], size: 2.1, gap: 5.4 },
      { kind: 'tint', color: '#F5F2E6', area: [-4, 20, 72, 116], opacity: 1 },
    ],
  },
  'ballan-wrasse': {
    shape: {
      ...WRASSE,
      back: [-1, 1.4, 4.6, 9, 13.8, 17, 18, 17, 14.2, 10.4, 8, 8],
      scaleSize: 3.3,
    },
    bodyColors: ['#6E4A22', '#C4682E', '#EDB474'],
    finColor: '#A0582E',
    markings: [
      {
        kind: 'spots',
        color: '#F5EBCB',
        area: [8, 100, 10, 92],
        size: 0.62,
        gap: 2.8,
        opacity: 0.75,
      },
    ],
    finMarkings: [
      { kind: 'spots', color: '#A8E2D4', area: [30, 96, -30, 30], size: 0.5, gap: 2.8 },
    ],
    tailMarkings: [
      { kind: 'spots', color: '#A8E2D4', area: [103, 119, -12, 12], size: 0.5, gap: 2.8 },
    ],
  },
  lingcod: {
    shape: LINGCOD,
    bodyColors: ['#424A3C', '#82907A', '#C2DCD0'],
    finColor: '#66705C',
    markings: [
      {
        kind: 'blotches',
        color: '#24261C',
        area: [8, 100, 4, 68],
        size: 1.8,
        gap: 4.8,
        opacity: 0.62,
      },
      { kind: 'spots', color: '#D29A4A', area: [12, 98, 12, 70], size: 0.45, gap: 3.2 },
    ],
    finMarkings: [
      { kind: 'blotches', color: '#24261C', area: [26, 96, -20, -6], size: 1, gap: 3.6 },
    ],
  },
  'black-rockfish': {
    shape: ROCKFISH,
    bodyColors: ['#262C34', '#66707A', '#D0D4D4'],
    finColor: '#3F4852',
    irisColor: '#A9A078',
    markings: [
      { kind: 'blotches', color: '#161A20', area: [22, 99, 6, 64], size: 1.2, gap: 3.6 },
      { kind: 'blotches', color: '#B9C2C8', area: [38, 90, 10, 26], size: 1.3, gap: 9 },
    ],
    finMarkings: [
      { kind: 'spots', color: '#101418', area: [32, 70, -25, -15], size: 0.55, gap: 2.6 },
    ],
  },
};
