import { connectDatabase } from './database/connectDatabase';
import { assertDatabaseMigrated } from './database/migrateDatabase';
import { createLogger } from './logger';
import { createOpenMeteoSource } from './readings/openMeteoSource';
import { runCommand, waitForShutdownSignal } from './runCommand';
import { forecastSettingsSchema, parseSettings, workerSettingsSchema } from './settings';
import { startWorker } from './startWorker';

runCommand(async () => {
  const settings = parseSettings(workerSettingsSchema.and(forecastSettingsSchema), process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const database = await connectDatabase(settings.DATABASE_URL, logger);
  await assertDatabaseMigrated(database);

  const forecastSource = createOpenMeteoSource(settings, fetch);
  const shutdownSignal = waitForShutdownSignal();
  const worker = await startWorker({ settings, database, forecastSource, getNowMs: Date.now, logger });

  await shutdownSignal;
  logger.info('Shutting down');
  await worker.stop();
  await database.destroy();
});
