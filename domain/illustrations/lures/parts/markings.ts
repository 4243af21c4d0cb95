import type { ColorPalette, ColorPattern, ColorPatternId } from '../../../lures';
import {
  repeatPath,
  traceEllipse,
  traceScatteredDots,
  transformPath,
  type Bounds,
} from '../../geometry';
import { drawPath, drawStroke } from '../../svg';
import { WHITE } from './materials';

type Marking = (bounds: Bounds, palette: ColorPalette) => string;

const AREA_PER_FLAKE = 150;
const MAX_FLAKE_COUNT = 130;

/** Maps `pathData`, whose coordinates are percentages of `bounds`, onto the canvas. */
export function fitPath(pathData: string, { x, y, width, height }: Bounds): string {
  return transformPath(pathData, { x, y, scale: width / 100, scaleY: height / 100 });
}

function repeatAlongFlank(pathData: string, count: number, bounds: Bounds): string {
  return fitPath(
    repeatPath(count, (fraction) => transformPath(pathData, { x: 33 + fraction * 54, y: 0 })),
    bounds,
  );
}

const drawBars: Marking = (bounds, { marking }) =>
  drawPath(repeatAlongFlank('M-4 0 L4 0 Q4 40 0 74 Q-2 40 -4 0Z', 6, bounds), marking, {
    'fill-opacity': 0.62,
  });

const drawTigerStripes: Marking = (bounds, { marking }) =>
  drawPath(
    repeatAlongFlank('M-3 0 L3 0 L1 20 L4 34 L1 48 L2 72 L-3 48 L-1 35 L-4 22Z', 6, bounds),
    marking,
  );

const drawShellSegments: Marking = (bounds, { marking }) =>
  drawPath(repeatAlongFlank('M-2 0 L1 0 C7 30 6 58 -7 70 C3 54 3 30 -2 0Z', 5, bounds), marking, {
    'fill-opacity': 0.8,
  });

const drawThroat: Marking = (bounds, { accent }) =>
  drawPath(fitPath('M0 80 C14 76 32 82 44 100 L0 100Z', bounds), accent, { 'fill-opacity': 0.85 });

const drawLateralLine: Marking = (bounds, { accent }) =>
  drawPath(fitPath('M24 52 Q60 42 100 56 Q60 54 24 52Z', bounds), accent);

const drawLateralBand: Marking = (bounds, { accent }) =>
  drawPath(fitPath('M10 56 Q48 26 104 56 Q48 78 10 56Z', bounds), accent, { 'fill-opacity': 0.8 });

const drawShoulderSpot: Marking = ({ x, y, width, height }, { marking }) =>
  drawPath(traceEllipse(x + width * 0.36, y + height * 0.38, Math.min(height * 0.1, 6)), marking);

const drawSpeckles: Marking = (bounds, { marking }) =>
  drawStroke(traceScatteredDots({ ...bounds, height: bounds.height * 0.72 }, 64, 3), marking, 2.6, {
    'stroke-opacity': 0.8,
  });

const drawChromeReflection: Marking = (bounds, { marking }) =>
  drawPath(fitPath('M0 58 C30 46 60 62 100 52 C66 78 30 66 0 58Z', bounds), marking, {
    'fill-opacity': 0.38,
  }) +
  drawPath(fitPath('M0 56 C30 30 60 48 100 50 C60 60 30 44 0 56Z', bounds), WHITE, {
    'fill-opacity': 0.65,
  });

/** Draws the black pepper and coloured glitter of moulded plastic. */
export const drawFlake: Marking = (bounds, { marking, accent }) => {
  const count = Math.min(
    Math.ceil((bounds.width * bounds.height) / AREA_PER_FLAKE) + 1,
    MAX_FLAKE_COUNT,
  );
  return (
    drawStroke(traceScatteredDots(bounds, count, 1), marking, 2, { 'stroke-opacity': 0.7 }) +
    drawStroke(traceScatteredDots(bounds, count, 2), accent, 1.8)
  );
};

const MARKINGS_BY_PATTERN_ID: Record<ColorPatternId, readonly Marking[]> = {
  shad: [drawLateralLine, drawShoulderSpot],
  silver: [drawChromeReflection],
  'blue-chrome': [drawChromeReflection],
  gold: [drawChromeReflection],
  perch: [drawBars, drawThroat],
  bluegill: [drawBars, drawShoulderSpot, drawThroat],
  'rainbow-trout': [drawLateralBand, drawSpeckles],
  'green-pumpkin': [drawFlake],
  'brown-craw': [drawShellSegments],
  'pearl-white': [],
  chartreuse: [drawShoulderSpot, drawThroat],
  firetiger: [drawTigerStripes],
  orange: [drawSpeckles],
  'red-craw': [drawShellSegments],
  'red-head': [
    (bounds, { accent }) => drawPath(fitPath('M0 0 L27 0 Q35 50 27 100 L0 100Z', bounds), accent),
  ],
  pink: [drawLateralLine],
  'black-blue': [drawFlake],
  junebug: [drawFlake],
};

/** Draws the bars, spots or stripes of `pattern` over `bounds`. The caller clips them to the body. */
export function drawMarkings(bounds: Bounds, { id, palette }: ColorPattern): string {
  return MARKINGS_BY_PATTERN_ID[id].map((drawMarking) => drawMarking(bounds, palette)).join('');
}
