import { expandToGrid, splitAtAntimeridian } from './bounds';

test('expands a viewport around a spot to the 0.5° grid', () => {
  expect(expandToGrid({ south: 44.971, north: 44.975, west: -93.267, east: -93.263 })).toEqual({
    south: 44.5,
    north: 45,
    west: -93.5,
    east: -93,
  });
});

test.each([
  [-94, -93, [[-94, -93]]],
  [
    179,
    181,
    [
      [179, 180],
      [-180, -179],
    ],
  ],
  [
    -181,
    -179,
    [
      [179, 180],
      [-180, -179],
    ],
  ],
  [-200, 170, [[-180, 180]]],
])('covers longitudes %d to %d with ranges inside ±180', (west, east, expectedRanges) => {
  const rectangles = splitAtAntimeridian({ south: 0, north: 1, west, east });

  expect(rectangles.map((bounds) => [bounds.west, bounds.east])).toEqual(expectedRanges);
});
