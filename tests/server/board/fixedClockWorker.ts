// An entry point for a child process: the worker with the real adapter, and its clock at NOW_MS.
import { connectDatabase } from '../../../server/database/connectDatabase';
import { createLogger } from '../../../server/logger';
import { createOpenMeteoSource } from '../../../server/readings/openMeteoSource';
import { runCommand } from '../../../server/runCommand';
import { forecastSettingsSchema, parseSettings, workerSettingsSchema } from '../../../server/settings';
import { startWorker } from '../../../server/startWorker';
import { NOW_MS } from '../../support/locations';

runCommand(async () => {
  const settings = parseSettings(workerSettingsSchema.and(forecastSettingsSchema), process.env);
  const logger = createLogger('silent');
  const database = await connectDatabase(settings.DATABASE_URL, logger);
  const forecastSource = createOpenMeteoSource(settings, fetch);
  await startWorker({ settings, database, forecastSource, getNowMs: () => NOW_MS, logger });
});
