import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../core/time/durations';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { createReportPayloadFixture, postReport, postReportsConcurrently } from './reportFixtures';

const REPORT_ID = '7d9f1c52-3b1e-4c6a-9f0d-2a8e5b4c7d10';

const testDatabase = await createTestDatabase();

beforeEach(async () => {
  await testDatabase.database.deleteFrom('reports').execute();
});

function listStoredReports() {
  return testDatabase.database.selectFrom('reports').selectAll().execute();
}

describe('POST /reports', () => {
  it('stores the fields and the receipt time', async () => {
    const { server } = await createTestServer(testDatabase);
    const report = { ...createReportPayloadFixture(), observedAt: '2027-04-12T17:40:00+02:00' };

    const response = await postReport(server, report);

    expect([response.statusCode, response.json()]).toEqual([200, {}]);
    expect(await listStoredReports()).toEqual([
      { ...report, observedAt: new Date('2027-04-12T15:40:00Z'), receivedAt: new Date('2027-04-12T15:55:00Z') },
    ]);
  });

  it.each([
    ['name', 'Oslo'],
    ['latR', 59.912],
    ['lonR', 10.757],
    ['latR', 90.01],
    ['id', '1'],
    ['installId', undefined],
    ['seen', 'yes'],
    ['shownValue', 101],
    ['mode', 'percent'],
    ['observedAt', '2027-04-12'],
    ['observedAt', '2027-03-13T15:54:59Z'],
    ['observedAt', '2027-04-12T16:55:01Z'],
  ])('returns 400 naming %s when it is %s', async (field, value) => {
    const { server } = await createTestServer(testDatabase);

    const response = await postReport(server, { [field]: value });

    expect([response.statusCode, response.json()]).toEqual([400, { message: expect.stringContaining(field) }]);
    expect(await listStoredReports()).toEqual([]);
  });

  it.each([
    ['observed exactly 30 days ago', { observedAt: '2027-03-13T15:55:00Z' }],
    ['observed exactly an hour ahead', { observedAt: '2027-04-12T16:55:00Z' }],
    ['whose coordinates are inexact in binary', { latR: 0.07, lonR: -1.15 }],
  ])('accepts a report %s', async (_description, overrides) => {
    const { server } = await createTestServer(testDatabase);

    const response = await postReport(server, overrides);

    expect(response.statusCode).toBe(200);
  });

  it('logs the route without the installId or the coordinates', async () => {
    const { server, logLines } = await createTestServer(testDatabase);
    const report = createReportPayloadFixture();

    await postReport(server, report);

    const log = logLines.join('');
    expect(log).toContain('/reports');
    for (const privateValue of [report.installId, '59.91', '10.76']) expect(log).not.toContain(privateValue);
  });
});

describe('a repeated id', () => {
  it.each([
    ['at once', 0],
    ['after observedAt has left the accepted range', 31 * DAY_MS],
  ])('stores one report when a lost reply is retried %s', async (_description, delayMs) => {
    const { server, clock } = await createTestServer(testDatabase);
    const report = createReportPayloadFixture();
    await postReport(server, report);
    clock.nowMs += delayMs;

    const response = await postReport(server, report);

    expect(response.statusCode).toBe(200);
    expect(await listStoredReports()).toHaveLength(1);
  });

  it('stores one report when it arrives concurrently', async () => {
    const { server } = await createTestServer(testDatabase);

    const responses = await postReportsConcurrently(server, 5, { id: REPORT_ID });

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 200, 200]);
    expect(await listStoredReports()).toHaveLength(1);
  });

  it('does not change the stored report', async () => {
    const { server } = await createTestServer(testDatabase);
    await postReport(server, { id: REPORT_ID, seen: true });

    await postReport(server, { id: REPORT_ID, seen: false });

    expect(await listStoredReports()).toMatchObject([{ seen: true }]);
  });
});
