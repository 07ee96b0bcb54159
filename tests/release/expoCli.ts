import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Runs the Expo CLI as a store build would, and resolves with its output. */
export async function runExpo(commandArguments: string[], apiUrl = 'https://api.sunshower.example'): Promise<string> {
  const env = {
    ...process.env,
    NODE_ENV: 'production' as const,
    API_URL: apiUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  const { stdout } = await promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', ...commandArguments], {
    env,
  });
  return stdout;
}

export function findBundleFile(outputDirectory: string, platform: string, extension: string): string {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  return join(directory, fileName!);
}
