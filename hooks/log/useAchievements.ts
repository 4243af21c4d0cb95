import memoizeOne from 'memoize-one';

import { listAchievements, type Achievement } from '../../domain/achievements/achievements';
import type { Catch } from '../../domain/catches';
import { useDefaultLat } from './useDefaultLat';
import { useTodayNumber } from './useTodayNumber';

const getAchievements = memoizeOne(listAchievements);

export function useAchievements(catches: readonly Catch[]): readonly Achievement[] {
  return getAchievements(catches, useTodayNumber(), useDefaultLat());
}
