import {
  copyPath,
  formatPoint,
  traceEllipse,
  transformPath,
  type Circle,
  type Point,
  type Transform,
} from '../../geometry';
import { drawPath, drawStroke } from '../../svg';
import { drawFlatPart, drawShadedPart } from './bodies';
import { DARK_STEEL, FILLS, LIGHT_STEEL, SHADOW, WHITE } from './materials';

/** A split ring and a treble hook that hang down from the origin. */
const TREBLE_WIRE =
  traceEllipse(0, 5, 4.5) +
  traceEllipse(0, 12, 2, 3) +
  'M0 15 L0 34 C0 47 -15 47 -15 35 M0 34 C0 47 15 47 15 35 M0 36 C0 49 6 49 6 39';
const TREBLE_POINTS =
  'M-16.3 36 L-14.5 22 L-10.8 33 L-13.6 32 L-13.7 36Z M16.3 36 L14.5 22 L10.8 33 L13.6 32 L13.7 36Z M4.7 40 L6 28 L7.3 40Z';

/** The bend and point of a single hook with a gap of 100, whose shank ends at the origin. */
const HOOK_BEND = 'L0 0 C72 0 72 -100 0 -100 L-14 -100';
const HOOK_POINT = 'M-10 -103.5 L-64 -99 L-15 -86 L-23 -96 L-10 -96.5Z';

const POINT_EDGE = { stroke: DARK_STEEL, 'stroke-width': 0.7 };

/** Lips and blades are 100 long and extend to the right of the origin. */
const LIP_OUTLINES = {
  round: 'M0 -16 C40 -24 100 -46 100 0 C100 46 40 24 0 16Z',
  square: 'M0 -26 L94 -48 Q100 -49 100 -42 L100 42 Q100 49 94 48 L0 26Z',
};
const BLADE_OUTLINES = {
  willow: 'M-3 0 C18 -21 66 -21 100 0 C66 21 18 21 -3 0Z',
  french: 'M-4 0 C-4 -12 30 -24 60 -24 C112 -24 112 24 60 24 C30 24 -4 12 -4 0Z',
  colorado: 'M-5 0 C-5 -14 30 -36 60 -36 C114 -36 114 36 60 36 C30 36 -5 14 -5 0Z',
};
const PROPELLER =
  'M0 0 C-12 -10 -14 -30 -5 -35 C4 -32 5 -12 0 0 C12 10 14 30 5 35 C-4 32 -5 12 0 0Z';

export interface Hook extends Pick<Transform, 'x' | 'y' | 'rotation'> {
  shankLength: number;
  /** Distance from the shank up to the point; negative puts the point below the shank. */
  gap: number;
}

export function drawWire(pathData: string, width = 2.6): string {
  return (
    drawStroke(pathData, DARK_STEEL, width) +
    drawStroke(pathData, LIGHT_STEEL, width / 2, { transform: 'translate(-0.3 -0.4)' })
  );
}

export function drawRings(...centers: Point[]): string {
  return drawWire(centers.map(([x, y]) => traceEllipse(x, y, 5.5)).join(''));
}

export function drawTrebles(...hangers: Transform[]): string {
  return (
    drawWire(copyPath(TREBLE_WIRE, hangers), 2.8) +
    drawPath(copyPath(TREBLE_POINTS, hangers), LIGHT_STEEL, POINT_EDGE)
  );
}

/** Draws single hooks, each with its shank starting at x, y. */
export function drawHooks(...hooks: Hook[]): string {
  const fitToHook = (pathData: string, hook: Hook): string =>
    transformPath(
      transformPath(pathData, {
        x: hook.shankLength,
        y: 0,
        scale: Math.abs(hook.gap) / 100,
        scaleY: hook.gap / 100,
      }),
      hook,
    );
  const wires = hooks.map((hook) => `M${formatPoint(hook.x, hook.y)}${fitToHook(HOOK_BEND, hook)}`);
  const points = hooks.map((hook) => fitToHook(HOOK_POINT, hook));
  const wireWidth = 2 + Math.max(...hooks.map(({ gap }) => Math.abs(gap))) / 25;
  return drawWire(wires.join(''), wireWidth) + drawPath(points.join(''), LIGHT_STEEL, POINT_EDGE);
}

export function drawLip(shape: keyof typeof LIP_OUTLINES, root: Transform): string {
  return (
    drawPath(transformPath(LIP_OUTLINES[shape], root), FILLS.clear, {
      stroke: LIGHT_STEEL,
      'stroke-width': 1.4,
    }) +
    drawPath(transformPath('M22 12 Q60 26 88 18 Q60 17 22 12Z', root), WHITE, {
      'fill-opacity': 0.8,
    })
  );
}

export function drawBlades(
  shape: keyof typeof BLADE_OUTLINES,
  fill: string,
  ...roots: Transform[]
): string {
  return (
    roots.map((root) => drawFlatPart(transformPath(BLADE_OUTLINES[shape], root), fill)).join('') +
    drawPath(copyPath('M16 -4 Q48 -20 84 -5 Q50 -11 16 -4Z', roots), WHITE, {
      'fill-opacity': 0.85,
    }) +
    drawPath(copyPath(`${traceEllipse(7, 0, 2.6)}M16 2 Q54 22 92 1 Q54 7 16 2Z`, roots), SHADOW, {
      'fill-opacity': 0.3,
    })
  );
}

export function drawPropellers(...hubs: Transform[]): string {
  return (
    drawFlatPart(copyPath(PROPELLER, hubs), FILLS.steel) +
    drawFlatPart(copyPath(traceEllipse(0, 0, 4.5), hubs), FILLS.brass)
  );
}

/** Draws `beads` that lie on one horizontal line, so that they can share a shading gradient. */
export function drawBeads(fill: string, ...beads: Circle[]): string {
  return drawShadedPart(beads.map((bead) => traceEllipse(...bead)).join(''), fill);
}

export function drawFishingLine(pathData: string): string {
  return drawStroke(pathData, LIGHT_STEEL, 1.2, { 'stroke-opacity': 0.75 });
}
