import { sql } from 'kysely';
import { once } from 'node:events';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/databases';
import { startLoopbackServer } from '../../dev/fakeForecastServer';
import { connectDatabase } from '../../server/database/connectDatabase';
import { createLogger } from '../../server/logger';
import { startDatabaseProxy } from '../support/databaseProxy';
import { spawnEntry } from '../support/entryProcess';
import { createWorkerContext, waitUntil } from './alerts/workerContext';

const HOURLY_TASKS = ['deleteFailedJobs', 'queueAlertLocations', 'refreshBoard', 'refreshCalibration'];

let testDatabase: TemporaryDatabase;

beforeEach(async () => {
  testDatabase = await createTemporaryDatabase();
  onTestFinished(testDatabase.dropDatabase);
});

it('runs every hourly task at startup', async () => {
  const { startTestWorker, succeededTasks } = await createWorkerContext(testDatabase);

  await startTestWorker();

  await waitUntil(() => expect(new Set(succeededTasks)).toEqual(new Set(HOURLY_TASKS)));
});

it('schedules an hourly task at its minute', async () => {
  const { startTestWorker } = await createWorkerContext(testDatabase);
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime('2027-04-12T16:09:59.990Z');
  const { events } = await startTestWorker();

  vi.setSystemTime('2027-04-12T16:10:00Z');

  const [{ jobsAndIdentifiers }] = await once(events, 'cron:scheduled');
  expect(jobsAndIdentifiers).toMatchObject([{ job: { task: 'queueAlertLocations', jobKey: 'queueAlertLocations' } }]);
});

it('logs a failed job without its payload or error message', async () => {
  const { client, forecastSource, logLines, startTestWorker } = await createWorkerContext(testDatabase);
  await client.putSubscription();
  vi.spyOn(forecastSource, 'fetchEnsemble').mockRejectedValue(new RangeError('No grid cell at 60.39,5.32'));

  await startTestWorker();

  await waitUntil(() =>
    expect(logLines.join('')).toContain('"task":"refreshAlertLocation","err":{"type":"RangeError"'),
  );
  expect(logLines.join('')).not.toMatch(/60\.39|5\.32/);
});

it('deletes a failed job, whose payload holds coordinates', async () => {
  const { client, forecastSource, startTestWorker, listJobTasks } = await createWorkerContext(testDatabase);
  await client.putSubscription();
  forecastSource.mode = 'error';
  const worker = await startTestWorker();
  await once(worker.events, 'job:failed');
  await waitUntil(async () => expect(await listJobTasks('locked')).toEqual([]));

  await worker.addJob('deleteFailedJobs', {});

  await waitUntil(async () => expect(await listJobTasks('all')).toEqual([]));
});

describe('a PostgreSQL outage', () => {
  async function createProxiedContext() {
    const proxy = await startDatabaseProxy(testDatabase.databaseUrl);
    const database = await connectDatabase(proxy.databaseUrl, createLogger('silent'));
    onTestFinished(() => database.destroy());
    return { ...(await createWorkerContext({ database, databaseUrl: proxy.databaseUrl })), proxy };
  }

  async function startOutageDuringJobs() {
    const context = await createProxiedContext();
    await context.subscribeToLocations(10);
    const { fetchEnsemble, resumeRequests } = context.pauseEnsembleRequests();
    const worker = await context.startTestWorker();
    await waitUntil(() => expect(fetchEnsemble).toHaveBeenCalledTimes(8));
    await context.proxy.stopListening();
    resumeRequests();
    await waitUntil(() => expect(context.logLines.join('')).toContain('Job result was not recorded'));
    return { ...context, worker };
  }

  it('makes an idle worker run its hourly tasks when PostgreSQL returns', async () => {
    const { proxy, client, startTestWorker, listJobTasks } = await createProxiedContext();
    const worker = await startTestWorker();
    await waitUntil(async () => expect(await listJobTasks('all')).toEqual([]));
    await client.putSubscription();
    await proxy.stopListening();
    await once(worker.events, 'worker:getJob:error');

    await proxy.resumeListening();

    await waitUntil(async () => expect(await client.getForecasts()).toHaveLength(1));
  });

  it('delays interrupted jobs until PostgreSQL returns', async () => {
    const { proxy, client } = await startOutageDuringJobs();

    await proxy.resumeListening();

    await waitUntil(async () => expect(await client.getForecasts()).toHaveLength(10));
  });

  it('does not prevent shutdown', async () => {
    const { worker } = await startOutageDuringJobs();

    await expect(worker.stop()).resolves.toBeUndefined();
  });
});

describe('a killed worker', () => {
  /** Kills a worker process while an upstream blocks its alert job, and a table lock its calibration job. */
  async function killWorkerAfter(waitForLockedJobs: () => Promise<unknown>): Promise<void> {
    const unresponsiveUpstream = await startLoopbackServer(() => undefined);
    onTestFinished(unresponsiveUpstream.close);
    const environment = { DATABASE_URL: testDatabase.databaseUrl, FORECAST_BASE_URL: unresponsiveUpstream.url };
    await testDatabase.database.transaction().execute(async (transaction) => {
      await sql`lock table reports`.execute(transaction);
      const child = spawnEntry('server/worker.ts', environment);
      await waitForLockedJobs();
      child.kill('SIGKILL');
      await once(child, 'exit');
    });
  }

  it('does not block the next run of the jobs that it left locked', async () => {
    const { client, clock, succeededTasks, startTestWorker, listJobTasks } = await createWorkerContext(testDatabase);
    // The worker process expires registrations by the system clock.
    clock.nowMs = Date.now();
    await client.putSubscription();
    const lockedTasks = ['refreshAlertLocation', 'refreshCalibration'];
    await killWorkerAfter(() => waitUntil(async () => expect(await listJobTasks('locked')).toEqual(lockedTasks)));

    await startTestWorker();

    await waitUntil(() => expect(succeededTasks).toEqual(expect.arrayContaining(lockedTasks)));
    expect(await client.getForecasts()).toHaveLength(1);
  });
});
