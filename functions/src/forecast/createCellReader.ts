import { LRUCache } from 'lru-cache';

import { GRIDS, type Grid } from './grids';
import { RENDER_CACHE_TTL_MS, type CellRange, type Field, type ModelSource } from './sources';

/** Fields are decoded and cached in square blocks of this many cells a side (64 kB). */
const BLOCK_SIZE = 128;
const MAX_CACHED_BLOCK_COUNT = 1024;

export type CellReader = ModelSource['readCells'];

interface Block {
  range: CellRange;
  cells: Float32Array | null;
}

/** Returns source.readCells with a cache of decoded blocks. Columns wrap around the grid. */
export function createCellReader(source: ModelSource): CellReader {
  const blockCache = new LRUCache<string, Block, { field: Field; range: CellRange }>({
    max: MAX_CACHED_BLOCK_COUNT,
    ttl: RENDER_CACHE_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context: { field, range } }) => ({
      range,
      cells: await source.readCells(field, range),
    }),
  });

  function readBlock(field: Field, range: CellRange): Promise<Block> {
    const { modelId, runTime, validTime, variable } = field;
    const key = [modelId, runTime, validTime, variable, range.startColumn, range.startRow].join();
    return blockCache.forceFetch(key, { context: { field, range } });
  }

  return async (field, range) => {
    const grid = GRIDS[field.modelId];
    const readBlocks = (part: CellRange): Promise<Block[]> =>
      Promise.all(listBlockRanges(grid, part).map((blockRange) => readBlock(field, blockRange)));

    // The columns of range beyond the grid's last are the grid's first columns in wrappedRange.
    const wrappedRange = {
      ...range,
      startColumn: range.startColumn - grid.columnCount,
      endColumn: range.endColumn - grid.columnCount,
    };
    const [blocks, wrappedBlocks] = await Promise.all([
      readBlocks(range),
      readBlocks(wrappedRange),
    ]);
    if ([...blocks, ...wrappedBlocks].some((block) => block.cells === null)) return null;

    const cells = new Float32Array(getCellOffset(range, range.startColumn, range.endRow));
    for (const block of blocks) copyOverlap(block, cells, range);
    for (const block of wrappedBlocks) copyOverlap(block, cells, wrappedRange);
    return cells;
  };
}

/** Returns the blocks of grid that overlap range. */
function listBlockRanges({ columnCount, rowCount }: Grid, range: CellRange): CellRange[] {
  return listBlockSpans(range.startRow, range.endRow, rowCount).flatMap(([startRow, endRow]) =>
    listBlockSpans(range.startColumn, range.endColumn, columnCount).map(
      ([startColumn, endColumn]) => ({ startColumn, endColumn, startRow, endRow }),
    ),
  );
}

function listBlockSpans(start: number, end: number, cellCount: number): [number, number][] {
  const spans: [number, number][] = [];
  for (let blockStart = 0; blockStart < Math.min(end, cellCount); blockStart += BLOCK_SIZE) {
    const blockEnd = Math.min(blockStart + BLOCK_SIZE, cellCount);
    if (blockEnd > start) spans.push([blockStart, blockEnd]);
  }
  return spans;
}

function getCellOffset(range: CellRange, column: number, row: number): number {
  return (
    (row - range.startRow) * (range.endColumn - range.startColumn) + column - range.startColumn
  );
}

function copyOverlap({ range, cells }: Block, target: Float32Array, targetRange: CellRange): void {
  const column = Math.max(range.startColumn, targetRange.startColumn);
  const width = Math.min(range.endColumn, targetRange.endColumn) - column;
  const endRow = Math.min(range.endRow, targetRange.endRow);
  for (let row = Math.max(range.startRow, targetRange.startRow); row < endRow; row++) {
    const offset = getCellOffset(range, column, row);
    target.set(cells!.subarray(offset, offset + width), getCellOffset(targetRange, column, row));
  }
}
