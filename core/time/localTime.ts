import { DAY_MS, MINUTE_MS, type TimeRange } from './durations';

/** An offset from UTC that applies from `start` until the next entry. */
export interface UtcOffset {
  start: string;
  offsetMinutes: number;
}

/** Ordered by `start`. The first entry also applies to earlier times. */
export type UtcOffsets = readonly UtcOffset[];

/** Every zone's offset, and so every local midnight, is a multiple of 15 minutes. */
export const OFFSET_STEP_MS = 15 * MINUTE_MS;

export function createFixedUtcOffsets(offsetMinutes: number): UtcOffsets {
  return [{ start: '1970-01-01T00:00:00Z', offsetMinutes }];
}

/** Returns a Date whose UTC fields hold the local wall-clock time. */
export function getWallClock(timeMs: number, utcOffsets: UtcOffsets): Date {
  const offset = utcOffsets.findLast(({ start }) => Date.parse(start) <= timeMs) ?? utcOffsets[0];
  if (!offset) throw new RangeError('utcOffsets must not be empty');
  return new Date(timeMs + offset.offsetMinutes * MINUTE_MS);
}

/** Returns the local date as YYYY-MM-DD. */
export function getLocalDate(timeMs: number, utcOffsets: UtcOffsets): string {
  return getWallClock(timeMs, utcOffsets).toISOString().slice(0, 10);
}

export function getMinuteOfDay(timeMs: number, utcOffsets: UtcOffsets): number {
  const wallClock = getWallClock(timeMs, utcOffsets);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** A day starts at midnight under one of the offsets, or at an offset change that skips midnight. */
function getLocalDayStartMs(date: string, utcOffsets: UtcOffsets): number {
  const candidates = utcOffsets.map(({ offsetMinutes }) => Date.parse(date) - offsetMinutes * MINUTE_MS);
  return Math.min(...candidates.filter((timeMs) => getLocalDate(timeMs, utcOffsets) === date));
}

export function getLocalDayRange(date: string, utcOffsets: UtcOffsets): TimeRange {
  return { startMs: getLocalDayStartMs(date, utcOffsets), endMs: getLocalDayStartMs(addDays(date, 1), utcOffsets) };
}
