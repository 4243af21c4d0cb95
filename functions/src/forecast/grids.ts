import type { ModelId } from '../../../domain/forecast/frames';
import { toRadians } from '../../../domain/position';

/** Fractional cell coordinates of points. Row 0 is the southernmost. */
export interface GridPoints {
  columns: Float32Array;
  rows: Float32Array;
}

export interface Grid {
  columnCount: number;
  rowCount: number;
  /** True when the last column is followed by the first, across the antimeridian. */
  isCyclic: boolean;
  /** Projects every combination of lats and lons, in row-major order. */
  project(lats: readonly number[], lons: readonly number[]): GridPoints;
}

export const GLOBAL_CELL_DEGREES = 0.25;

const EARTH_RADIUS_CELLS = 6_371_229 / 3000;
const STANDARD_PARALLEL = 38.5;
const CENTRAL_MERIDIAN = -97.5;
const FIRST_CELL = { lat: 21.1381, lon: -122.72 };
const CONE_CONSTANT = Math.sin(toRadians(STANDARD_PARALLEL));

/** Returns the distance in cells from the apex of the Lambert cone to the parallel lat. */
function calculateConeRadius(lat: number): number {
  const calculateTangent = (degrees: number): number => Math.tan(toRadians(45 + degrees / 2));
  const standardRadius = EARTH_RADIUS_CELLS / Math.tan(toRadians(STANDARD_PARALLEL));
  const ratio = calculateTangent(STANDARD_PARALLEL) / calculateTangent(lat);
  return standardRadius * ratio ** CONE_CONSTANT;
}

function calculateConeAngle(lon: number): number {
  return CONE_CONSTANT * toRadians(lon - CENTRAL_MERIDIAN);
}

/** The Lambert conformal conic projection of the US model, in units of its 3 km cells. */
export const US_CONE = {
  centralMeridian: CENTRAL_MERIDIAN,
  coneConstant: CONE_CONSTANT,
  equatorRadius: calculateConeRadius(0),
  apexColumn: -calculateConeRadius(FIRST_CELL.lat) * Math.sin(calculateConeAngle(FIRST_CELL.lon)),
  apexRow: calculateConeRadius(FIRST_CELL.lat) * Math.cos(calculateConeAngle(FIRST_CELL.lon)),
};

function allocatePoints(pointCount: number): GridPoints {
  return { columns: new Float32Array(pointCount), rows: new Float32Array(pointCount) };
}

function projectToUsGrid(lats: readonly number[], lons: readonly number[]): GridPoints {
  const points = allocatePoints(lats.length * lons.length);
  const directions = lons
    .map(calculateConeAngle)
    .map((angle) => ({ sine: Math.sin(angle), cosine: Math.cos(angle) }));
  let index = 0;
  for (const radius of lats.map(calculateConeRadius)) {
    for (const { sine, cosine } of directions) {
      points.columns[index] = US_CONE.apexColumn + radius * sine;
      points.rows[index++] = US_CONE.apexRow - radius * cosine;
    }
  }
  return points;
}

function projectToGlobalGrid(lats: readonly number[], lons: readonly number[]): GridPoints {
  const points = allocatePoints(lats.length * lons.length);
  const columns = lons.map((lon) => (lon + 180) / GLOBAL_CELL_DEGREES);
  lats.forEach((lat, latIndex) => {
    const start = latIndex * lons.length;
    points.columns.set(columns, start);
    points.rows.fill((lat + 90) / GLOBAL_CELL_DEGREES, start, start + lons.length);
  });
  return points;
}

export const GRIDS: Record<ModelId, Grid> = {
  us: { columnCount: 1799, rowCount: 1059, isCyclic: false, project: projectToUsGrid },
  global: { columnCount: 1440, rowCount: 721, isCyclic: true, project: projectToGlobalGrid },
};
