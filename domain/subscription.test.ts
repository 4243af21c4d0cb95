import { calculateEntitlement, calculateRecheckTime, getStateAt } from './subscription';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const NOW = Date.UTC(2027, 0, 8);

describe('calculateEntitlement', () => {
  test('grants Pro until the latest expiry of the active subscriptions', () => {
    const statuses = [
      { state: 'active', expiresAt: NOW + DAY_MS },
      { state: 'active', expiresAt: NOW + 9 * DAY_MS },
      { state: 'expired', expiresAt: NOW - DAY_MS },
    ];
    expect(calculateEntitlement(statuses, NOW)).toEqual({
      isPro: true,
      proExpiresAt: NOW + 9 * DAY_MS,
    });
  });

  test('ends Pro now for a refunded subscription', () => {
    const statuses = [{ state: 'expired', expiresAt: NOW + DAY_MS }];
    expect(calculateEntitlement(statuses, NOW)).toEqual({ isPro: false, proExpiresAt: NOW });
  });

  test('grants nothing for a pending purchase', () => {
    const statuses = [{ state: 'pending', expiresAt: NOW + DAY_MS }];
    expect(calculateEntitlement(statuses, NOW)).toEqual({ isPro: false, proExpiresAt: null });
  });
});

test('getStateAt reports an active subscription as expired at its expiresAt', () => {
  expect(getStateAt({ state: 'active', expiresAt: NOW }, NOW)).toBe('expired');
});

test.each([
  ['in a day when expiry is distant', 'active', NOW + 30 * DAY_MS, NOW + DAY_MS],
  ['an hour before expiry', 'active', NOW + 5 * HOUR_MS, NOW + 4 * HOUR_MS],
  ['at the next run just before expiry', 'active', NOW + MINUTE_MS, NOW],
  ['at the next run just after expiry', 'expired', NOW - MINUTE_MS, NOW],
  ['daily during billing retry', 'expired', NOW - 10 * DAY_MS, NOW + DAY_MS],
  ['never after billing retry', 'expired', NOW - 61 * DAY_MS, null],
  ['hourly while pending', 'pending', null, NOW + HOUR_MS],
])('calculateRecheckTime rechecks %s', (_name, state, expiresAt, expected) => {
  expect(calculateRecheckTime({ state, expiresAt }, NOW)).toBe(expected);
});
