import type { FishArt } from '../../domain/illustrations/fish/types';
import { BURBOT, COD, POLLACK } from './shapes/cods';

export const COD_ART: Record<string, FishArt> = {
  burbot: {
    shape: BURBOT,
    bodyColors: ['#4A4022', '#A8924A', '#EBE0B4'],
    finColor: '#84743E',
    markings: [
      {
        kind: 'blotches',
        color: '#2A2412',
        area: [8, 100, 4, 78],
        size: 1.15,
        gap: 3.1,
        opacity: 0.68,
      },
    ],
    finMarkings: [
      { kind: 'blotches', color: '#2A2412', area: [34, 102, -16, 14], size: 0.7, gap: 2.6 },
    ],
    tailMarkings: [
      { kind: 'blotches', color: '#2A2412', area: [102, 114, -8, 8], size: 0.7, gap: 2.6 },
    ],
  },
  'atlantic-cod': {
    shape: COD,
    bodyColors: ['#665C30', '#B8A868', '#F5F1E0'],
    finColor: '#8A7E50',
    lateralLineColor: '#F8F5E4',
    barbelColor: '#EBE4C8',
    markings: [
      {
        kind: 'spots',
        color: '#5A3E1C',
        area: [8, 100, 4, 62],
        size: 0.42,
        gap: 2.1,
        opacity: 0.7,
      },
    ],
  },
  pollack: {
    shape: POLLACK,
    bodyColors: ['#42492C', '#BC9E58', '#F0ECDC'],
    finColor: '#66603E',
    lateralLineColor: '#2E3220',
    markings: [],
  },
};
