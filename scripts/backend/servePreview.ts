import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { LOOPBACK_HOST, PORTS } from '../../dev/addresses';
import { EXPO_ENVIRONMENT, runCommand } from './runCommand';

/** Exports the preview in production mode, serves it until exit, and returns its URL. */
export async function servePreview(): Promise<string> {
  const exitCode = await runCommand('expo', ['export', '--platform=web'], {
    cwd: 'dev/preview',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  if (exitCode !== 0) throw new Error(`The export of dev/preview exited with code ${exitCode}`);

  const server = createServer(sirv('dev/preview/dist', { single: true }));
  await once(server.listen(PORTS.preview, LOOPBACK_HOST), 'listening');
  return `http://localhost:${PORTS.preview}`;
}
