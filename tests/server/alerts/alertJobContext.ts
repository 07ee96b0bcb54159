import { addJobAdhoc, Logger, runOnce } from 'graphile-worker';
import type { TemporaryDatabase } from '../../../dev/databases';
import { createFakeForecast } from '../../../dev/fakeForecast';
import { createFixedMembers, type WeatherModel } from '../../../dev/sampleWeather';
import { createAlertJob } from '../../../server/alerts/alertJob';
import { createTestServer } from '../../support/testServer';
import { registerAlertClient } from './alertClient';

const SHOWER_END_MS = Date.parse('2027-04-12T17:00:00Z');

/** An estimate of 65% from 16:00 to 17:00 UTC on 12 April, and 0% in every other hour. */
export const getShowerWeather: WeatherModel = (_location, timeMs) =>
  createFixedMembers(timeMs === SHOWER_END_MS ? 26 : 0);

/** Empties the alert tables, and returns a server with one registered client and a way to run the hourly job. */
export async function createAlertJobContext(testDatabase: TemporaryDatabase) {
  await testDatabase.database.deleteFrom('alertRegistrations').execute();
  await testDatabase.database.deleteFrom('alertForecasts').execute();

  const forecastSource = createFakeForecast({ getWeather: getShowerWeather });
  const context = await createTestServer(testDatabase, { forecastSource });
  const { tasks, hourlyTaskName } = createAlertJob(context.dependencies);

  /** Runs the hourly task, and every job that it queues, on the real queue. */
  async function runAlertJob(): Promise<void> {
    const queueOptions = { connectionString: testDatabase.databaseUrl, logger: new Logger(() => () => undefined) };
    await addJobAdhoc(queueOptions, hourlyTaskName, {});
    // With batching, runOnce waits until each job's result is recorded.
    const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
    await runOnce({ ...queueOptions, taskList: tasks, noHandleSignals: true, preset });
  }

  return { ...context, forecastSource, runAlertJob, client: await registerAlertClient(context.server) };
}
