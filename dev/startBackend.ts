import cors from '@fastify/cors';
import { createServer } from '../server/createServer';
import { connectDatabase } from '../server/database/connectDatabase';
import { migrateDatabase } from '../server/database/migrateDatabase';
import { createLogger } from '../server/logger';
import { importGazetteer } from '../server/places/importGazetteer';
import { createOpenMeteoSource } from '../server/readings/openMeteoSource';
import { createReadingCache } from '../server/readings/readingCache';
import { apiSettingsSchema, forecastSettingsSchema, parseSettings, workerSettingsSchema } from '../server/settings';
import { startWorker } from '../server/startWorker';
import { prepareTileData } from '../server/tiles/prepareTileData';
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './databases';
import { createFakeForecast } from './fakeForecast';
import { SCENARIO_PATH, scenarioSchema, type Scenario } from './scenario';

/** Prepares the data, then runs the real API and worker in this process, under a switchable scenario. */
export async function startBackend(): Promise<{ port: number; stopBackend: () => Promise<void> }> {
  const environment = { LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: DEVELOPMENT_DATABASE_URL };
  const settings = parseSettings(apiSettingsSchema.and(workerSettingsSchema), environment);
  const logger = createLogger(settings.LOG_LEVEL);

  await createDatabaseIfMissing(settings.DATABASE_URL);
  const database = await connectDatabase(settings.DATABASE_URL, logger);
  console.log('Preparing the gazetteer and map data; only the first run takes a while.');
  await migrateDatabase(database);
  await importGazetteer(database);
  await prepareTileData(settings.TILE_DATA_DIRECTORY);

  let scenario = scenarioSchema.parse({});
  const getNowMs = (): number => Date.now() + scenario.clockOffsetMs;
  const fakeForecast = createFakeForecast();
  const forecastSource = process.env.FORECAST_BASE_URL
    ? createOpenMeteoSource(parseSettings(forecastSettingsSchema, process.env), fetch)
    : fakeForecast;
  const dependencies = { settings, database, forecastSource, getNowMs, logger };
  const readingCache = createReadingCache(dependencies);
  const server = await createServer({ ...dependencies, readingCache });
  const worker = await startWorker(dependencies);

  // The browser preview is served from Metro's origin.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], exposedHeaders: ['retry-after'] });
  server.get(SCENARIO_PATH, () => scenario);
  server.put<{ Body: Scenario }>(SCENARIO_PATH, { schema: { body: scenarioSchema } }, async ({ body }) => {
    scenario = body;
    fakeForecast.mode = scenario.forecast;
    readingCache.clear();
    await database.deleteFrom('boardValues').execute();
    await worker.addJob('refreshBoard', {});
    return scenario;
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
  console.log(`API: http://localhost:${settings.PORT} (${forecastSource.attribution.text})`);

  async function stopBackend(): Promise<void> {
    await Promise.all([server.close(), worker.stop()]);
    await database.destroy();
  }
  return { port: settings.PORT, stopBackend };
}
