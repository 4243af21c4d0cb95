import type { Badge } from '../../achievements/badges';
import { formatPoint, traceEllipse } from '../geometry';

export const BADGE_CANVAS_SIZE = 120;
const CENTER = BADGE_CANVAS_SIZE / 2;

/** Joins vertexCount vertices around the centre, at distances that cycle through radii. */
function tracePolygon(vertexCount: number, radii: readonly number[], startTurns = 0): string {
  const points = Array.from({ length: vertexCount }, (_, index) => {
    const angle = 2 * Math.PI * (startTurns + index / vertexCount);
    const radius = radii[index % radii.length] ?? 0;
    return formatPoint(CENTER + radius * Math.sin(angle), CENTER - radius * Math.cos(angle));
  });
  return `M${points.join(' L')} Z`;
}

/** The outlines of the metal rim and of the enamel field inside it. */
export const FRAMES: Record<Badge['kind'], { rim: string; field: string }> = {
  streak: {
    rim: 'M60 5 C74 13 90 16 106 16 V58 C106 86 86 105 60 116 C34 105 14 86 14 58 V16 C30 16 46 13 60 5 Z',
    field:
      'M60 14 C72 20 85 23 98 24 V58 C98 81 82 97 60 107 C38 97 22 81 22 58 V24 C35 23 48 20 60 14 Z',
  },
  species: { rim: tracePolygon(40, [55, 50]), field: traceEllipse(CENTER, CENTER, 42) },
  seasonFirst: { rim: tracePolygon(6, [55]), field: tracePolygon(6, [47]) },
  tier: { rim: tracePolygon(8, [55], 1 / 16), field: tracePolygon(8, [48], 1 / 16) },
};

/** Stroke paths in a box 8 wide and 14 tall, for the digits that badge targets contain. */
export const DIGIT_PATHS: Readonly<Record<string, string>> = {
  0: 'M0 4 C0 -1.3 8 -1.3 8 4 V10 C8 15.3 0 15.3 0 10 Z',
  1: 'M1.5 3 L5.5 0 V14',
  2: 'M0 3.6 C0 -1.2 8 -1.2 8 3.8 C8 7 3 10 0 14 H8',
  3: 'M0.3 2.4 C2 -1.4 8 -0.4 7.6 3.6 C7.4 5.6 5.6 6.6 3.6 6.6 C9.8 6.6 9.2 14 4 14 C2 14 0.6 13 0 11.6',
  4: 'M6.4 14 V0 L-0.4 10 H8.6',
  5: 'M7.4 0 H1.2 L0.6 6.4 C4 4 8 5.6 8 9.6 C8 14.8 1.6 15.2 0 11.8',
  7: 'M0 0 H8 L2.6 14',
};
