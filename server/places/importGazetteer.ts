import { sql } from 'kysely';
import type { Database } from '../database/connectDatabase';
import { hashFiles } from './gazetteer/hashFiles';
import { createRegionNameRows, createTownNameRows } from './gazetteer/nameRows';
import { readGazetteer } from './gazetteer/readGazetteer';
import { assignRegions } from './gazetteer/regions';
import { GAZETTEER_PATHS } from './gazetteer/sourceFiles';
import type { PlaceTables } from './tables';

/** Increment after a change to search keys, scores or regions, so that existing databases import again. */
const IMPORT_REVISION = 1;
const BATCH_ROW_COUNT = 50_000;

/** Binds one array per column, which is several times faster than a VALUES list. */
async function insertRows<Table extends keyof PlaceTables>(
  database: Database,
  table: Table,
  rows: PlaceTables[Table][],
  typeByColumn: Record<keyof PlaceTables[Table], 'text' | 'integer' | 'float8' | 'boolean'>,
): Promise<void> {
  const columns = Object.keys(typeByColumn) as (keyof PlaceTables[Table] & string)[];
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = rows.slice(offset, offset + BATCH_ROW_COUNT);
    const arrays = columns.map((column) => sql`${batch.map((row) => row[column])}::${sql.raw(typeByColumn[column])}[]`);
    await sql`
      insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.ref(column)))})
      select * from unnest(${sql.join(arrays)})
    `.execute(database);
  }
}

async function insertGazetteer(database: Database): Promise<void> {
  const towns = await assignRegions(await readGazetteer());

  // Rows are inserted in index order, so that an index range reads adjacent pages.
  const townRows = towns.map((town) => ({ ...town, region: town.region.label }));
  townRows.sort((first, second) => first.lat - second.lat);
  await insertRows(database, 'towns', townRows, {
    id: 'integer',
    name: 'text',
    region: 'text',
    lat: 'float8',
    lon: 'float8',
    population: 'integer',
    timeZone: 'text',
  });

  const nameRows = createTownNameRows(towns).sort((first, second) => (first.key < second.key ? -1 : 1));
  await insertRows(database, 'townNames', nameRows, {
    key: 'text',
    townId: 'integer',
    regionCode: 'text',
    countyCode: 'text',
    isPrimary: 'boolean',
    exactScore: 'float8',
    prefixScore: 'float8',
  });

  await insertRows(database, 'regionNames', createRegionNameRows(towns), { key: 'text', code: 'text' });
}

/** Replaces the gazetteer in one transaction, unless the database already holds this version. */
export async function importGazetteer(database: Database): Promise<void> {
  const version = `${IMPORT_REVISION}-${await hashFiles(GAZETTEER_PATHS)}`;

  await database.transaction().execute(async (transaction) => {
    // A concurrent import waits here, and then reads the version that this one commits.
    await sql`lock table gazetteer_imports in exclusive mode`.execute(transaction);
    const lastImport = await transaction.selectFrom('gazetteerImports').select('version').executeTakeFirst();
    if (lastImport?.version === version) return;

    // Unlike TRUNCATE, DELETE lets a running API search the old rows until the commit.
    for (const table of ['gazetteerImports', 'regionNames', 'townNames', 'towns'] as const) {
      await transaction.deleteFrom(table).execute();
    }
    await insertGazetteer(transaction);
    await transaction.insertInto('gazetteerImports').values({ version }).execute();
    await sql`analyze towns, town_names, region_names`.execute(transaction);
  });
}
