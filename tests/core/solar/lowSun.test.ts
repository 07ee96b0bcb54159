import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Coordinates } from '../../../core/geo/coordinates';
import { findNextLowSunMs, sampleSunForHour, sampleSunForMinute, type SunSample } from '../../../core/solar/lowSun';
import { getSunPosition, isLowSun } from '../../../core/solar/sunPosition';
import { DAY_MS, floorToHour, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { BERGEN, TROMSO } from '../../support/locations';
import { coordinatesArbitrary, timeMsArbitrary } from '../geo/arbitraries';

function scanEveryMinute(coordinates: Coordinates, hourStartMs: number): SunSample {
  const timesMs = Array.from({ length: 60 }, (_, minute) => hourStartMs + minute * MINUTE_MS);
  const lowSunTimesMs = timesMs.filter((timeMs) => isLowSun(getSunPosition(coordinates, timeMs).elevation));
  const medianMs = lowSunTimesMs[Math.floor(lowSunTimesMs.length / 2)];
  return {
    ...getSunPosition(coordinates, medianMs ?? hourStartMs + 30 * MINUTE_MS),
    lowSunRange: medianMs ? { startMs: lowSunTimesMs[0]!, endMs: lowSunTimesMs.at(-1)! + MINUTE_MS } : null,
  };
}

describe('sampleSunForHour', () => {
  it('equals a minute-by-minute scan for every hour of a day', () => {
    const property = fc.property(coordinatesArbitrary, timeMsArbitrary.map(floorToHour), (coordinates, startMs) => {
      for (let hourStartMs = startMs; hourStartMs < startMs + DAY_MS; hourStartMs += HOUR_MS) {
        expect(sampleSunForHour(coordinates, hourStartMs)).toEqual(scanEveryMinute(coordinates, hourStartMs));
      }
    });

    fc.assert(property, { numRuns: 300 });
  });

  it('finds low sun in an hour whose half hour is before sunrise', () => {
    const sample = sampleSunForHour(BERGEN, Date.parse('2027-04-13T04:00Z'));

    expect(sample).toMatchObject({
      elevation: expect.closeTo(1.5, 1),
      lowSunRange: { startMs: Date.parse('2027-04-13T04:31Z'), endMs: Date.parse('2027-04-13T05:00Z') },
    });
  });
});

describe('sampleSunForMinute', () => {
  it.each([
    ['2027-04-12T18:46:59Z', { startMs: Date.parse('2027-04-12T18:46Z'), endMs: Date.parse('2027-04-12T18:47Z') }],
    ['2027-04-12T18:47:00Z', null],
  ])('decides low sun for the whole minute of %s', (time, expected) => {
    expect(sampleSunForMinute(BERGEN, Date.parse(time)).lowSunRange).toEqual(expected);
  });
});

describe('findNextLowSunMs', () => {
  it.each([
    ['the current minute under low sun', BERGEN, '2027-04-12T15:55:30Z', '2027-04-12T15:55'],
    ['sunrise at night', BERGEN, '2027-04-12T21:00Z', '2027-04-13T04:31'],
    ['the end of the polar night in Tromsø', TROMSO, '2027-12-21T00:00Z', '2028-01-17'],
    ['the annual sunrise at the North Pole', { lat: 90, lon: 0 }, '2027-12-21T00:00Z', '2028-03-18'],
  ])('returns %s', (_name, coordinates, time, expectedPrefix) => {
    expect(new Date(findNextLowSunMs(coordinates, Date.parse(time))).toISOString()).toContain(expectedPrefix);
  });
});
