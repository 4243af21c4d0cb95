import { rarityColors } from '../../../constants/theme';
import type { Badge } from '../../achievements/badges';
import type { Season } from '../../season';

export type ColorPair = readonly [top: string, bottom: string];

export interface BadgePalette {
  rim: ColorPair;
  field: ColorPair;
  emblem: ColorPair;
  highlight: string;
}

const WHITE = '#FFFFFF';
const BRONZE: ColorPair = ['#F3C08E', '#B06E35'];
const SILVER: ColorPair = ['#F7FAFF', '#94A7BD'];
const GOLD: ColorPair = ['#FFE9A0', '#D8920B'];
const PLATINUM: ColorPair = ['#C9FFF4', '#A58BFF'];

export const LOCKED_PALETTE: BadgePalette = {
  rim: ['#42608A', '#34507A'],
  field: ['#172845', '#0B1626'],
  emblem: ['#3A567D', '#2C4566'],
  highlight: '#4A6890',
};

const SEASON_PALETTES: Record<Season, Omit<BadgePalette, 'highlight'>> = {
  winter: { rim: SILVER, field: ['#2F7FD6', '#12305F'], emblem: ['#EAF6FF', '#A9D6FF'] },
  spring: { rim: SILVER, field: ['#168A5C', '#0A3D33'], emblem: ['#DDFF9E', '#6FDB7A'] },
  summer: { rim: GOLD, field: ['#14A3C7', '#0B4A78'], emblem: ['#FFE97A', '#FFA726'] },
  fall: { rim: BRONZE, field: ['#8A3A1E', '#3A160F'], emblem: ['#FFD166', '#F2711C'] },
};

function getMetal(target: number): ColorPair {
  if (target >= 30) return PLATINUM;
  if (target >= 14) return GOLD;
  return target >= 7 ? SILVER : BRONZE;
}

export function getBadgePalette(badge: Badge): BadgePalette {
  switch (badge.kind) {
    case 'streak':
      return {
        rim: getMetal(badge.target),
        field: ['#8E2331', '#35101F'],
        emblem: ['#FFC93C', '#FF5A1F'],
        highlight: '#FFF3C4',
      };
    case 'species':
      return {
        rim: getMetal(badge.target),
        field: ['#0E8A8A', '#0A2F4D'],
        emblem: ['#F0FFFB', '#5FE6C8'],
        highlight: '#C9FFF4',
      };
    case 'seasonFirst':
      return { ...SEASON_PALETTES[badge.season], highlight: WHITE };
    case 'tier': {
      const color = rarityColors[badge.rarity];
      return {
        rim: [SILVER[0], color],
        field: ['#22385E', '#0B1626'],
        emblem: [color, color],
        highlight: WHITE,
      };
    }
  }
}
