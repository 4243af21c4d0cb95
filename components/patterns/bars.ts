import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';

export interface Bar {
  label: string;
  count: number;
  /** BAR_PICTURE_WIDTH wide. */
  picture?: ReactNode;
}

export interface ChartProps {
  bars: readonly Bar[];
}

export const BAR_PICTURE_WIDTH = 48;

export function getMaxCount(bars: readonly Bar[]): number {
  return Math.max(...bars.map(({ count }) => count));
}

export function getBarColor(count: number, maxCount: number): string {
  return count === maxCount ? colors.primary : colors.data;
}
