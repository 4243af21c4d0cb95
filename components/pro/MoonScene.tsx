import { useMemo, type ReactElement } from 'react';

import { colors, gradients } from '../../constants/theme';
import {
  createSvgDocument,
  createSvgElement,
  defineLinearGradient,
  drawGroup,
  drawPath,
  drawStroke,
} from '../../domain/illustrations/svg';
import { SceneCard } from '../illustrations/SceneCard';

const WIDTH = 360;
const HEIGHT = 220;
const HORIZON_Y = 150;
const MOON = { cx: 180, cy: 62 };

const STARS =
  'M24 26h.1M62 18h.1M96 34h.1M128 16h.1M236 20h.1M268 36h.1M302 16h.1M338 40h.1M14 62h.1M348 74h.1';
const MOON_PATH = 'M8 134Q180 -10 352 134';
const HILLS = 'M0 150V126Q50 106 104 130Q146 146 190 140Q250 116 300 126Q332 132 360 120V150Z';
const REFLECTION = 'M166 157h28M156 166h44M170 175h34M148 185h50M164 196h54M152 208h30M194 208h16';
const RIPPLES = 'M24 172h34M64 190h44M18 204h26M318 166h24M238 209h70M326 200h22';
const BOAT =
  'M232 181L310 184L306 195H248Q238 192 232 181ZM268 184L269 165Q275 159 281 165L283 184ZM275 149a5 5 0 1 0 .1 0Z';
const ROD = 'M272 171Q254 138 224 132';
const FISHING_LINE = 'M224 132Q214 160 208 186';
const CRESCENT = 'M0 -8A8 8 0 0 1 0 8A4 8 0 0 0 0 -8Z';
const HALF_MOON = 'M0 -8A8 8 0 0 1 0 8Z';
const PHASES = [
  { offsetX: 126, y: 101, scale: 1, shape: CRESCENT },
  { offsetX: 76, y: 76, scale: 1.3, shape: HALF_MOON },
];
const CRATERS = [
  { cx: 170, cy: 53, r: 5.5 },
  { cx: 190, cy: 68, r: 7 },
  { cx: 173, cy: 74, r: 3 },
  { cx: 189, cy: 48, r: 2.5 },
];
const PINE_HEIGHTS = [44, 54, 38, 46, 30, 34, 22, 15];

/** Returns content followed by its mirror image. */
function drawMirrored(content: string): string {
  return content + drawGroup({ transform: `translate(${WIDTH} 0) scale(-1 1)` }, content);
}

function drawPine(height: number, index: number): string {
  const transform = `translate(${4 + index * 12} ${HORIZON_Y}) scale(${height / 40})`;
  return drawPath('M-11 0L-4 -13H-8L-2 -25H-5L0 -40L5 -25H2L8 -13H4L11 0Z', colors.background, {
    transform,
  });
}

function drawPhase({ offsetX, y, scale, shape }: (typeof PHASES)[number]): string {
  return drawGroup(
    { transform: `translate(${MOON.cx - offsetX} ${y}) scale(${scale})` },
    createSvgElement('circle', { r: 8, fill: gradients.data[0] }),
    drawPath(shape, 'url(#moon)'),
  );
}

function renderMoonSvg(): string {
  const [horizonColor, nightColor] = gradients.data;
  return createSvgDocument(
    WIDTH,
    HEIGHT,
    defineLinearGradient('night', [
      [0, nightColor],
      [HORIZON_Y / HEIGHT, horizonColor],
      [1, colors.surfaceRaised],
    ]),
    defineLinearGradient('moon', [
      [0, colors.trophy],
      [1, colors.trophy, 0.85],
    ]),
    createSvgElement('rect', { width: WIDTH, height: HEIGHT, fill: 'url(#night)' }),
    drawStroke(STARS, colors.text, 1.8, { opacity: 0.6 }),
    drawStroke(MOON_PATH, colors.trophy, 1, { opacity: 0.45, 'stroke-dasharray': '1 5' }),
    drawMirrored(PHASES.map(drawPhase).join('')),
    ...[54, 44, 35].map((r) =>
      createSvgElement('circle', { ...MOON, r, fill: colors.trophy, opacity: 0.07 }),
    ),
    createSvgElement('circle', { ...MOON, r: 27, fill: colors.text }),
    createSvgElement('circle', { ...MOON, r: 27, fill: 'url(#moon)', opacity: 0.7 }),
    ...CRATERS.map((crater) =>
      createSvgElement('circle', { ...crater, fill: colors.trophy, opacity: 0.55 }),
    ),
    drawPath(HILLS, colors.surface),
    drawMirrored(PINE_HEIGHTS.map(drawPine).join('')),
    drawStroke(REFLECTION, colors.trophy, 2.5, { opacity: 0.6 }),
    drawStroke(RIPPLES, colors.data, 1.5, { opacity: 0.25 }),
    drawGroup(
      { transform: 'translate(8 9)' },
      drawPath(BOAT, colors.background),
      drawStroke(ROD, colors.textMuted, 1.2),
      drawStroke(FISHING_LINE, colors.text, 0.6, { opacity: 0.5 }),
    ),
  );
}

export function MoonScene(): ReactElement {
  const svg = useMemo(() => renderMoonSvg(), []);
  return <SceneCard svg={svg} aspectRatio={WIDTH / HEIGHT} />;
}
