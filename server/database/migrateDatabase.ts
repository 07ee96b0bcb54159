import { Migrator } from 'kysely';
import { StartupError } from '../runCommand';
import type { Database } from './connectDatabase';
import * as places from './migrations/001-places';
import * as alerts from './migrations/002-alerts';
import * as reports from './migrations/003-reports';
import * as board from './migrations/004-board';

/** Append only: a released migration never changes. */
const MIGRATIONS = { '001-places': places, '002-alerts': alerts, '003-reports': reports, '004-board': board };

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
}

export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pending = migrations.find(({ executedAt }) => !executedAt);
  if (pending) {
    throw new StartupError(`The database at DATABASE_URL lacks migration ${pending.name}; run "npm run db:setup"`);
  }
}
