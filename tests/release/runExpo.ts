import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs the Expo CLI as a store build would, and resolves with its output. */
export async function runExpo(commandArguments: string[], apiUrl = 'https://api.sunshower.example'): Promise<string> {
  const env = { ...process.env, NODE_ENV: undefined, API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { stdout } = await promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', ...commandArguments], {
    env,
  });
  return stdout;
}
