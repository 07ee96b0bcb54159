import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../../../server/database/connectDatabase';
import { createLogger } from '../../../server/logger';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { BERGEN_READING_PATH } from '../readings/readingSupport';

const testDatabase = await createTestDatabase();

async function createProxiedServer(queryTimeoutMs?: number) {
  const proxy = await startDatabaseProxy(testDatabase.databaseUrl);
  const database = await connectDatabase(proxy.databaseUrl, createLogger('silent'), queryTimeoutMs);
  onTestFinished(() => database.destroy());
  const { server } = await createTestServer({ database, databaseUrl: proxy.databaseUrl });
  return { server, proxy, database };
}

it('reports the database as up in /health', async () => {
  const { server } = await createTestServer(testDatabase);

  const response = await server.inject('/health');

  expect([response.statusCode, response.json()]).toEqual([200, { database: 'up' }]);
});

describe('while PostgreSQL is down', () => {
  it.each([
    ['GET', BERGEN_READING_PATH, 200, { mode: 'estimate' }],
    ['GET', '/health', 200, { database: 'down' }],
    ['GET', '/board', 503, { message: 'Database is unavailable' }],
    ['GET', '/places?query=Bergen', 503, { message: 'Database is unavailable' }],
    ['GET', '/calibration', 503, { message: 'Database is unavailable' }],
    ['POST', '/alerts/registration', 503, { message: 'Database is unavailable' }],
  ] as const)('%s %s answers %i', async (method, url, expectedStatus, expectedBody) => {
    const { server, proxy } = await createProxiedServer();
    await proxy.stopListening();

    const response = await server.inject({ method, url });

    expect([response.statusCode, response.json()]).toMatchObject([expectedStatus, expectedBody]);
  });
});

it('recovers when PostgreSQL returns', async () => {
  const { server, proxy } = await createProxiedServer();
  await proxy.stopListening();
  await server.inject('/calibration');
  await proxy.resumeListening();

  const response = await server.inject('/calibration');

  expect(response.statusCode).toBe(200);
});

it('discards a connection that has stopped responding after one 503', async () => {
  const { server, proxy } = await createProxiedServer(2000);
  proxy.stallConnections();

  const responses = [await server.inject('/calibration'), await server.inject('/calibration')];

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([503, 200]);
});

it.each([
  [503, 'PostgreSQL terminates the connection', 'select pg_terminate_backend(pg_backend_pid())'],
  [500, 'the query is at fault', 'select 1 / 0'],
])('answers %i when %s during a transaction', async (expectedStatus, _name, query) => {
  const { server, database } = await createProxiedServer();
  server.get('/failing', () => database.transaction().execute((transaction) => sql.raw(query).execute(transaction)));

  const response = await server.inject('/failing');

  expect(response.statusCode).toBe(expectedStatus);
});
