import sharp from 'sharp';

import { renderFishSvg } from '../../domain/illustrations/fish/renderFishSvg';

const WIDTH = 1000;
const HEIGHT = 750;
const FISH_WIDTH = 880;

const DOCK_BACKDROP = `
  <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.09 0.003" numOctaves="2"/>
    <feColorMatrix values="0 0 0 0 0.05  0 0 0 0 0.03  0 0 0 0 0.01  1.3 0 0 0 -0.35"/></filter>
  <pattern id="planks" width="190" height="750" x="70" patternUnits="userSpaceOnUse">
    <rect width="182" height="750" fill="#B39B7C"/>
    <circle cx="40" cy="70" r="6" fill="#3B3630"/><circle cx="142" cy="70" r="6" fill="#3B3630"/></pattern>
  <rect width="100%" height="100%" fill="#17130E"/>
  <rect width="100%" height="100%" fill="url(#planks)"/>
  <rect width="100%" height="100%" filter="url(#grain)"/>`;

const NET_BACKDROP = `
  <filter id="ripples"><feTurbulence baseFrequency="0.004 0.018" numOctaves="2"/>
    <feColorMatrix values="0 0 0 0 0.5  0 0 0 0 0.8  0 0 0 0 0.85  -1.4 0 0 0 0.45"/></filter>
  <pattern id="mesh" width="34" height="34" patternUnits="userSpaceOnUse" patternTransform="rotate(40)">
    <path d="M0 17H34M17 0V34" stroke="#0B1C22" stroke-width="3" opacity="0.55"/></pattern>
  <rect width="100%" height="100%" fill="#2C7C8C"/>
  <rect width="100%" height="100%" filter="url(#ripples)"/>
  <path d="M830 640L1000 800" stroke="#1B2227" stroke-width="38"/>
  <ellipse cx="500" cy="375" rx="520" ry="335" fill="url(#mesh)" stroke="#1B2227" stroke-width="24"/>`;

/** Returns a JPEG of the species on a dock or in a landing net, varied by variantIndex. */
export async function renderPostPhoto(
  speciesId: string | null,
  variantIndex: number,
): Promise<Buffer> {
  const fish = await sharp(Buffer.from(renderFishSvg(speciesId)))
    .resize(FISH_WIDTH)
    .png()
    .toBuffer();
  const angleDeg = ((variantIndex * 7) % 20) - 8;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${variantIndex % 2 === 0 ? NET_BACKDROP : DOCK_BACKDROP}
    <filter id="shadow"><feDropShadow dx="6" dy="16" stdDeviation="12" flood-opacity="0.55"/></filter>
    <image href="data:image/png;base64,${fish.toString('base64')}" filter="url(#shadow)"
      width="${FISH_WIDTH}" height="${FISH_WIDTH / 2}" x="${-FISH_WIDTH / 2}" y="${-FISH_WIDTH / 4}"
      transform="translate(${WIDTH / 2} ${HEIGHT / 2}) rotate(${angleDeg})"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
