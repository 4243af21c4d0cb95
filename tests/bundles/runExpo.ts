import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';

import { EXPO_ENVIRONMENT } from '../../scripts/backend/runCommand';

/** Runs the Expo CLI on the release project with the example settings, and returns its output. */
export async function runExpo(commandArguments, settings = {}) {
  const exampleSettings = parseEnv(readFileSync('.env.example', 'utf8'));
  const { stdout } = await promisify(execFile)('expo', commandArguments, {
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      ...exampleSettings,
      ...settings,
    },
  });
  return stdout;
}
