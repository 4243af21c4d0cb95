import { formatTilePathTemplate, parseTilePath } from './tilePaths';
import { fillTileTemplate, findTile } from './tiles';

const TIME = Date.parse('2027-01-08T12:00Z');
const TILE = { z: 10, x: 246, y: 368 };

test.each([
  { kind: 'model', layer: 'cape', runTimes: { us: null, global: TIME }, time: TIME },
  { kind: 'observed', regionId: 'conus', time: TIME + 1000 },
])('a $kind tile path parses to the frame that it was formatted from', (frame) => {
  const path = fillTileTemplate(formatTilePathTemplate(frame), TILE);
  expect(parseTilePath(path)).toEqual({ frame, tile: TILE });
});

test.each([
  ['an unknown layer', `/snow/${TIME}/none/${TIME}/1/0/0.png`],
  ['an unknown radar region', `/observed/europe/${TIME}/1/0/0.png`],
  ['a forecast above zoom 10', `/wind/${TIME}/none/${TIME}/11/0/0.png`],
  ['observed radar above zoom 10', `/observed/conus/${TIME}/11/0/0.png`],
  ['a tile outside the world', `/wind/${TIME}/none/${TIME}/1/0/2.png`],
  ['a time that is not a whole hour', `/wind/${TIME}/none/${TIME + 1}/1/0/0.png`],
  ['an empty path', '/'],
])('refuses %s', (_, path) => {
  expect(parseTilePath(path)).toBeNull();
});

test('the tile of a position is never finer than zoom 10', () => {
  expect(findTile({ lat: 45, lon: -93.3 }, 15)).toEqual(TILE);
});
