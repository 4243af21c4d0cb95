import { DEFAULT_SPOT_DETAILS, editSpot, filterSpots, spotDetailsSchema } from './spots';

function validateName(name) {
  return spotDetailsSchema.validateSync({ ...DEFAULT_SPOT_DETAILS, name }).name;
}

test('a name of 40 characters is accepted without its surrounding spaces', () => {
  expect(validateName(` ${'x'.repeat(40)} `)).toBe('x'.repeat(40));
});

test.each([
  ['   ', 'nameMissing'],
  ['x'.repeat(41), 'nameTooLong'],
])('the name "%s" fails with %s', (name, code) => {
  expect(() => validateName(name)).toThrow(code);
});

test('an edit increases updatedAt after the clock was set back', () => {
  expect(editSpot({ updatedAt: 500 }, { name: 'Point' }, 100).updatedAt).toBe(501);
});

test('the filter matches names and notes in any letter case', () => {
  const spots = [
    { name: 'Walleye reef', notes: '' },
    { name: 'Point', notes: 'walleye at dusk' },
    { name: 'Docks', notes: '' },
  ];
  expect(filterSpots(spots, ' WALL')).toEqual(spots.slice(0, 2));
});
