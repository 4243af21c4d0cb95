// Usage: npm run model:download [-- --source-directory DIRECTORY]
import { parseArgs } from 'node:util';

import { installEncoder } from './encoder/installEncoder';
import { MODEL_DIRECTORIES } from './modelDirectories';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { values } = parseArgs({ options: { 'source-directory': { type: 'string' } } });
  console.log(`Wrote ${await installEncoder(MODEL_DIRECTORIES.full, values['source-directory'])}`);
});
