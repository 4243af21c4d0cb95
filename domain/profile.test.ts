import { createProfileDocument, isProActive, toProfile, toSearchName } from './profile';

test('toSearchName removes case, accents and repeated spaces', () => {
  expect(toSearchName('  José   Åberg ')).toBe('jose aberg');
});

test('toProfile treats absent entitlement fields as a free account', () => {
  expect(toProfile(createProfileDocument('Sam', 'metric', 1))).toMatchObject({
    isPro: false,
    proExpiresAt: null,
  });
});

test.each([
  ['before proExpiresAt', { isPro: true, proExpiresAt: 1001 }, true],
  ['at proExpiresAt', { isPro: true, proExpiresAt: 1000 }, false],
  ['without proExpiresAt', { isPro: true, proExpiresAt: null }, false],
  ['without isPro', { isPro: false, proExpiresAt: 2000 }, false],
  ['for a guest', null, false],
])('isProActive %s', (_name, entitlement, expected) => {
  expect(isProActive(entitlement, 1000)).toBe(expected);
});
