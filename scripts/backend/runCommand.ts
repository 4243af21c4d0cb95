import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** With these, the Expo CLI contacts no other host. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
};

/** Runs command in this terminal and returns its exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): Promise<number> {
  const [exitCode] = await once(
    spawn(command, commandArguments, { stdio: 'inherit', ...options }),
    'exit',
  );
  return exitCode ?? 1;
}
