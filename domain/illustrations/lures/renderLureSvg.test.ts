import sharp from 'sharp';

import { COLOR_PATTERN_IDS, LURE_TYPE_IDS } from '../../lures';
import { renderLureSvg } from './renderLureSvg';

const MAX_NODE_COUNT = 50;
const SUPPORTED_TAGS = ['svg', 'defs', 'linearGradient', 'stop', 'clipPath', 'g', 'path'];

function findCaptures(svg, expression) {
  return [...svg.matchAll(expression)].map((match) => match[1]);
}

test('draws each type differently', () => {
  expect(new Set(LURE_TYPE_IDS.map((id) => renderLureSvg(id, 'shad'))).size).toBe(64);
});

describe.each(LURE_TYPE_IDS)('%s', (lureTypeId) => {
  const svgs = COLOR_PATTERN_IDS.map((patternId) => renderLureSvg(lureTypeId, patternId));
  const [svg] = svgs;

  test('draws each pattern differently', () => {
    expect(new Set(svgs).size).toBe(COLOR_PATTERN_IDS.length);
  });

  test('uses only elements that react-native-svg draws on both phones', () => {
    expect(SUPPORTED_TAGS).toEqual(expect.arrayContaining(findCaptures(svg, /<(\w+)/g)));
  });

  test('defines each referenced id exactly once', () => {
    const referencedIds = [...new Set(findCaptures(svg, /url\(#(\w+)\)/g))];
    expect(findCaptures(svg, / id="(\w+)"/g).sort()).toEqual(referencedIds.sort());
  });

  test('writes only finite coordinates', () => {
    expect(svgs.join('')).not.toMatch(/NaN|Infinity/);
  });

  test(`needs at most ${MAX_NODE_COUNT} native nodes`, () => {
    // A gradient stop is a property of its gradient, not a native node.
    const nodeCounts = svgs.map((patternSvg) => findCaptures(patternSvg, /<(?!stop)(\w+)/g).length);
    expect(Math.max(...nodeCounts)).toBeLessThanOrEqual(MAX_NODE_COUNT);
  });

  test('stays inside the canvas', async () => {
    const { data, info } = await sharp(Buffer.from(svg))
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const isOnBorder = (index) =>
      index < info.width || index >= data.length - info.width || (index + 1) % info.width < 2;
    expect(data.filter((alpha, index) => alpha > 0 && isOnBorder(index))).toHaveLength(0);
  });
});
