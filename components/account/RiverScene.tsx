import { useMemo, type ReactElement } from 'react';

import { colors, gradients } from '../../constants/theme';
import { renderFishSvg } from '../../domain/illustrations/fish/renderFishSvg';
import {
  createSvgDocument,
  createSvgElement,
  defineLinearGradient,
  drawGroup,
  drawPath,
  drawStroke,
  prefixSvgIds,
} from '../../domain/illustrations/svg';
import { SceneCard } from '../illustrations/SceneCard';

const WIDTH = 360;

const SURFACE = 'M0 0H360V16Q330 6 300 16T240 16T180 16T120 16T60 16T0 16Z';
const LIGHT_RAYS = 'M70 0H110L40 260H-40ZM160 0H182L150 260H96ZM236 0H280L300 260H212Z';
const WEEDS =
  'M22 0Q6 -34 22 -62T18 -118M38 0Q52 -26 40 -48T46 -84M328 0Q314 -24 328 -46T324 -78M344 0Q356 -32 342 -58T348 -106';
const RIVERBED =
  'M0 0V-18Q30 -34 62 -16Q84 -26 110 -12Q170 -4 228 -12Q252 -30 284 -16Q322 -36 360 -20V0Z';
const BUBBLES = [
  { cx: 50, cy: -22, r: 2.5 },
  { cx: 42, cy: -36, r: 4 },
  { cx: 52, cy: -52, r: 3 },
];

function drawFish(speciesId: string, x: number, y: number, scale: number, opacity: number): string {
  const content = renderFishSvg(speciesId).replace(/<\/?svg[^>]*>/g, '');
  const transform = `translate(${x} ${y}) scale(${scale}) translate(-200 -100)`;
  return drawGroup({ transform, opacity }, prefixSvgIds(content, speciesId));
}

function renderRiverSvg(height: number): string {
  const [shallowColor, deepColor] = gradients.water;
  return createSvgDocument(
    WIDTH,
    height,
    defineLinearGradient('water', [
      [0, shallowColor],
      [1, deepColor],
    ]),
    defineLinearGradient('light', [
      [0, colors.primary, 0.16],
      [0.8, colors.primary, 0],
    ]),
    createSvgElement('rect', { width: WIDTH, height, fill: 'url(#water)' }),
    drawPath(LIGHT_RAYS, 'url(#light)'),
    drawPath(SURFACE, colors.primary, { opacity: 0.2 }),
    drawGroup(
      { transform: `translate(0 ${height}) scale(1 ${height / 260})` },
      drawStroke(WEEDS, colors.primary, 4, { opacity: 0.3 }),
      drawPath(RIVERBED, colors.surfaceHighest),
    ),
    drawFish('brook-trout', 292, height * 0.27, 0.2, 0.45),
    drawFish('brown-trout', 250, height * 0.83, 0.17, 0.35),
    drawFish('rainbow-trout', 180, height * 0.53, 0.64, 1),
    drawGroup(
      {
        transform: `translate(0 ${height * 0.53})`,
        fill: 'none',
        stroke: colors.text,
        opacity: 0.4,
      },
      ...BUBBLES.map((bubble) => createSvgElement('circle', bubble)),
    ),
  );
}

export function RiverScene({ aspectRatio }: { aspectRatio: number }): ReactElement {
  const svg = useMemo(() => renderRiverSvg(WIDTH / aspectRatio), [aspectRatio]);
  return <SceneCard svg={svg} aspectRatio={aspectRatio} />;
}
