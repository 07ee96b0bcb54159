import type { Interval, Reading } from '../api/readingSchemas';
import { floorToHour, formatIsoTime } from '../time/durations';
import { getLocalDate, getLocalDayRange } from '../time/localTime';
import { getSunGeometry } from './sunGeometry';

/** Returns the index of the interval that contains `timeMs`, or -1. */
export function findIntervalIndex(reading: Reading, timeMs: number): number {
  const hourStart = formatIsoTime(floorToHour(timeMs));
  return reading.intervals.findIndex(({ start }) => start === hourStart);
}

/**
 * Returns the interval that contains `timeMs`, narrowed to that minute: it has that minute's sun, and its value is 0
 * unless that sun is low. This is "now" on every screen. Returns null outside the reading.
 */
export function getIntervalAtMinute(reading: Reading, timeMs: number): Interval | null {
  const interval = reading.intervals[findIntervalIndex(reading, timeMs)];
  if (!interval) return null;

  const narrowed = { ...interval, ...getSunGeometry(reading, timeMs) };
  if (narrowed.lowSunRange || interval.value === null) return narrowed;
  return { ...narrowed, value: 0, memberHits: interval.memberHits === null ? null : 0 };
}

/** Lists the intervals that start on a local date. */
export function getDayIntervals(reading: Reading, date: string): Interval[] {
  const { startMs, endMs } = getLocalDayRange(date, reading.utcOffsets);
  // ISO times in UTC sort chronologically.
  const dayStart = formatIsoTime(startMs);
  const dayEnd = formatIsoTime(endMs);
  return reading.intervals.filter(({ start }) => start >= dayStart && start < dayEnd);
}

/** Lists now, then each later interval until the place's midnight. */
export function getTodayIntervals(reading: Reading, nowMs: number): Interval[] {
  const currentInterval = getIntervalAtMinute(reading, nowMs);
  const dayIntervals = getDayIntervals(reading, getLocalDate(nowMs, reading.utcOffsets));
  const laterIntervals = dayIntervals.filter(({ start }) => Date.parse(start) > nowMs);
  return currentInterval ? [currentInterval, ...laterIntervals] : laterIntervals;
}

export function hasLowSunAfter({ lowSunRange }: Interval, timeMs: number): boolean {
  return lowSunRange !== null && Date.parse(lowSunRange.end) > timeMs;
}

/** Returns the earliest interval with the highest value above 0, or null. The intervals must share a mode. */
export function findPeakInterval(intervals: readonly Interval[]): Interval | null {
  const peakValue = Math.max(0, ...intervals.map(({ value }) => value ?? 0));
  return peakValue > 0 ? (intervals.find(({ value }) => value === peakValue) ?? null) : null;
}
