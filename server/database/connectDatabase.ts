import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, type PoolClient } from 'pg';
import { SECOND_MS } from '../../core/time/durations';
import type { AlertTables } from '../alerts/tables';
import type { BoardTables } from '../board/tables';
import type { Logger } from '../logger';
import type { PlaceTables } from '../places/tables';
import type { ReportTables } from '../reports/tables';
import { StartupError } from '../runCommand';

const CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;

/** Socket and DNS errors, then the SQLSTATEs of a connection exception, too many connections and a shutdown. */
const UNAVAILABLE_CODE_PATTERN = /^(ECONN\w+|E\w+UNREACH|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|0800\d|53300|57P0[1-3])$/;

/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect$|is not queryable$/;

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

/** pg's `query_timeout` would return the unresponsive connection to the pool; closing it also rejects its query. */
function limitCheckoutDuration(pool: Pool, timeoutMs: number): void {
  const timerByClient = new WeakMap<PoolClient, ReturnType<typeof setTimeout>>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => void client.end(), timeoutMs);
    timerByClient.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(timerByClient.get(client)));
}

/** True when a query failed because PostgreSQL cannot be reached, so that a retry can succeed. */
export function isDatabaseUnavailable({ code, message }: NodeJS.ErrnoException): boolean {
  return code ? UNAVAILABLE_CODE_PATTERN.test(code) : UNAVAILABLE_MESSAGE_PATTERN.test(message);
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

/** A query or transaction that lasts longer than `queryTimeoutMs` rejects. There is no limit by default. */
export async function connectDatabase(databaseUrl: string, logger: Logger, queryTimeoutMs?: number): Promise<Database> {
  const pool = createPool(databaseUrl, logger);
  if (queryTimeoutMs) limitCheckoutDuration(pool, queryTimeoutMs);
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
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
