import type { Task } from 'graphile-worker';
import { sql } from 'kysely';
import type { ForecastFailure } from '../../core/forecast/loadReading';
import { ForecastSourceError } from '../../core/sources/forecastSource';
import type { Database } from '../database/connectDatabase';
import type { JobDefinition, WorkerDependencies } from '../dependencies';
import { refreshBoard } from './refreshBoard';

/** Not minute 0, where a worker with a slightly slow clock would refresh the previous hour. */
const REFRESH_MINUTE_OF_HOUR = 1;

/** Runs one refresh at a time across workers. PostgreSQL releases the lock when a killed worker's connection closes. */
function runWithRefreshLock<Result>(database: Database, operation: () => Promise<Result>): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // Releases the lock before the next hourly run when the holder's host is lost without closing the connection.
    await sql`set local idle_in_transaction_session_timeout = '55min'`.execute(transaction);
    await sql`select pg_advisory_xact_lock(hashtext('refreshBoard'))`.execute(transaction);
    return operation();
  });
}

function hasRetryAfter(failure: ForecastFailure): boolean {
  return failure instanceof ForecastSourceError && failure.retryAfterMs !== null;
}

export function createBoardJob(dependencies: WorkerDependencies): JobDefinition {
  const { database, logger } = dependencies;

  const runRefresh: Task = async (_payload, { abortSignal }) => {
    const { failures, ...counts } = await runWithRefreshLock(database, () => refreshBoard(dependencies, abortSignal));
    const lastFailure = failures.at(-1);
    if (!lastFailure) return logger.info(counts, 'Board refreshed');

    logger.warn({ ...counts, failureCount: failures.length, err: lastFailure }, 'Board refreshed with failed batches');
    // The queue retries a failed task within seconds, which would disregard a Retry-After.
    if (counts.missingCount > 0 && !failures.some(hasRetryAfter)) throw lastFailure;
  };

  return { tasks: { refreshBoard: runRefresh }, hourlyTaskName: 'refreshBoard', minuteOfHour: REFRESH_MINUTE_OF_HOUR };
}
