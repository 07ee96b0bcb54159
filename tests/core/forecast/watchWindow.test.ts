import { describe, expect, it } from 'vitest';
import { findNextChance, findWatchWindow, type WatchWindow } from '../../../core/forecast/watchWindow';
import { formatIsoTime } from '../../../core/time/durations';
import { NOW_MS, TROMSO } from '../../support/locations';
import { createReadingFixture } from '../../support/readingFixtures';

/** 22:00 in Tromsø, under the midnight sun. */
const JUNE_EVENING_MS = Date.parse('2027-06-21T20:00Z');

/** Returns the window in UTC, as "MM-DDTHH:mm to MM-DDTHH:mm". */
function formatWindow(window: WatchWindow | null): string | null {
  return window && [window.startMs, window.endMs].map((timeMs) => formatIsoTime(timeMs).slice(5, 16)).join(' to ');
}

describe('findWatchWindow', () => {
  it.each([
    [
      'spans the estimates of 10 and up around the peak',
      { '2027-04-12T15': 10, '2027-04-12T16': 30, '2027-04-12T17': 9 },
      '04-12T15:00 to 04-12T17:00',
    ],
    ['ends at sunset', { '2027-04-12T17': 20, '2027-04-12T18': 20 }, '04-12T17:00 to 04-12T18:47'],
    ['prefers the higher of two runs', { '2027-04-12T15': 20, '2027-04-12T17': 21 }, '04-12T17:00 to 04-12T18:00'],
    [
      'prefers the earlier of two equal runs',
      { '2027-04-12T15': 20, '2027-04-12T17': 20 },
      '04-12T15:00 to 04-12T16:00',
    ],
    ['ignores a finished peak', { '2027-04-12T13': 90, '2027-04-12T17': 10 }, '04-12T17:00 to 04-12T18:00'],
    ['is null below 10', { '2027-04-12T16': 9 }, null],
    ['is null when only tomorrow has a chance', { '2027-04-13T06': 50 }, null],
  ])('%s', (_name, values, expected) => {
    expect(formatWindow(findWatchWindow(createReadingFixture({ values }), NOW_MS))).toBe(expected);
  });

  it('spans Conditions scores of 30 and up, dry ones included', () => {
    const values = { '2027-04-12T16': 29, '2027-04-12T17': 30 };
    const reading = createReadingFixture({ mode: 'conditions', rain: false, values });

    expect(formatWindow(findWatchWindow(reading, NOW_MS))).toBe('04-12T17:00 to 04-12T18:00');
  });

  it.each([
    ['crosses midnight under the midnight sun', 'estimate', '06-21T21:00 to 06-21T23:00'],
    ['stops at midnight when the next day has another mode', 'conditions', '06-21T21:00 to 06-21T22:00'],
  ] as const)('%s', (_name, nextDayMode, expected) => {
    const reading = createReadingFixture({
      location: TROMSO,
      fetchedAtMs: JUNE_EVENING_MS,
      modeByDate: { '2027-06-22': nextDayMode },
      values: { '2027-06-21T21': 40, '2027-06-21T22': 60 },
    });

    expect(formatWindow(findWatchWindow(reading, JUNE_EVENING_MS))).toBe(expected);
  });

  it('lasts at most 24 hours where the sun is always low', () => {
    const location = { lat: 90, lon: 0, timeZone: 'UTC' };
    const reading = createReadingFixture({ location, fetchedAtMs: JUNE_EVENING_MS, defaultValue: 20 });

    expect(formatWindow(findWatchWindow(reading, JUNE_EVENING_MS))).toBe('06-21T20:00 to 06-22T20:00');
  });
});

describe('findNextChance', () => {
  it.each([
    ['is the first chance, not the best', { '2027-04-13T04': 3, '2027-04-14T16': 60 }, '04-13T04:31 to 04-13T05:00'],
    ['is null when every chance has finished', { '2027-04-12T14': 60 }, null],
  ])('%s', (_name, values, expected) => {
    expect(formatWindow(findNextChance(createReadingFixture({ values }), NOW_MS))).toBe(expected);
  });

  it('ignores dry Conditions scores', () => {
    expect(
      findNextChance(createReadingFixture({ mode: 'conditions', rain: false, defaultValue: 55 }), NOW_MS),
    ).toBeNull();
  });

  it('is null eight days after the fetch', () => {
    expect(findNextChance(createReadingFixture({ defaultValue: 55 }), Date.parse('2027-04-20T15:55Z'))).toBeNull();
  });
});
