import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../core/time/durations';
import {
  addDays,
  countDaysBetween,
  createFixedUtcOffsets,
  getLocalDate,
  getLocalDayRange,
  getMinuteOfDay,
  type UtcOffsets,
} from '../../../core/time/localTime';
import { getUtcOffsets } from '../../../core/time/timeZones';
import { timeMsArbitrary } from '../geo/arbitraries';
import { LOCAL_DAYS } from './localDayFixtures';

function getOffsetsAround(timeZone: string, timeMs: number): UtcOffsets {
  return getUtcOffsets(timeZone, { startMs: timeMs - 3 * DAY_MS, endMs: timeMs + 3 * DAY_MS });
}

describe('getLocalDayRange', () => {
  it.each(LOCAL_DAYS)('matches the time zone database in %s on %s', (timeZone, date, start, end) => {
    const range = getLocalDayRange(date, getOffsetsAround(timeZone, Date.parse(date)));

    expect(range).toEqual({ startMs: Date.parse(start), endMs: Date.parse(end) });
  });
});

describe('getLocalDate', () => {
  it('equals the date that Intl gives, in any zone', () => {
    const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

    fc.assert(
      fc.property(timeZoneArbitrary, timeMsArbitrary, (timeZone, timeMs) => {
        const expectedDate = new Date(timeMs).toLocaleDateString('sv-SE', { timeZone });
        expect(getLocalDate(timeMs, getOffsetsAround(timeZone, timeMs))).toBe(expectedDate);
      }),
    );
  });

  it('rejects empty utcOffsets', () => {
    expect(() => getLocalDate(0, [])).toThrow('utcOffsets must not be empty');
  });
});

describe('getMinuteOfDay', () => {
  it.each(['2027-10-31T00:30Z', '2027-10-31T01:30Z'])('gives 02:30 in Oslo at %s, as daylight saving ends', (time) => {
    const timeMs = Date.parse(time);

    expect(getMinuteOfDay(timeMs, getOffsetsAround('Europe/Oslo', timeMs))).toBe(150);
  });

  it('wraps at midnight under a fixed offset', () => {
    expect(getMinuteOfDay(Date.parse('2027-04-12T19:00Z'), createFixedUtcOffsets(345))).toBe(45);
  });
});

describe.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-10-28', 6, '2027-11-03'],
])('%s plus %i days', (date, dayCount, endDate) => {
  it(`is ${endDate}`, () => {
    expect(addDays(date, dayCount)).toBe(endDate);
  });

  it('is inverted by countDaysBetween', () => {
    expect(countDaysBetween(date, endDate)).toBe(dayCount);
  });
});
