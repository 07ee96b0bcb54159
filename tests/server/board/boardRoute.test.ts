import { describe, expect, it } from 'vitest';
import { getIntervalAtMinute } from '../../../core/forecast/intervals';
import { getSampleWeather, SUNLIT_RAIN } from '../../../dev/sampleWeather';
import { BERGEN, GALWAY, HILO, KATHMANDU, PORTREE, TROMSO } from '../../support/locations';
import { createTestDatabase } from '../../support/testServer';
import { createTestBoard, createTownGrid } from './boardSupport';

const testDatabase = await createTestDatabase();

describe('GET /board', () => {
  it('answers 503 before the first refresh', async () => {
    const { server } = await createTestBoard(testDatabase, [BERGEN]);

    const response = await server.inject('/board');

    expect(response.statusCode).toBe(503);
  });

  it.each([
    ['2027-04-12T14:59:00Z', 503],
    ['2027-04-12T16:59:00Z', 200],
    ['2027-04-12T17:00:00Z', 503],
  ])('after a refresh at 15:55, answers at %s with %i', async (time, expectedStatus) => {
    const { server, runJob, clock } = await createTestBoard(testDatabase, [BERGEN]);
    await runJob();
    clock.nowMs = Date.parse(time);

    const response = await server.inject('/board');

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('describes an entry by its town, at two decimals', async () => {
    const { runJob, fetchBoard } = await createTestBoard(testDatabase, [{ ...GALWAY, lat: 53.27245, lon: -9.05095 }]);

    await runJob();

    expect(await fetchBoard()).toEqual({
      fetchedAt: '2027-04-12T15:55:00Z',
      cellCount: 1,
      attribution: { text: 'Sample data, not a real forecast', url: null },
      entries: [
        {
          cellId: '53,-10',
          lat: 53.27,
          lon: -9.05,
          label: 'Galway',
          region: 'Connacht, Ireland',
          timeZone: 'Europe/Dublin',
          value: 25,
          mode: 'estimate',
          localTime: '16:55',
        },
      ],
    });
  });

  it('makes no upstream request', async () => {
    const { runJob, fetchBoard, fetchEnsemble } = await createTestBoard(testDatabase, [BERGEN]);
    await runJob();
    fetchEnsemble.mockClear();

    await fetchBoard();

    expect(fetchEnsemble).not.toHaveBeenCalled();
  });

  it('ranks by value, then by population', async () => {
    const towns = [BERGEN, { ...GALWAY, population: 80_000 }, { ...PORTREE, hitCount: 20 }];
    const { runJob, fetchEntries } = await createTestBoard(testDatabase, towns);

    await runJob();

    expect(await fetchEntries()).toEqual(['Portree 50 estimate', 'Galway 25 estimate', 'Bergen 25 estimate']);
  });

  it('ranks an estimate above a higher Conditions score', async () => {
    const { runJob, fetchEntries, forecast } = await createTestBoard(testDatabase, [TROMSO, BERGEN]);
    const { getWeather } = forecast;
    forecast.getWeather = (location, timeMs) => (location.lat > 65 ? [SUNLIT_RAIN] : getWeather(location, timeMs));

    await runJob();

    expect(await fetchEntries()).toEqual(['Bergen 25 estimate', 'Tromsø 77 conditions']);
  });

  it.each(['normal', 'no-ensemble'] as const)('counts a dry cell but does not list it in mode %s', async (mode) => {
    const { runJob, fetchBoard, forecast } = await createTestBoard(testDatabase, [{ ...BERGEN, hitCount: 0 }]);
    forecast.mode = mode;

    await runJob();

    expect(await fetchBoard()).toMatchObject({ cellCount: 1, entries: [] });
  });

  it('omits an entry within 300 km of a better one', async () => {
    const { runJob, fetchEntries } = await createTestBoard(testDatabase, [
      { ...BERGEN, hitCount: 30 },
      { ...BERGEN, name: '299 km south', lat: 57.7 },
      { ...BERGEN, name: '301 km north', lat: 63.1 },
    ]);

    await runJob();

    expect(await fetchEntries()).toEqual(['Bergen 75 estimate', '301 km north 25 estimate']);
  });

  it('lists at most 50 entries', async () => {
    const { runJob, fetchEntries } = await createTestBoard(testDatabase, createTownGrid(400));

    await runJob();

    expect(await fetchEntries()).toHaveLength(50);
  });

  it('adds a cell at the minute of its sunrise', async () => {
    const { runJob, fetchBoard, clock } = await createTestBoard(testDatabase, [HILO]);
    await runJob();

    clock.nowMs = Date.parse('2027-04-12T16:06:59Z');
    const beforeSunrise = await fetchBoard();
    clock.nowMs = Date.parse('2027-04-12T16:07:00Z');
    const afterSunrise = await fetchBoard();

    expect(beforeSunrise).toMatchObject({ cellCount: 0, entries: [] });
    expect(afterSunrise).toMatchObject({ cellCount: 1, entries: [{ label: 'Hilo' }] });
  });

  it('is empty, not unavailable, during an hour in which no cell has low sun', async () => {
    const { runJob, fetchBoard } = await createTestBoard(testDatabase, [KATHMANDU]);

    await runJob();

    expect(await fetchBoard()).toMatchObject({ cellCount: 0, entries: [] });
  });

  it.each([
    { town: KATHMANDU, time: '2027-04-12T12:10:00Z', expected: '17:55' },
    { town: HILO, time: '2027-04-12T17:10:00Z', expected: '07:10' },
    { town: BERGEN, time: '2027-10-31T12:10:00Z', expected: '13:10' },
  ])('gives $time as $expected in $town.name', async ({ town, time, expected }) => {
    const { runJob, fetchBoard, clock } = await createTestBoard(testDatabase, [town]);
    clock.nowMs = Date.parse(time);

    await runJob();

    expect((await fetchBoard()).entries).toMatchObject([{ localTime: expected }]);
  });

  it.each(['normal', 'no-ensemble'] as const)('gives each entry the value of its reading in mode %s', async (mode) => {
    const { server, runJob, fetchBoard, forecast, clock } = await createTestBoard(testDatabase, createTownGrid(800));
    clock.nowMs = Date.parse('2027-04-12T16:50:00Z');
    forecast.mode = mode;
    forecast.getWeather = getSampleWeather;
    await runJob();

    const { entries } = await fetchBoard();

    expect(entries.length).toBeGreaterThan(10);
    for (const { lat, lon, timeZone, value, mode } of entries) {
      const response = await server.inject(`/readings?lat=${lat}&lon=${lon}&timeZone=${timeZone}`);
      expect(getIntervalAtMinute(response.json(), clock.nowMs)).toMatchObject({ value, mode });
    }
  });
});
