import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/addresses';
import { startFakeServers } from '../../dev/startFakeServers';
import { runCommand } from './runCommand';

/**
 * Starts the fake servers and the emulators, seeds them, runs shellCommand, stops the emulators and
 * returns the command's exit code. The dev functions must have been built.
 */
export async function executeWithBackend(shellCommand: string, isLan = false): Promise<number> {
  // Ctrl-C reaches the child processes directly. This one waits until they have stopped.
  process.on('SIGINT', () => undefined);
  await startFakeServers(isLan ? '0.0.0.0' : LOOPBACK_HOST);
  return runCommand(process.execPath, [
    'scripts/backend/runFirebase.mjs',
    'emulators:exec',
    `--config=dev/functions/${isLan ? 'firebase.lan.json' : 'firebase.json'}`,
    `--project=${PROJECT_ID}`,
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
    `tsx dev/seed/seedEmulators.ts && ${shellCommand}`,
  ]);
}
