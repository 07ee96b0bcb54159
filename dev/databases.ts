import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { connectDatabase, type Database } from '../server/database/connectDatabase';
import { migrateDatabase } from '../server/database/migrateDatabase';
import { createLogger } from '../server/logger';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/sunshower_dev';

const logger = createLogger('silent');

/** Returns the address of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAsAdministrator(operation: (database: Database) => Promise<unknown>): Promise<void> {
  const database = await connectDatabase(getDatabaseUrl('postgres'), logger);
  await operation(database).finally(() => database.destroy());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runAsAdministrator(async (database) => {
    const { rows } = await sql`select from pg_database where datname = ${name}`.execute(database);
    if (rows.length === 0)
      await sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`.execute(database);
  });
}

export interface TemporaryDatabase {
  databaseUrl: string;
  database: Database;
  dropDatabase: () => Promise<void>;
}

/** Creates an empty, migrated database for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `sunshower_temporary_${randomUUID().slice(0, 8)}`;
  const databaseUrl = getDatabaseUrl(name);
  await createDatabaseIfMissing(databaseUrl);
  const database = await connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);
  return {
    databaseUrl,
    database,
    async dropDatabase() {
      await database.destroy();
      await runAsAdministrator((administrator) =>
        sql`drop database ${sql.id(name)} with (force)`.execute(administrator),
      );
    },
  };
}
