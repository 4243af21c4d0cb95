import type { Fin, FinSet } from './finGeometry';
import { traceCurve, traceOutline } from './curves';
import { renderMarkings } from './renderMarkings';
import {
  createFill,
  createStroke,
  type Definitions,
  HIGHLIGHT_COLOR,
  renderPath,
  SHADOW_COLOR,
} from './paint';
import type { FishArt } from './types';

const RAY_STROKE = createStroke(SHADOW_COLOR, 0.28, 0.34);
const RIM_STROKE = createStroke(HIGHLIGHT_COLOR, 0.22, 0.3);
const TAIL_GRADIENT_GEOMETRY = { gradientUnits: 'userSpaceOnUse', cx: 88, cy: 0, r: 34 };
/** Points at each end of the tail's outline that precede its trailing edge. */
const TAIL_SIDE_POINT_COUNT = 4;

export function traceFins(fins: Fin[]): string {
  return fins.map((fin) => traceOutline(fin.outline)).join('');
}

function renderRays(fins: Fin[]): string {
  return renderPath(fins.flatMap((fin) => fin.rays.map(traceCurve)).join(''), RAY_STROKE);
}

function renderLeadingEdges(fins: Fin[], color: string | undefined): string {
  if (!color) return '';
  return renderPath(
    fins.flatMap((fin) => fin.rays.slice(0, 1).map(traceCurve)).join(''),
    createStroke(color, 0.7),
  );
}

/** Returns the fins whose bases the body covers. */
export function renderFinsBehindBody(art: FishArt, fins: FinSet, definitions: Definitions): string {
  const { finColor, dorsalColor = finColor, lowerFinColor = finColor } = art;
  const upperFins = [...fins.dorsal, ...fins.rayless];
  const lowerFins = [...fins.anal, fins.pelvic];
  const sheen = definitions.addRadialGradient({ cx: '35%', cy: '50%', r: '62%' }, [
    [0.45, SHADOW_COLOR, 0.35],
    [0.72, SHADOW_COLOR, 0],
    [0.72, HIGHLIGHT_COLOR, 0],
    [1, HIGHLIGHT_COLOR, 0.14],
  ]);
  const [upperPath, lowerPath] = [traceFins(upperFins), traceFins(lowerFins)];
  return [
    renderPath(upperPath + lowerPath, createStroke(HIGHLIGHT_COLOR, 0.4, 0.32)),
    renderPath(upperPath, createFill(dorsalColor)),
    art.finletColor ? renderPath(traceFins(fins.rayless), createFill(art.finletColor)) : '',
    renderPath(lowerPath, createFill(lowerFinColor)),
    renderPath(upperPath + lowerPath, { fill: sheen }),
    renderRays([...upperFins, ...lowerFins]),
    renderFinMarkings(art.finMarkings, upperPath + traceFins(fins.anal), definitions),
    renderLeadingEdges(lowerFins, art.leadingEdgeColor),
  ].join('');
}

/** Returns the tail, which fades in over the end of the body. */
export function renderTail(art: FishArt, tail: Fin, definitions: Definitions): string {
  const { finColor, tailEdgeColor } = art;
  const outline = traceFins([tail]);
  const fill = definitions.addRadialGradient(TAIL_GRADIENT_GEOMETRY, [
    [0.25, finColor, 0],
    [0.47, finColor, 1],
  ]);
  const sheen = definitions.addRadialGradient(TAIL_GRADIENT_GEOMETRY, [
    [0.5, HIGHLIGHT_COLOR, 0],
    [1, HIGHLIGHT_COLOR, 0.14],
  ]);
  const trailingEdge = traceCurve(
    tail.outline.slice(TAIL_SIDE_POINT_COUNT, -TAIL_SIDE_POINT_COUNT),
  );
  return [
    renderPath(outline, { fill }),
    renderRays([tail]),
    renderFinMarkings(art.tailMarkings, outline, definitions),
    tailEdgeColor
      ? definitions.clipContent(
          outline,
          renderPath(trailingEdge, createStroke(tailEdgeColor, 2.4, 0.7)),
        )
      : '',
    renderPath(traceCurve(tail.outline), { fill: sheen, ...RIM_STROKE }),
  ].join('');
}

export function renderPectoralFin(art: FishArt, fin: Fin): string {
  const fill = createFill(art.pectoralColor ?? art.lowerFinColor ?? art.finColor, 0.78);
  return [
    renderPath(traceFins([fin]), { ...fill, ...createStroke(SHADOW_COLOR, 0.25, 0.3) }),
    renderPath(fin.rays.map(traceCurve).join(''), createStroke(SHADOW_COLOR, 0.2, 0.28)),
    renderLeadingEdges([fin], art.leadingEdgeColor),
  ].join('');
}

function renderFinMarkings(
  markings: FishArt['finMarkings'],
  finPath: string,
  definitions: Definitions,
): string {
  if (!markings) return '';
  const marks = renderMarkings(markings, (x, y) => [x, y], definitions);
  return definitions.clipContent(finPath, marks);
}
