import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findBundleFile, runExpo } from './expoCli';

const outputDirectory = mkdtempSync(join(tmpdir(), 'sunshower-export-'));

beforeAll(() => runExpo(['export', '--source-maps', '--output-dir', outputDirectory]));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('holds only the directories of the app', () => {
    const { sources } = JSON.parse(readFileSync(findBundleFile(outputDirectory, platform, '.map'), 'utf8')) as {
      sources: string[];
    };

    const directories = new Set(sources.flatMap((source) => /^\/([\w-]+)\//.exec(source)?.[1] ?? []));

    expect([...directories].sort()).toEqual(['app', 'core', 'device', 'node_modules', 'state', 'theme', 'ui']);
  });

  it('is at most 5.5 MB of Hermes bytecode', () => {
    expect(statSync(findBundleFile(outputDirectory, platform, '.hbc')).size).toBeLessThanOrEqual(5_500_000);
  });
});

it('fails to build without API_URL', async () => {
  await expect(runExpo(['export', '--output-dir', join(outputDirectory, 'unused')], '')).rejects.toThrow(
    'API_URL must be set',
  );
});
