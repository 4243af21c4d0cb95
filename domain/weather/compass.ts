const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(directionDeg: number): CompassPoint {
  // A direction near 360° rounds past the last point, back to north.
  return COMPASS_POINTS[Math.round((directionDeg / 360) * COMPASS_POINTS.length)] ?? 'N';
}
