import sharp from 'sharp';

import { colors, gradients } from '../constants/theme';
import { renderLogoSvg } from '../domain/illustrations/logo';

const ICON_SIZE_PX = 1024;

const TRANSPARENT_BACKGROUND = '';
const WATER_BACKGROUND = `<radialGradient id="water" cx="0.7" cy="0.2" r="1"><stop offset="0" stop-color="${gradients.water[0]}"/><stop offset="1" stop-color="${colors.background}"/></radialGradient><rect width="100%" height="100%" fill="url(#water)"/>`;

async function renderIcon(path: string, background: string, logoScale: number): Promise<void> {
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">${background}</svg>`;
  const logo = await sharp(Buffer.from(renderLogoSvg()))
    .resize(Math.round(ICON_SIZE_PX * logoScale))
    .toBuffer();
  await sharp(Buffer.from(canvas))
    .composite([{ input: logo }])
    .png()
    .toFile(path);
}

void Promise.all([
  renderIcon('assets/icon.png', WATER_BACKGROUND, 0.78),
  renderIcon('assets/adaptive-icon.png', TRANSPARENT_BACKGROUND, 0.54),
  renderIcon('assets/splash.png', TRANSPARENT_BACKGROUND, 0.9),
]);
