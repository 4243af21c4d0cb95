import { type Projection, traceMarking } from './markingPaths';
import { createFill, createStroke, type Definitions, renderPath } from './paint';
import type { Marking } from './types';

const DEFAULT_OPACITIES: Record<Marking['kind'], number> = {
  spots: 0.88,
  crosses: 0.88,
  squiggles: 0.7,
  blotches: 0.5,
  bars: 0.55,
  stripes: 0.7,
  scutes: 0.8,
  patch: 1,
  tint: 0.85,
};

/** Returns one path for each marking, and a second for a marking with a halo. */
export function renderMarkings(
  markings: Marking[],
  project: Projection,
  definitions: Definitions,
): string {
  return markings
    .map((marking, index) =>
      renderMarking(marking, traceMarking(marking, project, index), definitions),
    )
    .join('');
}

function renderMarking(marking: Marking, pathData: string, definitions: Definitions): string {
  const { kind, color, haloColor, opacity = DEFAULT_OPACITIES[kind] } = marking;
  if (kind === 'tint') {
    const fill = definitions.addRadialGradient({ cx: '50%', cy: '50%', r: '50%' }, [
      [0, color, opacity],
      [0.45, color, opacity * 0.75],
      [1, color, 0],
    ]);
    return renderPath(pathData, { fill });
  }
  const fill = createFill(color, opacity);
  if (haloColor) {
    return renderPath(pathData, createStroke(haloColor, 1, 0.75)) + renderPath(pathData, fill);
  }
  // A faint stroke softens the edge without a blur filter.
  const featherWidth = 'size' in marking ? Math.min(marking.size * 0.5, 1.1) : 0.6;
  return renderPath(pathData, { ...fill, ...createStroke(color, featherWidth, opacity * 0.28) });
}
