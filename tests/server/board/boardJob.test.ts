import { describe, expect, it } from 'vitest';
import { roundCoordinates } from '../../../core/geo/coordinates';
import type { ForecastRequest } from '../../../core/sources/forecastSource';
import { createFixedMembers } from '../../../dev/sampleWeather';
import { BERGEN, GALWAY, HILO, KATHMANDU } from '../../support/locations';
import { createTestDatabase } from '../../support/testServer';
import { createTestBoard, createTownGrid } from './boardSupport';

const testDatabase = await createTestDatabase();

/** The sun sets here at 15:29 UTC. */
const BAGHDAD = { name: 'Baghdad', region: 'Iraq', lat: 33.34, lon: 44.4, timeZone: 'Asia/Baghdad' };

function summarizeRequest([{ locations, startMs, endMs }]: [ForecastRequest]): object {
  const utcHours = [startMs, endMs].map((timeMs) => new Date(timeMs).getUTCHours());
  return { locations: locations.map(roundCoordinates), utcHours };
}

describe('cells', () => {
  it('samples a cell at its most populous town', async () => {
    const suburb = { ...BERGEN, name: 'Osøyro', lat: 60.18, lon: 5.47, population: 9000, hitCount: 40 };
    const { runJob, fetchEntries } = await createTestBoard(testDatabase, [suburb, { ...BERGEN, population: 290_000 }]);

    await runJob();

    expect(await fetchEntries()).toEqual(['Bergen 25 estimate']);
  });

  it('keeps only the most populous cells once BOARD_CELL_LIMIT is set', async () => {
    const towns = [GALWAY, { ...BERGEN, population: 290_000 }];
    const { runJob, fetchEntries, dependencies } = await createTestBoard(testDatabase, towns);
    await runJob();
    dependencies.settings.BOARD_CELL_LIMIT = 1;

    await runJob();

    expect(await fetchEntries()).toEqual(['Bergen 25 estimate']);
  });
});

describe('upstream requests', () => {
  it('cover only the hours in which a cell has low sun', async () => {
    const dryTowns = [BERGEN, BAGHDAD, HILO, KATHMANDU].map((town) => ({ ...town, hitCount: 0 }));
    const { runJob, fetchEnsemble } = await createTestBoard(testDatabase, dryTowns);

    await runJob();

    expect(fetchEnsemble.mock.calls.map(summarizeRequest)).toEqual([
      { locations: [{ lat: 60.39, lon: 5.32 }], utcHours: [15, 17] },
      { locations: [{ lat: 33.34, lon: 44.4 }], utcHours: [15, 16] },
      { locations: [{ lat: 19.73, lon: -155.09 }], utcHours: [16, 17] },
    ]);
  });

  it('cover the sunward point only where a member has rain', async () => {
    const towns = [
      { ...GALWAY, hitCount: 0 },
      { ...BERGEN, hitCount: 1 },
    ];
    const { runJob, fetchEnsemble } = await createTestBoard(testDatabase, towns);

    await runJob();

    expect(fetchEnsemble.mock.calls.slice(1).map(summarizeRequest)).toEqual([
      { locations: [{ lat: 60.31, lon: 5.17 }], utcHours: [15, 16] },
      { locations: [{ lat: 60.39, lon: 5.1 }], utcHours: [16, 17] },
    ]);
  });

  it('hold at most 100 locations', async () => {
    const { runJob, fetchEnsemble, forecast } = await createTestBoard(testDatabase, createTownGrid(250));
    forecast.getWeather = () => createFixedMembers(0);

    await runJob();

    expect(fetchEnsemble.mock.calls.map(([{ locations }]) => locations.length)).toEqual([100, 100, 50]);
  });

  it('run at most four at a time', async () => {
    const { runJob, fetchEnsemble } = await createTestBoard(testDatabase, createTownGrid(800));
    let activeCount = 0;
    let peakCount = 0;
    fetchEnsemble.mockImplementation(async () => {
      peakCount = Math.max(peakCount, ++activeCount);
      await new Promise(setImmediate);
      activeCount--;
      return [];
    });

    await runJob();

    expect(peakCount).toBe(4);
  });

  it('omit the deterministic forecast when the ensemble is complete', async () => {
    const { runJob, fetchDeterministic } = await createTestBoard(testDatabase, [BERGEN]);

    await runJob();

    expect(fetchDeterministic).not.toHaveBeenCalled();
  });

  it('are made once when two workers start together', async () => {
    const { runJob, fetchEnsemble } = await createTestBoard(testDatabase, [{ ...BERGEN, hitCount: 0 }]);

    await Promise.all([runJob(), runJob()]);

    expect(fetchEnsemble).toHaveBeenCalledTimes(1);
  });
});

describe('a run after one at 15:55', () => {
  it.each(['2027-04-12T16:01:00Z', '2027-04-20T16:00:00Z', '2027-04-12T15:10:00Z', '2027-04-01T16:00:00Z'])(
    'replaces the board when the clock has moved to %s',
    async (time) => {
      const { runJob, fetchBoard, forecast, clock } = await createTestBoard(testDatabase, [BERGEN]);
      await runJob();
      clock.nowMs = Date.parse(time);
      forecast.getWeather = () => createFixedMembers(20);

      await runJob();

      expect(await fetchBoard()).toMatchObject({ fetchedAt: time, entries: [{ value: 50 }] });
    },
  );

  it('deletes the values of past hours', async () => {
    const { runJob, clock } = await createTestBoard(testDatabase, [BERGEN]);
    await runJob();
    clock.nowMs = Date.parse('2027-04-12T16:01:00Z');

    await runJob();

    const rows = await testDatabase.database
      .selectFrom('boardValues')
      .select('hourStart')
      .orderBy('hourStart')
      .execute();
    expect(rows.map(({ hourStart }) => hourStart.getUTCHours())).toEqual([16, 17]);
  });
});
