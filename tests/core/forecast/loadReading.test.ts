import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { readingSchema, type Reading } from '../../../core/api/readingSchemas';
import { summarizeWeek } from '../../../core/forecast/daySummaries';
import { findIntervalIndex } from '../../../core/forecast/intervals';
import { loadReading } from '../../../core/forecast/loadReading';
import { createFakeForecast } from '../../../dev/fakeForecast';
import { createFixedMembers, SUNLIT_RAIN, type WeatherModel } from '../../../dev/sampleWeather';
import { BERGEN, NOW_MS, TAVEUNI } from '../../support/locations';
import { coordinatesArbitrary, timeMsArbitrary } from '../geo/arbitraries';

function loadBergenReading(getWeather: WeatherModel, nowMs = NOW_MS): Promise<Reading> {
  return loadReading({ source: createFakeForecast({ getWeather }), location: BERGEN, nowMs });
}

/** Has `memberCount` members at `time`, and 40 at every other timestamp. */
function createWeatherWithGap(time: string, memberCount: number): WeatherModel {
  return (_location, timeMs) => createFixedMembers(10).slice(0, timeMs === Date.parse(time) ? memberCount : 40);
}

function getFirstDayModes(reading: Reading): unknown[] {
  return summarizeWeek(reading, NOW_MS)
    .slice(0, 3)
    .map(({ chance }) => chance?.mode ?? null);
}

describe('modes', () => {
  it.each([
    ['conditions', 'nine members in one low-sun hour', '2027-04-13T16:00Z', 9],
    [null, 'no data in one low-sun hour', '2027-04-13T16:00Z', 0],
    ['estimate', 'no data in its first hour, at night', '2027-04-12T23:00Z', 0],
  ])('gives mode %s to a day with %s', async (expectedMode, _name, time, memberCount) => {
    const reading = await loadBergenReading(createWeatherWithGap(time, memberCount));

    expect(getFirstDayModes(reading)).toEqual(['estimate', expectedMode, 'estimate']);
  });

  it("takes the reading's mode from today, not from the past hours of yesterday", async () => {
    const reading = await loadBergenReading(
      createWeatherWithGap('2027-04-13T16:00Z', 9),
      Date.parse('2027-04-12T22:30Z'),
    );

    expect([reading.intervals[0]?.mode, reading.mode]).toEqual(['estimate', 'conditions']);
  });

  it('does not request the deterministic forecast when the ensemble is complete', async () => {
    const source = createFakeForecast();
    const fetchDeterministic = vi.spyOn(source, 'fetchDeterministic');

    await loadReading({ source, location: BERGEN, nowMs: NOW_MS });

    expect(fetchDeterministic).not.toHaveBeenCalled();
  });

  it('rejects when no day has data', async () => {
    await expect(loadBergenReading(() => [])).rejects.toThrow('Forecast source returned no usable values');
  });

  it('does not fall back after an error that is not a forecast failure', async () => {
    const source = { ...createFakeForecast(), fetchEnsemble: () => Promise.reject(new TypeError('Defect')) };

    await expect(loadReading({ source, location: BERGEN, nowMs: NOW_MS })).rejects.toThrow(TypeError);
  });
});

describe('area values with the sun in the west', () => {
  async function loadAreaValues(westernMembers: ReturnType<WeatherModel>): Promise<unknown[]> {
    const reading = await loadBergenReading(({ lon }) => (lon < 5.12 ? westernMembers : createFixedMembers(40)));
    return reading.area.map(({ values }) => values[findIntervalIndex(reading, Date.parse('2027-04-12T17:00Z'))]);
  }

  it('are 0 at the points whose sunward point is the overcast western one', async () => {
    expect(await loadAreaValues(createFixedMembers(0, 40))).toEqual([0, 100, 100, 100, 100, 100, 0, 0, 100]);
  });

  it('are null, not 0, at a point without data', async () => {
    const westernMembers = Array(40).fill({ ...SUNLIT_RAIN, precipitationMm: null });

    expect(await loadAreaValues(westernMembers)).toEqual([100, 100, 100, 100, 100, 100, 100, null, 100]);
  });
});

it.each([
  TAVEUNI,
  { name: 'longitude 180', lat: 0, lon: 180, timeZone: 'Etc/GMT-12' },
  { name: 'the North Pole', lat: 90, lon: 0, timeZone: 'UTC' },
  { name: 'the South Pole', lat: -90, lon: 0, timeZone: 'Antarctica/McMurdo' },
])('builds a valid reading at $name', async (location) => {
  const reading = await loadReading({ source: createFakeForecast(), location, nowMs: NOW_MS });

  expect(readingSchema.safeParse(reading).error).toBeUndefined();
});

describe('for any location, time and weather', () => {
  // The ranges include the slightly impossible values that interpolation produces.
  const weatherArbitrary = fc.record({
    precipitationMm: fc.integer({ min: -1, max: 50 }).map((tenths) => tenths / 10),
    cloudCoverPercent: fc.integer({ min: -5, max: 105 }),
    temperatureCelsius: fc.integer({ min: -10, max: 40 }),
  });
  const optionsArbitrary = fc.record({
    source: fc
      .array(weatherArbitrary, { minLength: 1, maxLength: 20 })
      .map((members) => createFakeForecast({ getWeather: () => members })),
    location: coordinatesArbitrary.map((coordinates) => ({ ...coordinates, timeZone: 'Europe/Oslo' })),
    nowMs: timeMsArbitrary,
  });

  function assertForAnyReading(predicate: (reading: Reading) => boolean): Promise<void> {
    return fc.assert(fc.asyncProperty(optionsArbitrary, async (options) => predicate(await loadReading(options))));
  }

  it('keeps every value a whole number from 0 to 100', () =>
    assertForAnyReading(({ area }) =>
      area.flatMap(({ values }) => values).every((value) => Number.isInteger(value) && value! >= 0 && value! <= 100),
    ));

  it('gives no value without low sun', () =>
    assertForAnyReading(({ intervals, area }) =>
      intervals.every(({ lowSunRange }, index) => lowSunRange || area.every(({ values }) => values[index] === 0)),
    ));

  it("gives each interval the centre point's value", () =>
    assertForAnyReading(({ intervals, area }) =>
      intervals.every(({ value }, index) => value === area[0]?.values[index]),
    ));
});
