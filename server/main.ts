import { destination } from 'pino';
import { SECOND_MS } from '../core/time/durations';
import { createServer } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { assertDatabaseMigrated } from './database/migrateDatabase';
import { createLogger } from './logger';
import { createOpenMeteoSource } from './readings/openMeteoSource';
import { createReadingCache } from './readings/readingCache';
import { runCommand, StartupError, waitForShutdownSignal } from './runCommand';
import { apiSettingsSchema, forecastSettingsSchema, parseSettings } from './settings';

/** Lets a route answer 503 within the phone's timeout when PostgreSQL stops responding. */
const QUERY_TIMEOUT_MS = 5 * SECOND_MS;

/** A write per request would cost as much as serving a cached reading. pino flushes the buffer on exit. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

runCommand(async () => {
  const settings = parseSettings(apiSettingsSchema.and(forecastSettingsSchema), process.env);
  const logger = createLogger(settings.LOG_LEVEL, destination(LOG_BUFFER_OPTIONS));
  const database = await connectDatabase(settings.DATABASE_URL, logger, QUERY_TIMEOUT_MS);
  await assertDatabaseMigrated(database);

  const forecastSource = createOpenMeteoSource(settings, fetch);
  const readingCache = createReadingCache({ forecastSource, getNowMs: Date.now, logger });
  const server = await createServer({ settings, database, forecastSource, readingCache, getNowMs: Date.now, logger });
  const shutdownSignal = waitForShutdownSignal();
  await server.listen({ host: settings.HOST, port: settings.PORT }).catch(({ message }: Error) => {
    throw new StartupError(`Cannot listen at HOST and PORT: ${message}`);
  });

  await shutdownSignal;
  logger.info('Shutting down');
  await server.close();
  await database.destroy();
});
