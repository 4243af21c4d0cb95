// Usage: runWithBackend.ts [--preview] SHELL_COMMAND [ARGUMENT...]
import { quote } from 'shell-quote';

import { buildDevFunctions } from './buildDevFunctions';
import { executeWithBackend } from './executeWithBackend';
import { servePreview } from './servePreview';

async function runWithBackend(): Promise<never> {
  const needsPreview = process.argv[2] === '--preview';
  const [shellCommand, ...commandArguments] = process.argv.slice(needsPreview ? 3 : 2);
  if (needsPreview) process.env.PREVIEW_URL = await servePreview();
  await buildDevFunctions();
  process.exit(await executeWithBackend(`${shellCommand} ${quote(commandArguments)}`));
}

void runWithBackend();
