import { createCellReader } from './createCellReader';

const FIELD = { modelId: 'global', runTime: 0, validTime: 0, variable: 'cape' };
const RANGE_ACROSS_BLOCKS = { startColumn: 127, endColumn: 129, startRow: 127, endRow: 129 };

/** The value of each cell is row * 10,000 + column. */
function createSource() {
  const readCells = vi.fn(async (_, { startColumn, endColumn, startRow, endRow }) => {
    const width = endColumn - startColumn;
    return new Float32Array(width * (endRow - startRow)).map(
      (_, index) => (startRow + Math.floor(index / width)) * 10_000 + startColumn + (index % width),
    );
  });
  return { readCells };
}

test('joins the cells of neighbouring blocks', async () => {
  const cells = await createCellReader(createSource())(FIELD, RANGE_ACROSS_BLOCKS);
  expect([...cells]).toEqual([1270127, 1270128, 1280127, 1280128]);
});

test('continues with the first column after the last', async () => {
  const range = { startColumn: 1439, endColumn: 1441, startRow: 1, endRow: 2 };
  expect([...(await createCellReader(createSource())(FIELD, range))]).toEqual([11439, 10000]);
});

test('decodes each block once for concurrent reads', async () => {
  const source = createSource();
  const readCells = createCellReader(source);
  await Promise.all([readCells(FIELD, RANGE_ACROSS_BLOCKS), readCells(FIELD, RANGE_ACROSS_BLOCKS)]);
  expect(source.readCells).toHaveBeenCalledTimes(4);
});

test('reads a block again after a failure', async () => {
  const source = createSource();
  source.readCells.mockRejectedValueOnce(new Error('Timeout'));
  const readCells = createCellReader(source);
  await expect(readCells(FIELD, RANGE_ACROSS_BLOCKS)).rejects.toThrow('Timeout');
  expect(await readCells(FIELD, RANGE_ACROSS_BLOCKS)).toHaveLength(4);
});
