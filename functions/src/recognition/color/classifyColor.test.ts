import sharp from 'sharp';

import { decodeImage } from '../image';
import { describeLurePixels } from './classifyColor';

const WHITE = '<rect width="300" height="300" fill="white"/>';
const DECK =
  '<rect width="300" height="300" fill="peru"/><path d="M90 0V300M200 0V300" stroke="black" stroke-width="8"/>';
const HAND =
  '<rect width="300" height="300" fill="seagreen"/><rect x="40" y="70" width="220" height="300" rx="70" fill="darksalmon"/>';

async function describeScene({ background = WHITE, color = 'royalblue', angleDeg = 0 }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300">${background}
    <g transform="rotate(${angleDeg} 150 150)">
      <ellipse cx="150" cy="150" rx="85" ry="26" fill="${color}"/><circle cx="90" cy="150" r="20" fill="red"/>
    </g></svg>`;
  const image = await decodeImage(await sharp(Buffer.from(svg)).png().toBuffer());
  return describeLurePixels(image, {
    centerX: 150,
    centerY: 150,
    length: 210,
    breadth: 110,
    angle: (angleDeg * Math.PI) / 180,
  });
}

/** Returns the change of the descriptor, relative to that caused by repainting the lure. */
async function measureChange(scene) {
  const original = await describeScene({});
  const measureDistance = (descriptor) =>
    Math.hypot(...descriptor.map((value, index) => value - original[index]));
  return (
    measureDistance(await describeScene(scene)) /
    measureDistance(await describeScene({ color: 'gold' }))
  );
}

test.each([
  ['on a deck', { background: DECK }],
  ['in a hand', { background: HAND }],
  ['at an angle', { angleDeg: 60 }],
  ['facing the other way', { angleDeg: 180 }],
])('describes the same colours for a lure %s', async (_, scene) => {
  expect(await measureChange(scene)).toBeLessThan(0.2);
});

test.each([
  [1, 1],
  [640, 2],
  [200, 200],
])('returns finite values for a uniform image of %d × %d px', async (width, height) => {
  const image = { pixels: new Uint8Array(3 * width * height), width, height };
  const descriptor = await describeLurePixels(image, {
    centerX: width / 2,
    centerY: height / 2,
    length: width,
    breadth: height,
    angle: 0,
  });
  expect(descriptor.every(Number.isFinite)).toBe(true);
});
