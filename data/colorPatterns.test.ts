import { COLOR_PATTERNS, matchColorPattern } from './colorPatterns';

test('writes every palette colour as #RRGGBB', () => {
  const colors = COLOR_PATTERNS.flatMap(({ palette }) => Object.values(palette));
  expect(colors.filter((color) => !/^#[0-9A-F]{6}$/.test(color))).toEqual([]);
});

describe('matchColorPattern', () => {
  test.each(COLOR_PATTERNS)('maps the name $name to its own pattern', ({ id, name }) => {
    expect(matchColorPattern(name)).toBe(id);
  });

  test.each(['Fire Tiger', 'FIRETIGER', '#12 fire-tiger'])(
    'ignores case and punctuation in %s',
    (colorName) => {
      expect(matchColorPattern(colorName)).toBe('firetiger');
    },
  );

  test.each([
    ['Green Pumpkin Red Flake', 'green-pumpkin'],
    ['Yellow Perch', 'perch'],
    ['Chrome Sexy Shad', 'shad'],
  ])('prefers the paint scheme to the hue in %s', (colorName, expectedId) => {
    expect(matchColorPattern(colorName)).toBe(expectedId);
  });

  test('takes the first hue as the body colour', () => {
    expect(matchColorPattern('Black Red Flake')).toBe('black-blue');
  });

  test('prefers a hue to a prey name', () => {
    expect(matchColorPattern('Sardine Pink')).toBe('pink');
  });

  test('matches whole words only', () => {
    expect(matchColorPattern('Predator')).toBeNull();
  });

  test.each(['', '#042', 'Secret Weapon'])('returns null for "%s"', (colorName) => {
    expect(matchColorPattern(colorName)).toBeNull();
  });
});
