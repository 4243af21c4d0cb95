import { GRIDS } from './grids';

test.each([
  ['the first cell', 21.1381, -122.72, 0, 0],
  ['the last cell', 47.84246, -60.91774, 1798, 1058],
  ['the cell that Open-Meteo returns for Toronto', 43.70455, -79.404625, 1383, 770],
])('the US projection locates %s', (_, lat, lon, expectedColumn, expectedRow) => {
  const { columns, rows } = GRIDS.us.project([lat], [lon]);
  expect([columns[0], rows[0]]).toEqual([
    expect.closeTo(expectedColumn, 2),
    expect.closeTo(expectedRow, 2),
  ]);
});
