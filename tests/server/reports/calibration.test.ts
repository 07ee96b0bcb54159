import { beforeEach, describe, expect, it } from 'vitest';
import type { Calibration } from '../../../core/api/reportSchemas';
import { HOUR_MS } from '../../../core/time/durations';
import { refreshCalibration } from '../../../server/reports/calibration';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { postReport, postReportsConcurrently } from './reportFixtures';

const installId = 'b3c1a9de-5f47-4e2b-8a6c-0d9e7f1a2b3c';

const testDatabase = await createTestDatabase();
const { database } = testDatabase;

beforeEach(async () => {
  await database.deleteFrom('reports').execute();
  await database.deleteFrom('calibration').execute();
});

async function createContext() {
  const { server, clock } = await createTestServer(testDatabase);
  return {
    server,
    clock,
    runCalibrationJob: () => refreshCalibration(database, clock.nowMs),
    getCalibration: async () => (await server.inject('/calibration')).json<Calibration>(),
  };
}

describe('GET /calibration', () => {
  it("is empty before the job's first run", async () => {
    const { server, getCalibration } = await createContext();

    await postReportsConcurrently(server, 20);

    expect(await getCalibration()).toEqual({ computedAt: null, brierScore: null, bands: [] });
  });

  it('returns the table that the job stored', async () => {
    const { server, runCalibrationJob, getCalibration } = await createContext();
    await postReportsConcurrently(server, 5, { shownValue: 40, seen: true });
    await postReportsConcurrently(server, 15, { shownValue: 40, seen: false });

    await runCalibrationJob();

    const interval = { lowerBound: expect.closeTo(0.1119, 4), upperBound: expect.closeTo(0.4687, 4) };
    expect(await getCalibration()).toEqual({
      computedAt: '2027-04-12T15:55:00Z',
      brierScore: expect.closeTo(0.21, 6),
      bands: [{ mode: 'estimate', minValue: 25, maxValue: 49, reportCount: 20, seenShare: 0.25, ...interval }],
    });
  });

  it('returns the table of the latest run', async () => {
    const { server, clock, runCalibrationJob, getCalibration } = await createContext();
    await runCalibrationJob();
    await postReportsConcurrently(server, 20);
    clock.nowMs += HOUR_MS;

    await runCalibrationJob();

    expect(await getCalibration()).toMatchObject({ computedAt: '2027-04-12T16:55:00Z', bands: [{ reportCount: 20 }] });
  });
});

describe('two reports from one install, beside 19 from others', () => {
  it.each([
    ['count once at the same location in the same hour', { observedAt: '2027-04-12T15:00:00Z' }, 20],
    ['count twice in different hours', { observedAt: '2027-04-12T14:59:59Z' }, 21],
    ['count twice at different latitudes', { latR: 59.92 }, 21],
    ['count twice at different longitudes', { lonR: 10.77 }, 21],
  ])('%s', async (_description, overrides, reportCount) => {
    const { server, runCalibrationJob, getCalibration } = await createContext();
    await postReportsConcurrently(server, 19);
    await postReport(server, { installId });
    await postReport(server, { installId, ...overrides });

    await runCalibrationJob();

    expect(await getCalibration()).toMatchObject({ bands: [{ reportCount }] });
  });

  it.each([
    ['before', '2027-04-12T15:10:00Z'],
    ['after', '2027-04-12T15:50:00Z'],
  ])('count as seen when "not seen" comes %s a sighting in the same hour', async (_order, observedAt) => {
    const { server, runCalibrationJob, getCalibration } = await createContext();
    await postReportsConcurrently(server, 19, { seen: false });
    await postReport(server, { installId, seen: true, observedAt: '2027-04-12T15:30:00Z' });
    await postReport(server, { installId, seen: false, observedAt });

    await runCalibrationJob();

    expect(await getCalibration()).toMatchObject({ bands: [{ seenShare: 0.05 }] });
  });
});
