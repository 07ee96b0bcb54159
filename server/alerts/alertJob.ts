import type { AddJobsFunction } from 'graphile-worker';
import { sql } from 'kysely';
import { subscriptionSchema } from '../../core/api/alertSchemas';
import type { ReadingLocation } from '../../core/api/readingSchemas';
import { loadReading } from '../../core/forecast/loadReading';
import type { Database } from '../database/connectDatabase';
import type { JobDefinition, WorkerDependencies } from '../dependencies';
import {
  deleteUnreferencedForecasts,
  listStaleLocations,
  listStaleThresholds,
  storeAlertForecasts,
} from './alertForecasts';
import { deleteExpiredRegistrations } from './registrations';

/** Lower numbers run first, so an hourly task, at the default of 0, precedes every queued location. */
const LOCATION_JOB_PRIORITY = 1;

const locationSchema = subscriptionSchema.omit({ threshold: true });

function getLocationKey({ lat, lon, timeZone }: ReadingLocation): string {
  return `alertLocation:${lat},${lon},${timeZone}`;
}

/** Deletes expired data, then queues one job per location, which isolates failures and lets workers share a run. */
async function queueAlertLocations(dependencies: WorkerDependencies, addJobs: AddJobsFunction): Promise<void> {
  const { database, getNowMs, logger } = dependencies;
  const nowMs = getNowMs();
  await deleteExpiredRegistrations(database, nowMs);
  await deleteUnreferencedForecasts(database);

  const locations = await listStaleLocations(database, nowMs);
  const jobs = locations.map((location) => ({
    identifier: 'refreshAlertLocation',
    payload: location,
    jobKey: getLocationKey(location),
    priority: LOCATION_JOB_PRIORITY,
    // The next hourly run is the retry. Earlier ones would multiply the load on a failing upstream.
    maxAttempts: 1,
  }));
  // A location that is still queued from the previous run keeps its position.
  const shouldPreserveRunAt = true;
  await addJobs(jobs, shouldPreserveRunAt);
  logger.info({ locationCount: locations.length }, 'Alert locations queued');
}

/** Returns false when another job holds the lock. It ends with the transaction, also when the worker is killed. */
async function tryLockLocation(transaction: Database, location: ReadingLocation): Promise<boolean> {
  // The timeout covers a worker whose host is lost without closing the connection.
  await sql`set local idle_in_transaction_session_timeout = '1min'`.execute(transaction);
  const lockAttempt = sql<boolean>`pg_try_advisory_xact_lock(hashtextextended(${getLocationKey(location)}, 0))`;
  const { isAcquired } = await transaction.selectNoFrom(lockAttempt.as('isAcquired')).executeTakeFirstOrThrow();
  return isAcquired;
}

/** Fetches one reading, and stores its windows for each subscribed threshold. A failure changes nothing. */
function refreshAlertLocation(dependencies: WorkerDependencies, location: ReadingLocation): Promise<void> {
  const { database, forecastSource, getNowMs, logger } = dependencies;
  return database.transaction().execute(async (transaction) => {
    // A job key deduplicates only waiting jobs: a worker that starts during a run queues the running ones again.
    if (!(await tryLockLocation(transaction, location))) return;
    const nowMs = getNowMs();
    const thresholds = await listStaleThresholds(transaction, location, nowMs);
    if (thresholds.length === 0) return;

    const reading = await loadReading({
      source: forecastSource,
      location,
      nowMs,
      onFailure: (failure) => logger.warn({ err: failure }, 'Forecast request failed'),
    });
    await storeAlertForecasts(transaction, reading, thresholds);
  });
}

export function createAlertJob(dependencies: WorkerDependencies): JobDefinition {
  return {
    tasks: {
      queueAlertLocations: (_payload, { addJobs }) => queueAlertLocations(dependencies, addJobs),
      refreshAlertLocation: (payload) => refreshAlertLocation(dependencies, locationSchema.parse(payload)),
    },
    hourlyTaskName: 'queueAlertLocations',
    minuteOfHour: 10,
  };
}
