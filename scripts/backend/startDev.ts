import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildDevFunctions } from './buildDevFunctions';
import { executeWithBackend } from './executeWithBackend';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, 'live-weather': { type: 'boolean' } },
});

async function startDev(): Promise<never> {
  process.env.DEV_ENCODER = existsSync('functions/models/full/encoder.onnx') ? 'full' : 'compact';
  if (options['live-weather']) process.env.EXPO_PUBLIC_LIVE_WEATHER = '1';
  await (await buildDevFunctions()).watch();
  const metroCommand = `tsx scripts/backend/startMetro.ts ${options.lan ? '--lan' : '--localhost'}`;
  process.exit(await executeWithBackend(metroCommand, options.lan));
}

void startDev();
