import {
  Logger as QueueLogger,
  makeWorkerUtils,
  parseCronItem,
  run,
  type Runner,
  type WorkerEvents,
  type WorkerUtils,
} from 'graphile-worker';
import { setImmediate } from 'node:timers/promises';
import { createAlertJob } from './alerts/alertJob';
import { createBoardJob } from './board/boardJob';
import { createPool, isDatabaseUnavailable } from './database/connectDatabase';
import type { JobDefinition, WorkerDependencies } from './dependencies';
import type { Logger } from './logger';
import { createCalibrationJob } from './reports/calibrationJob';

/** Below the 10 connections of the database pool, because each job can hold one. */
const JOB_CONCURRENCY = 8;
const HOURLY_TASK_MAX_ATTEMPTS = 3;

/** The queue's own log quotes payloads and error messages, which can contain coordinates. */
const SILENT_QUEUE_LOGGER = new QueueLogger(() => () => undefined);

/** The queue never deletes a job that has used all its attempts, and an alert job's payload holds coordinates. */
function createCleanupJob(queue: WorkerUtils): JobDefinition {
  return {
    tasks: { deleteFailedJobs: () => queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] }) },
    hourlyTaskName: 'deleteFailedJobs',
    minuteOfHour: 50,
  };
}

/** A job key merges waiting runs. Unlike a queue name, it does not make a run wait for one that is left locked. */
function getHourlyOptions({ hourlyTaskName }: JobDefinition): { jobKey: string; maxAttempts: number } {
  return { jobKey: hourlyTaskName, maxAttempts: HOURLY_TASK_MAX_ATTEMPTS };
}

async function queueHourlyTasks(queue: WorkerUtils, jobs: JobDefinition[]): Promise<void> {
  await queue.addJobs(jobs.map((job) => ({ identifier: job.hourlyTaskName, payload: {}, ...getHourlyOptions(job) })));
}

/** Calls `queueTasks` each time PostgreSQL returns, so that interrupted work does not wait for the next hour. */
function queueTasksOnReconnect(events: WorkerEvents, queueTasks: () => Promise<void>, logger: Logger): void {
  let hasConnectionFailed = false;
  events.on('pool:listen:error', ({ error }) => {
    hasConnectionFailed = true;
    logger.warn({ err: error }, 'Job queue connection failed');
  });
  events.on('pool:listen:success', () => {
    if (!hasConnectionFailed) return;
    logger.info('Job queue reconnected');
    queueTasks().catch((error: unknown) => logger.warn({ err: error }, 'Hourly tasks were not queued'));
  });
}

/**
 * graphile-worker 0.17 does not await the query that records a job's result, so an outage at that moment is an
 * unhandled rejection. Its batching options avoid that, but then the runner stops and its shutdown never resolves.
 * Returns a function that removes the handler.
 */
function handleUnrecordedJobResults(logger: Logger): () => void {
  function handleRejection(error: unknown): void {
    if (!(error instanceof Error && isDatabaseUnavailable(error))) throw error;
    logger.warn({ err: error }, 'Job result was not recorded');
  }
  process.on('unhandledRejection', handleRejection);
  return () => process.off('unhandledRejection', handleRejection);
}

/** Starts the job runner, and queues every hourly task once. */
export async function startWorker(dependencies: WorkerDependencies): Promise<Runner> {
  const { settings, logger } = dependencies;
  const pgPool = createPool(settings.DATABASE_URL, logger);
  const queue = await makeWorkerUtils({ pgPool, logger: SILENT_QUEUE_LOGGER });
  const jobs = [
    createBoardJob(dependencies),
    createAlertJob(dependencies),
    createCalibrationJob(dependencies),
    createCleanupJob(queue),
  ];
  await queueHourlyTasks(queue, jobs);

  const runner = await run({
    pgPool,
    logger: SILENT_QUEUE_LOGGER,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.flatMap(({ tasks }) => Object.entries(tasks))),
    parsedCronItems: jobs.map((job) =>
      parseCronItem({ task: job.hourlyTaskName, match: `${job.minuteOfHour} * * * *`, options: getHourlyOptions(job) }),
    ),
  });
  const { events } = runner;
  events.on('job:error', ({ job, error }) => logger.error({ task: job.task_identifier, err: error }, 'Job failed'));
  queueTasksOnReconnect(events, () => queueHourlyTasks(queue, jobs), logger);
  const removeRejectionHandler = handleUnrecordedJobResults(logger);

  async function stopWorker(): Promise<void> {
    await runner.stop();
    // The last result query needs one event loop turn to acquire its connection, and one to report a rejection.
    await setImmediate();
    await pgPool.end();
    await setImmediate();
    removeRejectionHandler();
  }

  return { ...runner, stop: stopWorker };
}
