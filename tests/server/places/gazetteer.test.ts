import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import type { GeocodeResult } from '../../../core/api/placeSchemas';
import { getDistanceKm } from '../../../core/geo/coordinates';
import { importGazetteer } from '../../../server/places/importGazetteer';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { LABEL_CASES, POSITION_CASES, QUERIES_WITHOUT_RESULTS } from './searchCases';

// The import is slow, so every test that needs the whole gazetteer is in this file.
const testDatabase = await createTestDatabase();
const { database } = testDatabase;
beforeAll(() => Promise.all([importGazetteer(database), importGazetteer(database)]));

async function searchPlaces(query: string): Promise<GeocodeResult[]> {
  const { server } = await createTestServer(testDatabase);
  const response = await server.inject({ url: '/places', query: { query } });
  return response.json();
}

function formatLabel({ name, region }: GeocodeResult): string {
  return `${name}, ${region}`;
}

async function countTowns(): Promise<number | undefined> {
  const { rows } = await sql<{ count: number }>`select count(*)::integer from towns`.execute(database);
  return rows[0]?.count;
}

describe('importGazetteer', () => {
  it('stores each town once after two concurrent calls', async () => {
    expect(await countTowns()).toBe(199_568);
  });

  it('rewrites no town when repeated', async () => {
    const transactionIdsQuery = sql`select distinct xmin::text from towns`;
    const { rows: expectedRows } = await transactionIdsQuery.execute(database);

    await importGazetteer(database);

    expect((await transactionIdsQuery.execute(database)).rows).toEqual(expectedRows);
  });

  it('keeps the previous gazetteer when the import of a new version fails', async () => {
    const lastImport = await database.selectFrom('gazetteerImports').selectAll().executeTakeFirstOrThrow();
    await database.updateTable('gazetteerImports').set({ version: 'previous' }).execute();
    await sql`alter table towns add constraint reject_inserts check (false) not valid`.execute(database);
    onTestFinished(async () => {
      await sql`alter table towns drop constraint reject_inserts`.execute(database);
      await database.updateTable('gazetteerImports').set(lastImport).execute();
    });

    await expect(importGazetteer(database)).rejects.toThrow('reject_inserts');

    expect(await countTowns()).toBe(199_568);
  });
});

describe('GET /places', () => {
  it.each(POSITION_CASES)('finds "%s" within 25 km of %d, %d', async (query, lat, lon) => {
    const [result] = await searchPlaces(query);

    expect(result && getDistanceKm(result, { lat, lon })).toBeLessThan(25);
  });

  it.each(LABEL_CASES)('accepts %s: %j', async (_kind, query, expectedLabel) => {
    const results = await searchPlaces(query);

    expect(results.map(formatLabel)[0]).toBe(expectedLabel);
  });

  it.each(QUERIES_WITHOUT_RESULTS)('returns no result for %j', async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  });

  it('returns the time zone and coordinates rounded to two decimals', async () => {
    expect(await searchPlaces('bergen, norway')).toEqual([
      { name: 'Bergen', region: 'Vestland, Norway', lat: 60.39, lon: 5.32, timeZone: 'Europe/Oslo' },
    ]);
  });

  it('lists the largest towns of a country', async () => {
    const results = await searchPlaces('norway');

    expect(results.slice(0, 3).map(({ name }) => name)).toEqual(['Oslo', 'Bergen', 'Trondheim']);
  });

  it('lists towns of both a country and a state of the same name', async () => {
    const results = await searchPlaces('georgia');

    expect(results.map(({ name }) => name)).toEqual(expect.arrayContaining(['Tbilisi', 'Atlanta']));
  });

  it('returns at most eight results', async () => {
    expect(await searchPlaces('springfield')).toHaveLength(8);
  });

  it('lists only one of the towns that share a name and a region', async () => {
    const results = await searchPlaces('bergen bavaria');

    expect(results.map(formatLabel)).toEqual(['Bergen, Bavaria, Germany']);
  });
});
