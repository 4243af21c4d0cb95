import { clampValue } from '../arithmetic';
import { toRadians, type Position } from '../position';

export const TILE_SIZE = 256;

/** A tile at this zoom is 0.35° wide, so a request for it reveals no position finer than 0.1°. */
export const MAX_TILE_ZOOM = 10;

/** A Web Mercator tile; x counts from the west and y from the north. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Returns the tile that contains a position, at zoom or at MAX_TILE_ZOOM if that is lower. */
export function findTile({ lat, lon }: Position, zoom: number): Tile {
  const z = Math.min(zoom, MAX_TILE_ZOOM);
  const toIndex = (fraction: number): number =>
    clampValue(Math.floor(fraction * 2 ** z), 0, 2 ** z - 1);
  return {
    z,
    x: toIndex((lon + 180) / 360),
    y: toIndex(0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)),
  };
}

/** Returns the latitude of each row of pixel centres, north first. */
export function getPixelLats({ z, y }: Tile): number[] {
  return Array.from({ length: TILE_SIZE }, (_, row) => {
    const fraction = (y + (row + 0.5) / TILE_SIZE) / 2 ** z;
    return (Math.atan(Math.sinh(Math.PI * (1 - 2 * fraction))) * 180) / Math.PI;
  });
}

/** Returns the longitude of each column of pixel centres, west first. */
export function getPixelLons({ z, x }: Tile): number[] {
  return Array.from(
    { length: TILE_SIZE },
    (_, column) => ((x + (column + 0.5) / TILE_SIZE) / 2 ** z) * 360 - 180,
  );
}

export function fillTileTemplate(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}
