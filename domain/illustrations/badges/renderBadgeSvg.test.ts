import { BADGES, SPECIES_BADGES, STREAK_BADGES } from '../../achievements/badges';
import { renderBadgeSvg } from './renderBadgeSvg';
import { DIGIT_PATHS } from './shapes';

test('every badge has its own drawing', () => {
  expect(new Set(BADGES.map((badge) => renderBadgeSvg(badge, false))).size).toBe(BADGES.length);
});

test('every digit of a milestone target has a path', () => {
  const digits = [...STREAK_BADGES, ...SPECIES_BADGES].flatMap(({ target }) => [...String(target)]);

  expect(Object.keys(DIGIT_PATHS)).toEqual(expect.arrayContaining(digits));
});
