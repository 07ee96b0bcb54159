import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  Logger as QueueLogger,
  makeWorkerUtils,
  parseCronItem,
  run,
  type Runner,
  type WorkerEvents,
  type WorkerUtils,
} from 'graphile-worker';
import { SECOND_MS } from '../core/time/durations';
import { createAlertJob } from './alerts/alertJob';
import { createBoardJob } from './board/boardJob';
import { createPool } from './database/connectDatabase';
import type { JobDefinition, WorkerDependencies } from './dependencies';
import type { Logger } from './logger';
import { createCalibrationJob } from './reports/calibrationJob';

/** Below the 10 connections of the database pool, because each job can hold one. */
const JOB_CONCURRENCY = 8;
const HOURLY_TASK_MAX_ATTEMPTS = 3;
const RESTART_DELAY_MS = SECOND_MS;

/** The queue's own log quotes payloads and error messages, which can contain coordinates. */
const SILENT_QUEUE_LOGGER = new QueueLogger(() => () => undefined);

function createLoggedEvents(logger: Logger): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  events.on('job:error', ({ job, error }) => logger.error({ task: job.task_identifier, err: error }, 'Job failed'));
  events.on('pool:listen:error', ({ error }) => logger.warn({ err: error }, 'Job queue connection failed'));
  events.on('pool:fatalError', ({ error }) => logger.error({ err: error }, 'Job result was not recorded'));
  return events;
}

/** The queue never deletes a job that has used all its attempts, and an alert job's payload holds coordinates. */
function createCleanupJob(queue: WorkerUtils): JobDefinition {
  return {
    tasks: { deleteFailedJobs: () => queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] }) },
    hourlyTaskName: 'deleteFailedJobs',
    minuteOfHour: 50,
  };
}

/** A job key merges runs that are waiting. Unlike a queue name, it lets a run pass one that a dead worker locked. */
function getHourlyOptions({ hourlyTaskName }: JobDefinition): { jobKey: string; maxAttempts: number } {
  return { jobKey: hourlyTaskName, maxAttempts: HOURLY_TASK_MAX_ATTEMPTS };
}

interface RestartOptions {
  /** Every runner that it starts must emit on the same `events`. */
  startRunner: () => Promise<Runner>;
  releaseResources: () => Promise<void>;
  logger: Logger;
}

/** Replaces the runner whenever it stops by itself, until `stop` or `kill` is called on the returned one. */
async function runWithRestart({ startRunner, releaseResources, logger }: RestartOptions): Promise<Runner> {
  let runner = await startRunner();
  let isShuttingDown = false;

  async function restartUntilShutdown(): Promise<void> {
    await runner.promise;
    while (!isShuttingDown) {
      try {
        runner = await startRunner();
        logger.info('Job runner restarted');
        await (isShuttingDown ? runner.stop() : runner.promise);
      } catch (error) {
        logger.warn({ err: error }, 'Job runner failed to restart');
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  }

  const promise = restartUntilShutdown().finally(releaseResources);

  async function shutDownRunner(method: 'stop' | 'kill'): Promise<void> {
    isShuttingDown = true;
    // Between restarts the runner is already stopped, and rejects the call.
    await Promise.allSettled([runner[method]()]);
    await promise;
  }

  return {
    promise,
    events: runner.events,
    addJob: (identifier, payload, options) => runner.addJob(identifier, payload, options),
    stop: () => shutDownRunner('stop'),
    kill: () => shutDownRunner('kill'),
  };
}

/** Starts the job runner, and queues every hourly task once. */
export async function startWorker(dependencies: WorkerDependencies): Promise<Runner> {
  const { settings, logger } = dependencies;
  const pgPool = createPool(settings.DATABASE_URL, logger);
  const queueOptions = { pgPool, logger: SILENT_QUEUE_LOGGER, events: createLoggedEvents(logger) };
  const queue = await makeWorkerUtils(queueOptions);
  const jobs = [
    createBoardJob(dependencies),
    createAlertJob(dependencies),
    createCalibrationJob(dependencies),
    createCleanupJob(queue),
  ];

  async function startRunner(): Promise<Runner> {
    await queue.addJobs(jobs.map((job) => ({ identifier: job.hourlyTaskName, payload: {}, ...getHourlyOptions(job) })));
    return run({
      ...queueOptions,
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      taskList: Object.fromEntries(jobs.flatMap(({ tasks }) => Object.entries(tasks))),
      parsedCronItems: jobs.map((job) =>
        parseCronItem({
          task: job.hourlyTaskName,
          match: `${job.minuteOfHour} * * * *`,
          options: getHourlyOptions(job),
        }),
      ),
      // In graphile-worker 0.17, a job that ends while PostgreSQL is down terminates the process with an unhandled
      // rejection. With batching enabled it stops only the runner, which runWithRestart replaces.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  return runWithRestart({ startRunner, releaseResources: () => pgPool.end(), logger });
}
