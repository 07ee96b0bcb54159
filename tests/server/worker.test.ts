import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/databases';
import { startLoopbackServer } from '../../dev/fakeForecastServer';
import { connectThroughProxy } from './alerts/databaseProxy';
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
  async function startOutageDuringJob() {
    const proxy = await connectThroughProxy(testDatabase.databaseUrl);
    const context = await createWorkerContext(proxy);
    await context.client.putSubscription();
    const { fetchEnsemble, resumeRequests } = context.pauseEnsembleRequests();
    const worker = await context.startTestWorker();
    await waitUntil(() => expect(fetchEnsemble).toHaveBeenCalled());
    proxy.startOutage();
    resumeRequests();
    await waitUntil(() => expect(context.logLines.join('')).toContain('Job runner failed to restart'));
    return { ...context, proxy, worker };
  }

  it('does not stop an idle worker', async () => {
    const proxy = await connectThroughProxy(testDatabase.databaseUrl);
    const { client, startTestWorker, listJobTasks } = await createWorkerContext(proxy);
    const worker = await startTestWorker();
    await waitUntil(async () => expect(await listJobTasks('all')).toEqual([]));
    await client.putSubscription();
    proxy.startOutage();
    await once(worker.events, 'worker:getJob:error');

    proxy.endOutage();
    await sql`select graphile_worker.add_job('queueAlertLocations')`.execute(testDatabase.database);

    await waitUntil(async () => expect(await client.getForecasts()).toHaveLength(1));
  });

  it('delays an interrupted job until PostgreSQL returns', async () => {
    const { proxy, client } = await startOutageDuringJob();

    proxy.endOutage();

    await waitUntil(async () => expect(await client.getForecasts()).toHaveLength(1));
  });

  it('does not prevent shutdown', async () => {
    const { worker } = await startOutageDuringJob();

    await expect(worker.stop()).resolves.toBeUndefined();
  });
});

it('repeats the jobs that a killed worker left locked', async () => {
  const { client, clock, succeededTasks, startTestWorker, listJobTasks } = await createWorkerContext(testDatabase);
  // The child process expires registrations by the system clock.
  clock.nowMs = Date.now();
  await client.putSubscription();
  const unresponsiveUpstream = await startLoopbackServer(() => undefined);
  onTestFinished(unresponsiveUpstream.close);
  await testDatabase.database.transaction().execute(async (transaction) => {
    await sql`lock table reports`.execute(transaction);
    const env = { DATABASE_URL: testDatabase.databaseUrl, FORECAST_BASE_URL: unresponsiveUpstream.url };
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/worker.ts'], { env, stdio: 'ignore' });
    await waitUntil(async () =>
      expect(await listJobTasks('locked')).toEqual(['refreshAlertLocation', 'refreshCalibration']),
    ).finally(() => child.kill('SIGKILL'));
    await once(child, 'exit');
  });

  await startTestWorker();

  await waitUntil(() => expect(succeededTasks).toContain('refreshCalibration'));
  await waitUntil(async () => expect(await client.getForecasts()).toHaveLength(1));
});
