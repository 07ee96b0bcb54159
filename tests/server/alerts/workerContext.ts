import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';
import type { TemporaryDatabase } from '../../../dev/databases';
import { createFakeForecast } from '../../../dev/fakeForecast';
import { startWorker } from '../../../server/startWorker';
import { createUuidFixture } from '../../support/stateFixtures';
import { createTestServer } from '../../support/testServer';
import { createSubscriptionFixture, registerAlertClient } from './alertClient';
import { getShowerWeather } from './alertJobContext';

/** Retries `assertion` until it passes. The timeout only bounds a failing test. */
export function waitUntil(assertion: () => unknown): Promise<unknown> {
  return vi.waitFor(assertion, { timeout: 20_000 });
}

/** Returns a server, and a way to start real workers on its database. They stop after the current test. */
export async function createWorkerContext(connection: Pick<TemporaryDatabase, 'database' | 'databaseUrl'>) {
  const forecastSource = createFakeForecast({ getWeather: getShowerWeather });
  const context = await createTestServer(connection, { forecastSource, environment: { BOARD_CELL_LIMIT: '1' } });
  const client = await registerAlertClient(context.server);
  const startedTasks: string[] = [];
  const succeededTasks: string[] = [];

  async function startTestWorker() {
    const worker = await startWorker(context.dependencies);
    worker.events.on('job:start', ({ job }) => startedTasks.push(job.task_identifier));
    worker.events.on('job:success', ({ job }) => succeededTasks.push(job.task_identifier));
    let isStopped = false;
    worker.events.on('stop', () => (isStopped = true));
    onTestFinished(() => (isStopped ? undefined : worker.stop()));
    return worker;
  }

  async function subscribeToLocations(locationCount: number): Promise<void> {
    for (let index = 0; index < locationCount; index++) {
      await client.putSubscription({ ...createSubscriptionFixture(), lon: index }, createUuidFixture(index));
    }
  }

  /** Makes each ensemble request wait until it is resumed. */
  function pauseEnsembleRequests() {
    const resumeCallbacks: (() => void)[] = [];
    const fetchOriginal = forecastSource.fetchEnsemble;
    const fetchEnsemble = vi.spyOn(forecastSource, 'fetchEnsemble').mockImplementation(async (request) => {
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
      return fetchOriginal(request);
    });
    return {
      fetchEnsemble,
      resumeOneRequest: () => resumeCallbacks.shift()?.(),
      resumeRequests() {
        fetchEnsemble.mockImplementation(fetchOriginal);
        for (const resumeRequest of resumeCallbacks) resumeRequest();
      },
    };
  }

  /** Lists the task of each job in the queue. A job is locked while it runs, and deleted when it succeeds. */
  async function listJobTasks(filter: 'all' | 'locked'): Promise<string[]> {
    const { rows } = await sql<{ taskIdentifier: string; lockedAt: Date | null }>`
      select task_identifier, locked_at from graphile_worker.jobs order by task_identifier
    `.execute(connection.database);
    return rows.filter(({ lockedAt }) => filter === 'all' || lockedAt).map(({ taskIdentifier }) => taskIdentifier);
  }

  return {
    ...context,
    forecastSource,
    client,
    startedTasks,
    succeededTasks,
    startTestWorker,
    subscribeToLocations,
    pauseEnsembleRequests,
    listJobTasks,
  };
}
