import sharp from 'sharp';

import { renderFishSvg } from '../../domain/illustrations/fish/renderFishSvg';
import { renderLureSvg } from '../../domain/illustrations/lures/renderLureSvg';
import type { ColorPatternId, LureTypeId } from '../../domain/lures';

export const SAMPLE_SPECIES_ID = 'largemouth-bass';
export const SAMPLE_LURE_TYPE_ID = 'crankbait';

const BLUR_SIGMA_PX = 18;
const SUBJECT_WIDTH_PX = 1000;
const DOCK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <linearGradient id="wood" x2="0" y2="1">
    <stop stop-color="#A98C69"/><stop offset="1" stop-color="#86694A"/>
  </linearGradient>
  <pattern id="planks" width="1200" height="190" patternUnits="userSpaceOnUse" patternTransform="rotate(7)">
    <rect width="1200" height="190" fill="#2B2118"/>
    <rect width="1200" height="182" fill="url(#wood)"/>
    <path d="M0 40q300 -18 600 0t600 0M0 92q300 22 600 0t600 0M0 146q300 -12 600 0t600 0"
      fill="none" stroke="#5E472F" stroke-opacity="0.35" stroke-width="3"/>
    <path d="M170 50h0m0 80h0M1130 50h0m0 80h0" stroke="#33302D" stroke-width="14" stroke-linecap="round"/>
  </pattern>
  <rect width="1200" height="900" fill="url(#planks)"/>
</svg>`;

/** Returns a JPEG of the species' illustration lying on a dock. */
export function renderFishPhoto(speciesId: string = SAMPLE_SPECIES_ID): Promise<Buffer> {
  return renderOnDock(renderFishSvg(speciesId));
}

export async function renderBlurredFishPhoto(): Promise<Buffer> {
  return sharp(await renderFishPhoto())
    .blur(BLUR_SIGMA_PX)
    .jpeg()
    .toBuffer();
}

/** Returns a JPEG of the lure type's illustration lying on a dock. */
export function renderLurePhoto(
  lureTypeId: LureTypeId = SAMPLE_LURE_TYPE_ID,
  colorPatternId: ColorPatternId = 'firetiger',
): Promise<Buffer> {
  return renderOnDock(renderLureSvg(lureTypeId, colorPatternId));
}

export function renderEmptyDockPhoto(): Promise<Buffer> {
  return sharp(Buffer.from(DOCK_SVG)).jpeg().toBuffer();
}

export async function renderOnDock(
  svg: string,
  widthPx: number = SUBJECT_WIDTH_PX,
): Promise<Buffer> {
  const subject = await sharp(Buffer.from(svg)).resize(widthPx).png().toBuffer();
  return sharp(Buffer.from(DOCK_SVG))
    .composite([{ input: subject }])
    .jpeg()
    .toBuffer();
}
