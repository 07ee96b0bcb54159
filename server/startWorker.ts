import { Logger as QueueLogger, run, type Runner } from 'graphile-worker';
import { createAlertJob } from './alerts/alertJob';
import { createBoardJob } from './board/boardJob';
import type { WorkerDependencies } from './dependencies';
import { createCalibrationJob } from './reports/calibrationJob';

const JOB_CONCURRENCY = 4;

/** Starts the job runner, and queues every hourly task once. */
export async function startWorker(dependencies: WorkerDependencies): Promise<Runner> {
  const { settings, logger } = dependencies;
  const jobs = [createBoardJob(dependencies), createAlertJob(dependencies), createCalibrationJob(dependencies)];

  const runner = await run({
    connectionString: settings.DATABASE_URL,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.flatMap(({ tasks }) => Object.entries(tasks))),
    crontab: jobs
      .map((job) => `${job.minuteOfHour} * * * * ${job.hourlyTaskName} ?jobKey=${job.hourlyTaskName}`)
      .join('\n'),
    // The queue's own log quotes error messages, which can contain coordinates.
    logger: new QueueLogger(() => () => undefined),
  });
  runner.events.on('job:error', ({ job, error }) =>
    logger.error({ task: job.task_identifier, err: error }, 'Job failed'),
  );

  for (const { hourlyTaskName } of jobs) await runner.addJob(hourlyTaskName, {}, { jobKey: hourlyTaskName });
  return runner;
}
