import { describe, expect, it } from 'vitest';
import { getDayIntervals, getIntervalAtMinute, getTodayIntervals } from '../../../core/forecast/intervals';
import { HILO, KATHMANDU, NOW_MS } from '../../support/locations';
import { createReadingFixture } from '../../support/readingFixtures';

describe('getIntervalAtMinute', () => {
  const reading = createReadingFixture({ values: { '2027-04-12T18': 40, '2027-04-14T15': 15 } });

  it.each([
    ['the last minute before sunset', '2027-04-12T18:46:59Z', { value: 40, memberHits: 16 }],
    ['the first minute after sunset', '2027-04-12T18:47:00Z', { value: 0, memberHits: 0 }],
    ['a minute two days after the fetch', '2027-04-14T15:55:00Z', { value: 15, memberHits: 6 }],
  ])('gives the value of %s', (_name, time, expected) => {
    expect(getIntervalAtMinute(reading, Date.parse(time))).toMatchObject(expected);
  });

  it.each([
    ['2027-04-12T15:30Z', 65],
    ['2027-04-12T15:55Z', 71],
  ])('takes the bearing from the sun at %s', (time, expectedBearing) => {
    expect(getIntervalAtMinute(reading, Date.parse(time))?.faceBearing).toBe(expectedBearing);
  });

  it.each(['2027-04-12T11:59Z', '2027-04-18T22:00Z', '2027-04-20T15:55Z'])(
    'returns null at %s, outside the reading',
    (time) => {
      expect(getIntervalAtMinute(reading, Date.parse(time))).toBeNull();
    },
  );

  it('keeps the null value of a day without a forecast after sunset', () => {
    const partialReading = createReadingFixture({ modeByDate: { '2027-04-12': null } });

    expect(getIntervalAtMinute(partialReading, Date.parse('2027-04-12T20:00Z'))?.value).toBeNull();
  });
});

describe('getTodayIntervals', () => {
  it.each([
    ['Hilo', HILO, NOW_MS, '2027-04-12T15:00:00Z', '2027-04-13T10:00:00Z'],
    ['Kathmandu at 00:15', KATHMANDU, Date.parse('2027-04-12T18:30Z'), '2027-04-12T18:00:00Z', '2027-04-13T19:00:00Z'],
  ])('runs from now to the last interval of the local day in %s', (_name, location, nowMs, start, end) => {
    const intervals = getTodayIntervals(createReadingFixture({ location }), nowMs);

    expect([intervals[0]?.start, intervals.at(-1)?.end]).toEqual([start, end]);
  });

  it('lists the current interval once at its first millisecond', () => {
    const intervals = getTodayIntervals(createReadingFixture(), Date.parse('2027-04-12T20:00Z'));

    expect(intervals.map(({ start }) => start)).toEqual(['2027-04-12T20:00:00Z', '2027-04-12T21:00:00Z']);
  });

  it('is empty eight days after the fetch', () => {
    expect(getTodayIntervals(createReadingFixture(), Date.parse('2027-04-20T15:55Z'))).toEqual([]);
  });
});

describe('getDayIntervals', () => {
  it('lists 25 intervals on the day when daylight saving ends', () => {
    const reading = createReadingFixture({ fetchedAtMs: Date.parse('2027-10-28T10:00Z') });

    expect(getDayIntervals(reading, '2027-10-31')).toHaveLength(25);
  });
});
