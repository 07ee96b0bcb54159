import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createLogger } from './logger';
import { importGazetteer } from './places/importGazetteer';
import { runCommand } from './runCommand';
import { commonSettingsSchema, parseSettings } from './settings';

runCommand(async () => {
  const settings = parseSettings(commonSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const database = await connectDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(database);
  await importGazetteer(database);
  await database.destroy();
  logger.info('Database is migrated and the gazetteer is imported');
});
