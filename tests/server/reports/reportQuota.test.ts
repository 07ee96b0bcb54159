import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { connectDatabase } from '../../../server/database/connectDatabase';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { createReportPayloadFixture, postReport, postReportsConcurrently } from './reportFixtures';

const installId = 'b3c1a9de-5f47-4e2b-8a6c-0d9e7f1a2b3c';

const testDatabase = await createTestDatabase();

beforeEach(async () => {
  await testDatabase.database.deleteFrom('reports').execute();
});

async function countStoredReports(): Promise<number> {
  const rows = await testDatabase.database.selectFrom('reports').select('id').execute();
  return rows.length;
}

it('stores exactly 10 of 30 concurrent reports from one install', async () => {
  const { server } = await createTestServer(testDatabase);

  const responses = await postReportsConcurrently(server, 30, { installId });

  expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(20);
  expect(await countStoredReports()).toBe(10);
});

it('shares the quota between two API instances', async () => {
  const first = await createTestServer(testDatabase);
  const database = await connectDatabase(testDatabase.databaseUrl, first.dependencies.logger);
  onTestFinished(() => database.destroy());
  const second = await createTestServer({ ...testDatabase, database });

  await Promise.all([first, second].map(({ server }) => postReportsConcurrently(server, 15, { installId })));

  expect(await countStoredReports()).toBe(10);
});

it('sets Retry-After to the time until the oldest counted receipt is an hour old', async () => {
  const { server, clock } = await createTestServer(testDatabase);
  await postReport(server, { installId });
  clock.nowMs += 20 * MINUTE_MS;
  await postReportsConcurrently(server, 9, { installId });
  clock.nowMs += 25 * MINUTE_MS;

  const response = await postReport(server, { installId });

  expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '900']);
});

it('rounds Retry-After up to a whole second', async () => {
  const { server, clock } = await createTestServer(testDatabase);
  await postReportsConcurrently(server, 10, { installId });
  clock.nowMs += HOUR_MS - 1;

  const response = await postReport(server, { installId });

  expect(response.headers['retry-after']).toBe('1');
});

it('accepts 10 more reports an hour later', async () => {
  const { server, clock } = await createTestServer(testDatabase);
  await postReportsConcurrently(server, 10, { installId });
  clock.nowMs += HOUR_MS;

  await postReportsConcurrently(server, 11, { installId });

  expect(await countStoredReports()).toBe(20);
});

it('counts receipt times, not observation times', async () => {
  const { server } = await createTestServer(testDatabase);
  await postReportsConcurrently(server, 10, { installId, observedAt: '2027-04-01T09:00:00Z' });

  const response = await postReport(server, { installId });

  expect(response.statusCode).toBe(429);
});

it('ignores the case of installId', async () => {
  const { server } = await createTestServer(testDatabase);
  const spellings = [installId, installId.toUpperCase()];

  await Promise.all(Array.from({ length: 30 }, (_, index) => postReport(server, { installId: spellings[index % 2] })));

  expect(await countStoredReports()).toBe(10);
});

it('does not limit another install', async () => {
  const { server } = await createTestServer(testDatabase);
  await postReportsConcurrently(server, 10, { installId });

  const response = await postReport(server);

  expect(response.statusCode).toBe(200);
});

it('uses no quota for a repeated id', async () => {
  const { server } = await createTestServer(testDatabase);
  await postReportsConcurrently(server, 10, { ...createReportPayloadFixture(), installId });

  const response = await postReport(server, { installId });

  expect(response.statusCode).toBe(200);
});

it('returns 200 for a repeated id when the quota is exhausted', async () => {
  const { server } = await createTestServer(testDatabase);
  const report = { ...createReportPayloadFixture(), installId };
  await postReport(server, report);
  await postReportsConcurrently(server, 9, { installId });

  const response = await postReport(server, report);

  expect(response.statusCode).toBe(200);
});
