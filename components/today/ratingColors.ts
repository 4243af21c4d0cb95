import type { ColorName } from '../../constants/theme';
import { rateBiteScore, type BiteRating } from '../../domain/scoring/biteOutlook';

const RATING_COLORS: Record<BiteRating, ColorName> = {
  great: 'primary',
  good: 'primary',
  fair: 'data',
  slow: 'textMuted',
};

export function getScoreColor(score: number): ColorName {
  return RATING_COLORS[rateBiteScore(score)];
}
