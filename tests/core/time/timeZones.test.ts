import { describe, expect, it } from 'vitest';
import { getUtcOffsetMinutes, getUtcOffsets, isValidTimeZone } from '../../../core/time/timeZones';
import { NOW_MS } from '../../support/locations';

describe('isValidTimeZone', () => {
  it.each(['UTC', 'Europe/Oslo', 'America/Port-au-Prince', 'America/Argentina/Buenos_Aires', 'Etc/GMT+12'])(
    'accepts %s',
    (timeZone) => {
      expect(isValidTimeZone(timeZone)).toBe(true);
    },
  );

  it.each(['', 'Europe/Bergen', '+01:07'])('rejects "%s"', (timeZone) => {
    expect(isValidTimeZone(timeZone)).toBe(false);
  });
});

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['UTC', 0],
    ['Asia/Kathmandu', 345],
    ['America/St_Johns', -150],
    ['Pacific/Kiritimati', 840],
  ])('gives %s an offset of %i minutes in April', (timeZone, expected) => {
    expect(getUtcOffsetMinutes(timeZone, NOW_MS)).toBe(expected);
  });
});

describe('getUtcOffsets', () => {
  it('finds a change that is not on a whole UTC hour', () => {
    const range = { startMs: Date.parse('2027-09-30T10:20Z'), endMs: Date.parse('2027-10-07T00:00Z') };

    expect(getUtcOffsets('Australia/Lord_Howe', range)).toEqual([
      { start: '2027-09-30T10:00:00Z', offsetMinutes: 630 },
      { start: '2027-10-02T15:30:00Z', offsetMinutes: 660 },
    ]);
  });
});
