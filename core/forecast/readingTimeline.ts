import type { ReadingLocation } from '../api/readingSchemas';
import { sampleSunForHour, type SunSample } from '../solar/lowSun';
import { DAY_MS, floorToHour, HOUR_MS, type TimeRange } from '../time/durations';
import { addDays, getLocalDate, getLocalDayRange, type UtcOffset } from '../time/localTime';
import { getUtcOffsets } from '../time/timeZones';

export const FORECAST_DAY_COUNT = 7;

/** A report can be dated up to three hours back, and needs the value shown then. */
const PAST_HOUR_COUNT = 3;

export interface TimelineHour {
  startMs: number;
  sun: SunSample;
}

export interface TimelineDay {
  date: string;
  hours: TimelineHour[];
}

export interface ReadingTimeline extends TimeRange {
  utcOffsets: UtcOffset[];
  days: TimelineDay[];
}

/** Lists a reading's UTC hours, grouped by the local date on which each starts. */
export function createReadingTimeline(location: ReadingLocation, nowMs: number): ReadingTimeline {
  const startMs = floorToHour(nowMs) - PAST_HOUR_COUNT * HOUR_MS;
  const utcOffsets = getUtcOffsets(location.timeZone, { startMs, endMs: nowMs + (FORECAST_DAY_COUNT + 1) * DAY_MS });
  const lastDate = addDays(getLocalDate(nowMs, utcOffsets), FORECAST_DAY_COUNT - 1);

  const days: TimelineDay[] = [];
  let hourStartMs = startMs;
  for (let date = getLocalDate(startMs, utcOffsets); date <= lastDate; date = addDays(date, 1)) {
    const dayEndMs = getLocalDayRange(date, utcOffsets).endMs;
    const hours: TimelineHour[] = [];
    for (; hourStartMs < dayEndMs; hourStartMs += HOUR_MS) {
      hours.push({ startMs: hourStartMs, sun: sampleSunForHour(location, hourStartMs) });
    }
    days.push({ date, hours });
  }
  return { startMs, endMs: hourStartMs, utcOffsets, days };
}
