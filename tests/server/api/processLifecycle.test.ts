import { sql } from 'kysely';
import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, getDatabaseUrl } from '../../../dev/databases';
import { spawnEntry } from '../../support/entryProcess';
import { createTestDatabase } from '../../support/testServer';
import { BERGEN_READING_PATH, createShowerHandler, startUpstream } from '../readings/readingSupport';

const { databaseUrl } = await createTestDatabase();

async function runUntilExit(entryPath: string, environment: Record<string, string>): Promise<object> {
  const child = spawnEntry(entryPath, environment);
  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { stderr, exitCode };
}

/** Call it before the process can write the expected line. */
function waitForOutput(child: ChildProcessWithoutNullStreams, pattern: RegExp): Promise<string> {
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  return vi.waitUntil(() => pattern.exec(output)?.[0], 25_000);
}

describe('a startup error is one line', () => {
  it.each([
    ['server/main.ts', 'DATABASE_URL is not set; FORECAST_BASE_URL is not set\n'],
    ['server/worker.ts', 'DATABASE_URL is not set; FORECAST_BASE_URL is not set\n'],
    ['server/setup.ts', 'DATABASE_URL is not set\n'],
  ])('for %s without settings', async (entryPath, stderr) => {
    expect(await runUntilExit(entryPath, {})).toEqual({ exitCode: 1, stderr });
  });

  it('for a database that does not exist', async () => {
    const result = await runUntilExit('server/setup.ts', { DATABASE_URL: getDatabaseUrl('sunshower_missing') });

    expect(result).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot connect to PostgreSQL at DATABASE_URL: .+\n$/),
    });
  });

  it('for a database that is not migrated', async () => {
    const unmigrated = await createTemporaryDatabase();
    onTestFinished(unmigrated.dropDatabase);
    await sql`drop table kysely_migration`.execute(unmigrated.database);
    const environment = {
      DATABASE_URL: unmigrated.databaseUrl,
      FORECAST_BASE_URL: await startUpstream(createShowerHandler()),
    };

    expect(await runUntilExit('server/main.ts', environment)).toEqual({
      exitCode: 1,
      stderr: 'The database at DATABASE_URL lacks migration 001-places; run "npm run db:setup"\n',
    });
  });

  it('for a port that is in use', async () => {
    const upstreamUrl = await startUpstream(createShowerHandler());
    const environment = { DATABASE_URL: databaseUrl, FORECAST_BASE_URL: upstreamUrl, PORT: new URL(upstreamUrl).port };

    expect(await runUntilExit('server/main.ts', environment)).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot listen at HOST and PORT: .*EADDRINUSE.*\n$/),
    });
  });
});

describe('on SIGTERM', () => {
  it('the API completes the request in flight, and then exits', async () => {
    const upstreamUrl = await startUpstream(async (request, response) => {
      api.kill('SIGTERM');
      await waitForOutput(api, /Shutting down/);
      createShowerHandler()(request, response);
    });
    const api = spawnEntry('server/main.ts', { DATABASE_URL: databaseUrl, FORECAST_BASE_URL: upstreamUrl });
    const exit = once(api, 'exit');
    const apiUrl = await waitForOutput(api, /http:\/\/127\.0\.0\.1:\d+/);

    const response = await fetch(apiUrl + BERGEN_READING_PATH);

    expect(await response.json()).toMatchObject({ mode: 'estimate' });
    expect(await exit).toEqual([0, null]);
  });

  it('the worker exits with status 0', async () => {
    const upstreamUrl = await startUpstream(createShowerHandler());
    const worker = spawnEntry('server/worker.ts', { DATABASE_URL: databaseUrl, FORECAST_BASE_URL: upstreamUrl });
    await waitForOutput(worker, /Board refreshed/);

    worker.kill('SIGTERM');

    expect(await once(worker, 'exit')).toEqual([0, null]);
  });
});
