/**
 * Writes contact sheets of the species illustrations, in the order of SPECIES: species.png and
 * species-silhouettes.png.
 * Usage: tsx scripts/renderSpeciesSheet.ts [outputDirectory]
 */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { colors } from '../constants/theme';
import { SPECIES } from '../data/species';
import { renderFishSvg } from '../domain/illustrations/fish/renderFishSvg';

const COLUMN_COUNT = 8;
const CELL_GAP = 12;

async function writeSheet(outputPath: string, options: { isSilhouette: boolean }): Promise<void> {
  const drawings = SPECIES.map(({ id }) => Buffer.from(renderFishSvg(id, options)));
  await sharp(drawings, {
    join: { across: COLUMN_COUNT, shim: CELL_GAP, background: colors.surfaceRaised },
  })
    .flatten({ background: colors.surfaceRaised })
    .toFile(outputPath);
  console.log(outputPath);
}

async function writeSheets(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await writeSheet(path.join(outputDirectory, 'species.png'), { isSilhouette: false });
  await writeSheet(path.join(outputDirectory, 'species-silhouettes.png'), { isSilhouette: true });
}

void writeSheets(process.argv[2] ?? '.cache/sheets');
