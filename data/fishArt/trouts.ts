import type { FishArt } from '../../domain/illustrations/fish/types';
import { CHAR, GRAYLING, TROUT, WHITEFISH } from './shapes/salmonids';

export const TROUT_ART: Record<string, FishArt> = {
  'rainbow-trout': {
    shape: TROUT,
    bodyColors: ['#4C6E52', '#C5CFBC', '#FAF7EE'],
    finColor: '#86967A',
    lowerFinColor: '#C9A59A',
    markings: [
      { kind: 'tint', color: '#EA5F7E', area: [16, 112, 34, 66] },
      { kind: 'tint', color: '#E8667E', area: [10, 25, 36, 80] },
      { kind: 'spots', color: '#18201A', area: [12, 100, 3, 42], size: 0.36, gap: 2.5 },
      { kind: 'spots', color: '#18201A', area: [40, 100, 48, 68], size: 0.3, gap: 4.2 },
    ],
    finMarkings: [
      { kind: 'spots', color: '#18201A', area: [44, 88, -25, -7], size: 0.36, gap: 2.2 },
    ],
    tailMarkings: [
      { kind: 'spots', color: '#18201A', area: [102, 118, -13, 13], size: 0.36, gap: 2.2 },
    ],
  },
  'brown-trout': {
    shape: TROUT,
    bodyColors: ['#5E4E26', '#D2A646', '#F6E4A0'],
    finColor: '#94783A',
    lowerFinColor: '#CFA648',
    markings: [
      {
        kind: 'spots',
        color: '#261A10',
        area: [15, 96, 8, 48],
        size: 0.72,
        gap: 4.2,
        haloColor: '#EEDCA4',
      },
      {
        kind: 'spots',
        color: '#D2341E',
        area: [32, 96, 52, 68],
        size: 0.62,
        gap: 5.6,
        haloColor: '#F5EBD0',
      },
    ],
    finMarkings: [
      { kind: 'spots', color: '#261A10', area: [44, 64, -25, -12], size: 0.5, gap: 2.7 },
      { kind: 'tint', color: '#E0502A', area: [81, 89, -13, -7] },
    ],
  },
  'brook-trout': {
    shape: { ...TROUT, mouth: { x: 12.5, level: 72, jawOffset: 0, lipWidth: 1.6 } },
    bodyColors: ['#2A4230', '#5E7A4A', '#F0E0C0'],
    finColor: '#66603A',
    lowerFinColor: '#DE4A26',
    leadingEdgeColor: '#FFFFFF',
    markings: [
      { kind: 'tint', color: '#F0581E', area: [14, 106, 66, 104], opacity: 1 },
      { kind: 'squiggles', color: '#C9CE84', area: [12, 98, 2, 28], size: 1.25, gap: 2.7 },
      { kind: 'spots', color: '#EBD974', area: [26, 98, 32, 68], size: 0.55, gap: 3.4 },
      {
        kind: 'spots',
        color: '#E8301E',
        area: [34, 90, 48, 66],
        size: 0.48,
        gap: 7,
        haloColor: '#7FB8EE',
      },
    ],
    finMarkings: [
      { kind: 'squiggles', color: '#1E2A1C', area: [44, 64, -25, -12], size: 1.2, gap: 2.6 },
    ],
    tailMarkings: [
      { kind: 'bars', color: '#262A1A', area: [106, 115, -13, 13], size: 0.9, count: 4, jitter: 1 },
    ],
  },
  'lake-trout': {
    shape: CHAR,
    bodyColors: ['#364842', '#74887A', '#EDEBDA'],
    finColor: '#62726A',
    lowerFinColor: '#B08A5C',
    leadingEdgeColor: '#F8F6EC',
    markings: [
      {
        kind: 'blotches',
        color: '#E8E8CC',
        area: [13, 100, 5, 78],
        size: 0.6,
        gap: 2.6,
        opacity: 0.85,
      },
    ],
    finMarkings: [
      { kind: 'spots', color: '#E8E8CC', area: [44, 64, -25, -12], size: 0.5, gap: 2.5 },
    ],
    tailMarkings: [
      { kind: 'spots', color: '#E8E8CC', area: [103, 120, -14, 14], size: 0.5, gap: 2.6 },
    ],
  },
  'cutthroat-trout': {
    shape: TROUT,
    bodyColors: ['#62683A', '#CDB468', '#F2DDB0'],
    finColor: '#9A8C50',
    lowerFinColor: '#D08A54',
    markings: [
      { kind: 'tint', color: '#DE6A48', area: [10, 76, 48, 100], opacity: 0.6 },
      { kind: 'spots', color: '#1C1A12', area: [66, 100, 6, 80], size: 0.52, gap: 2.9 },
      { kind: 'spots', color: '#1C1A12', area: [26, 64, 6, 34], size: 0.44, gap: 4.6 },
      {
        kind: 'stripes',
        color: '#F0241A',
        area: [6, 19, 90, 90],
        size: 1.8,
        count: 1,
        slant: -2,
        opacity: 1,
      },
    ],
    finMarkings: [
      { kind: 'spots', color: '#1C1A12', area: [44, 88, -25, -7], size: 0.48, gap: 2.7 },
    ],
    tailMarkings: [
      { kind: 'spots', color: '#1C1A12', area: [102, 118, -13, 13], size: 0.5, gap: 2.6 },
    ],
  },
  'arctic-char': {
    shape: { ...CHAR, mouth: { x: 10, level: 72, jawOffset: 0, lipWidth: 1.5 } },
    depthScale: 0.95,
    bodyColors: ['#2F525A', '#7C9A90', '#F2803A'],
    finColor: '#5F7470',
    lowerFinColor: '#E2502C',
    leadingEdgeColor: '#FFFFFF',
    markings: [
      { kind: 'tint', color: '#F0502A', area: [16, 108, 54, 116] },
      { kind: 'spots', color: '#FAC4B0', area: [28, 97, 22, 62], size: 0.66, gap: 4.6 },
    ],
  },
  'arctic-grayling': {
    shape: GRAYLING,
    bodyColors: ['#3F4C6E', '#9FA9C0', '#E9E6E6'],
    finColor: '#6A6E90',
    dorsalColor: '#4E4C86',
    markings: [
      { kind: 'tint', color: '#62C2BC', area: [24, 96, 30, 66], opacity: 0.4 },
      { kind: 'spots', color: '#14161E', area: [23, 52, 32, 68], size: 0.42, gap: 3.8 },
    ],
    finMarkings: [
      {
        kind: 'stripes',
        color: '#F07A96',
        area: [36, 78, -28, -28],
        size: 2.6,
        count: 1,
        slant: 1,
      },
      { kind: 'spots', color: '#6EE6DA', area: [34, 76, -26, -11], size: 0.55, gap: 2.8 },
    ],
  },
  'european-grayling': {
    shape: GRAYLING,
    bodyColors: ['#56666A', '#BFC6C4', '#F5F3EA'],
    finColor: '#82868E',
    dorsalColor: '#84748A',
    lowerFinColor: '#B5A488',
    markings: [
      {
        kind: 'stripes',
        color: '#6A6A62',
        area: [24, 98, 26, 72],
        size: 0.4,
        count: 6,
        opacity: 0.4,
      },
      { kind: 'spots', color: '#1A1C20', area: [26, 50, 34, 60], size: 0.38, gap: 5.6 },
    ],
    finMarkings: [
      { kind: 'tint', color: '#DA3A3E', area: [52, 86, -34, -14] },
      {
        kind: 'spots',
        color: '#34263A',
        area: [33, 74, -26, -11],
        size: 0.55,
        gap: 2.6,
        stretch: 1.4,
        opacity: 0.7,
      },
    ],
  },
  'lake-whitefish': {
    shape: WHITEFISH,
    bodyColors: ['#66755F', '#D0D5CC', '#FBFAF4'],
    finColor: '#858C86',
    lowerFinColor: '#B8BCB2',
    irisColor: '#E2DEC0',
    tailEdgeColor: '#3F4644',
    markings: [],
  },
};
