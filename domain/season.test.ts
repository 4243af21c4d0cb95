import { getSeason } from './season';

test.each([
  [[11, 0, 1], 'winter', 'summer'],
  [[2, 3, 4], 'spring', 'fall'],
  [[5, 6, 7], 'summer', 'winter'],
  [[8, 9, 10], 'fall', 'spring'],
])('month indexes %j are northern %s and southern %s', (monthIndexes, northern, southern) => {
  for (const monthIndex of monthIndexes) {
    expect([getSeason(monthIndex, 45), getSeason(monthIndex, -34)]).toEqual([northern, southern]);
  }
});

test('the equator has the northern seasons', () => {
  expect(getSeason(0, 0)).toBe('winter');
});
