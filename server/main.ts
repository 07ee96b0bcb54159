import { createServer } from './createServer';
import { connectDatabase } from './database/connectDatabase';
import { assertDatabaseMigrated } from './database/migrateDatabase';
import { createLogger } from './logger';
import { createOpenMeteoSource } from './readings/openMeteoSource';
import { createReadingCache } from './readings/readingCache';
import { runCommand, waitForShutdownSignal } from './runCommand';
import { apiSettingsSchema, forecastSettingsSchema, parseSettings } from './settings';

runCommand(async () => {
  const settings = parseSettings(apiSettingsSchema.and(forecastSettingsSchema), process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const database = await connectDatabase(settings.DATABASE_URL, logger);
  await assertDatabaseMigrated(database);

  const forecastSource = createOpenMeteoSource(settings, fetch);
  const readingCache = createReadingCache({ forecastSource, getNowMs: Date.now, logger });
  const server = await createServer({ settings, database, forecastSource, readingCache, getNowMs: Date.now, logger });
  await server.listen({ host: settings.HOST, port: settings.PORT });

  await waitForShutdownSignal();
  await server.close();
  await database.destroy();
});
