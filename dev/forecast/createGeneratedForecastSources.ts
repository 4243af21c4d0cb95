import type { ModelId } from '../../domain/forecast/frames';
import { COLOR_SCALES } from '../../domain/forecast/layers';
import { getPixelLats, getPixelLons } from '../../domain/forecast/tiles';
import type { Position } from '../../domain/position';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { encodeTile } from '../../functions/src/forecast/encodeTile';
import { GLOBAL_CELL_DEGREES, US_CONE } from '../../functions/src/forecast/grids';
import type { CellRange, Field, ForecastSources } from '../../functions/src/forecast/sources';
import { generateVariable } from './generateVariable';

const RUN_INTERVAL_MS = 6 * HOUR_MS;
const RUN_LENGTH_MS = 84 * HOUR_MS;
const RADAR_INTERVAL_MS = 5 * MINUTE_MS;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Returns stand-ins for Open-Meteo's files and the observed radar, which need no network. */
export function createGeneratedForecastSources(): ForecastSources {
  const getLatestTime = (intervalMs: number): number =>
    Math.floor(Date.now() / intervalMs) * intervalMs;
  return {
    modelSource: {
      fetchLatestRun: async () => {
        const runTime = getLatestTime(RUN_INTERVAL_MS);
        return { runTime, lastValidTime: runTime + RUN_LENGTH_MS };
      },
      readCells: async (field, range) => generateCells(field, range),
    },
    radarSource: {
      fetchLatestTime: async () => getLatestTime(RADAR_INTERVAL_MS),
      fetchTile: ({ time }, tile) => {
        const lons = getPixelLons(tile);
        const values = getPixelLats(tile).flatMap((lat) =>
          lons.map((lon) => generateVariable('radar_reflectivity', { lat, lon }, time)),
        );
        return encodeTile(Float32Array.from(values), COLOR_SCALES.radar);
      },
    },
  };
}

function generateCells({ modelId, variable, validTime }: Field, range: CellRange): Float32Array {
  const width = range.endColumn - range.startColumn;
  return new Float32Array(width * (range.endRow - range.startRow)).map((_, index) => {
    const column = range.startColumn + (index % width);
    const row = range.startRow + Math.floor(index / width);
    return generateVariable(variable, getCellPosition(modelId, column, row), validTime);
  });
}

/** The inverse of Grid.project. */
function getCellPosition(modelId: ModelId, column: number, row: number): Position {
  if (modelId === 'global') {
    return { lat: row * GLOBAL_CELL_DEGREES - 90, lon: column * GLOBAL_CELL_DEGREES - 180 };
  }
  const { apexColumn, apexRow, centralMeridian, coneConstant, equatorRadius } = US_CONE;
  const radius = Math.sqrt((column - apexColumn) ** 2 + (apexRow - row) ** 2);
  const angle = Math.atan2(column - apexColumn, apexRow - row);
  return {
    lat: 2 * Math.atan((equatorRadius / radius) ** (1 / coneConstant)) * DEGREES_PER_RADIAN - 90,
    lon: centralMeridian + (angle / coneConstant) * DEGREES_PER_RADIAN,
  };
}
