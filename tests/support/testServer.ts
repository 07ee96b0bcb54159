import { afterAll, onTestFinished } from 'vitest';
import type { ForecastSource } from '../../core/sources/forecastSource';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/databases';
import { createFakeForecast } from '../../dev/fakeForecast';
import { createServer } from '../../server/createServer';
import { createLogger } from '../../server/logger';
import { createReadingCache } from '../../server/readings/readingCache';
import { apiSettingsSchema, parseSettings, workerSettingsSchema } from '../../server/settings';
import { NOW_MS } from './locations';

/** Creates a migrated database that is dropped after the calling test file. Await it at the top level. */
export async function createTestDatabase(): Promise<TemporaryDatabase> {
  const testDatabase = await createTemporaryDatabase();
  afterAll(testDatabase.dropDatabase);
  return testDatabase;
}

type DatabaseConnection = Pick<TemporaryDatabase, 'database' | 'databaseUrl'>;

interface TestOptions {
  forecastSource?: ForecastSource;
  nowMs?: number;
  environment?: Record<string, string>;
}

/** Dependencies for the server and the worker. Assign `clock.nowMs` to move time. */
function createTestDependencies({ database, databaseUrl }: DatabaseConnection, options: TestOptions = {}) {
  const { forecastSource = createFakeForecast(), nowMs = NOW_MS, environment } = options;
  const clock = { nowMs };
  const getNowMs = () => clock.nowMs;
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const settings = parseSettings(apiSettingsSchema.and(workerSettingsSchema), {
    DATABASE_URL: databaseUrl,
    ...environment,
  });
  const readingCache = createReadingCache({ forecastSource, getNowMs, logger });
  return { dependencies: { settings, database, forecastSource, readingCache, getNowMs, logger }, clock, logLines };
}

/** Creates a server that is closed after the current test. */
export async function createTestServer(connection: DatabaseConnection, options: TestOptions = {}) {
  const context = createTestDependencies(connection, options);
  const server = await createServer(context.dependencies);
  onTestFinished(() => server.close());
  return { server, ...context };
}
