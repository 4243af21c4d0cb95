/**
 * Writes contact sheets of the lure illustrations: lure-types.png and lure-patterns.png.
 * Usage: tsx scripts/renderLureSheet.ts [outputDirectory]
 */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { colors } from '../constants/theme';
import { COLOR_PATTERNS } from '../data/colorPatterns';
import { LURE_TYPES } from '../data/lureTypes';
import { LURE_CANVAS_HEIGHT, LURE_CANVAS_WIDTH } from '../domain/illustrations/lures/canvas';
import { renderLureSvg } from '../domain/illustrations/lures/renderLureSvg';
import { createSvgDocument, createSvgElement, prefixSvgIds } from '../domain/illustrations/svg';
import type { LureTypeId } from '../domain/lures';

interface Cell {
  label: string;
  svg: string;
}

const COLUMN_COUNT = 8;
const CELL_WIDTH = LURE_CANVAS_WIDTH + 10;
const CELL_HEIGHT = LURE_CANVAS_HEIGHT + 30;
const PATTERN_SAMPLE_TYPE_IDS: readonly LureTypeId[] = [
  'crankbait',
  'soft-craw',
  'spinnerbait',
  'casting-spoon',
];

function drawCell({ label, svg }: Cell, index: number): string {
  const x = (index % COLUMN_COUNT) * CELL_WIDTH;
  const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  return (
    createSvgElement(
      'svg',
      { x, y, width: LURE_CANVAS_WIDTH, height: LURE_CANVAS_HEIGHT },
      prefixSvgIds(svg, `cell${index}`),
    ) +
    createSvgElement(
      'text',
      {
        x: x + CELL_WIDTH / 2,
        y: y + LURE_CANVAS_HEIGHT + 14,
        fill: colors.textMuted,
        'font-family': 'sans-serif',
        'font-size': 15,
        'text-anchor': 'middle',
      },
      label,
    )
  );
}

async function writeSheet(cells: Cell[], outputPath: string): Promise<void> {
  const rowCount = Math.ceil(cells.length / COLUMN_COUNT);
  const sheet = createSvgDocument(
    COLUMN_COUNT * CELL_WIDTH,
    rowCount * CELL_HEIGHT,
    ...cells.map(drawCell),
  );
  await sharp(Buffer.from(sheet)).flatten({ background: colors.surfaceRaised }).toFile(outputPath);
  console.log(outputPath);
}

async function writeSheets(outputDirectory: string): Promise<void> {
  const typeCells = LURE_TYPES.map(({ id, name, defaultColorPatternId }) => ({
    label: name,
    svg: renderLureSvg(id, defaultColorPatternId),
  }));
  const patternCells = COLOR_PATTERNS.flatMap(({ id, name }) =>
    PATTERN_SAMPLE_TYPE_IDS.map((lureTypeId) => ({
      label: name,
      svg: renderLureSvg(lureTypeId, id),
    })),
  );
  await mkdir(outputDirectory, { recursive: true });
  await writeSheet(typeCells, path.join(outputDirectory, 'lure-types.png'));
  await writeSheet(patternCells, path.join(outputDirectory, 'lure-patterns.png'));
}

void writeSheets(process.argv[2] ?? '.cache/sheets');
