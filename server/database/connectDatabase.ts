import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';
import { SECOND_MS } from '../../core/time/durations';
import type { AlertTables } from '../alerts/tables';
import type { BoardTables } from '../board/tables';
import type { Logger } from '../logger';
import type { PlaceTables } from '../places/tables';
import type { ReportTables } from '../reports/tables';
import { StartupError } from '../runCommand';

const CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;

/** Identifiers are camelCase in TypeScript and snake_case in PostgreSQL. */
export type Database = Kysely<PlaceTables & AlertTables & ReportTables & BoardTables>;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without these listeners a dropped connection, idle or in use, would terminate the process.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl, logger) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await pingDatabase(database);
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError with an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
  }
  return database;
}
