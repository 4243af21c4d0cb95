import type { FishArt } from '../../domain/illustrations/fish/types';
import { FLOUNDER, HALIBUT } from './shapes/bottomFishes';

export const FLATFISH_ART: Record<string, FishArt> = {
  'southern-flounder': {
    shape: FLOUNDER,
    bodyColors: ['#5E4E30', '#7A6840', '#5E4E30'],
    finColor: '#7C6A46',
    markings: [
      { kind: 'blotches', color: '#30261A', area: [14, 98, 4, 96], size: 2.1, gap: 7 },
      {
        kind: 'spots',
        color: '#DDCDA0',
        area: [14, 98, 4, 96],
        size: 0.45,
        gap: 4.6,
        opacity: 0.6,
      },
    ],
    finMarkings: [
      {
        kind: 'spots',
        color: '#30261A',
        area: [12, 98, -36, 36],
        size: 0.9,
        gap: 5.2,
        opacity: 0.5,
      },
    ],
    tailMarkings: [
      { kind: 'blotches', color: '#30261A', area: [103, 118, -12, 12], size: 1, gap: 4 },
    ],
  },
  'summer-flounder': {
    shape: FLOUNDER,
    depthScale: 0.95,
    bodyColors: ['#7A6846', '#9E8A60', '#7A6846'],
    finColor: '#94825A',
    markings: [
      { kind: 'spots', color: '#4A3C26', area: [12, 98, 4, 96], size: 0.7, gap: 4, opacity: 0.4 },
      {
        kind: 'spots',
        color: '#EADDB8',
        area: [14, 98, 4, 96],
        size: 0.42,
        gap: 4.8,
        opacity: 0.7,
      },
      {
        kind: 'spots',
        color: '#241C12',
        area: [44, 84, 18, 86],
        size: 1.5,
        gap: 15,
        haloColor: '#CDBE94',
        jitter: 0.4,
      },
    ],
    finMarkings: [
      {
        kind: 'spots',
        color: '#4A3C26',
        area: [12, 98, -36, 36],
        size: 0.6,
        gap: 4.8,
        opacity: 0.6,
      },
    ],
  },
  'california-halibut': {
    shape: { ...FLOUNDER, tail: { kind: 'square', length: 18, halfSpan: 12.5 } },
    depthScale: 0.84,
    bodyColors: ['#5C5A44', '#828062', '#5C5A44'],
    finColor: '#7A785C',
    markings: [
      {
        kind: 'spots',
        color: '#34342A',
        area: [12, 98, 4, 96],
        size: 0.75,
        gap: 3.9,
        opacity: 0.45,
      },
      { kind: 'spots', color: '#EBE8D0', area: [24, 96, 8, 92], size: 0.6, gap: 8, opacity: 0.75 },
    ],
  },
  'pacific-halibut': {
    shape: HALIBUT,
    isMirrored: true,
    bodyColors: ['#3F4636', '#5E644A', '#3F4636'],
    finColor: '#5C624A',
    markings: [
      { kind: 'blotches', color: '#22281E', area: [12, 98, 4, 96], size: 1.9, gap: 6 },
      { kind: 'blotches', color: '#C5C8A8', area: [14, 98, 4, 96], size: 0.8, gap: 5.4 },
    ],
  },
};
