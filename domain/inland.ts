import inlandGrid from '../data/inlandGrid.json';
import type { Position } from './position';

export const CELLS_PER_DEGREE = 4;

/** For each row of cells from the south, the columns at which inland ground begins and ends. */
const BOUNDARY_COLUMNS: number[][] = inlandGrid;

/** Returns true on land that is more than about 30 km from the sea. */
export function isInland({ lat, lon }: Position): boolean {
  const columnIndex = Math.floor((lon + 180) * CELLS_PER_DEGREE);
  const boundaries = BOUNDARY_COLUMNS[Math.floor((lat + 90) * CELLS_PER_DEGREE)] ?? [];
  return boundaries.filter((boundary) => boundary <= columnIndex).length % 2 === 1;
}
