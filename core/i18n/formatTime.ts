import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '../time/durations';
import { countDaysBetween, getLocalDate, getMinuteOfDay, type UtcOffsets } from '../time/localTime';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'January February March April May June July August September October November December'.split(' ');
const RELATIVE_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** A place's zone with the phone's clock style. */
export interface TimeFormat {
  utcOffsets: UtcOffsets;
  is24Hour: boolean;
}

/** "17:05" or "5:05 PM", with a no-break space. */
export function formatMinuteOfDay(minuteOfDay: number, is24Hour: boolean): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  if (is24Hour) return `${String(hour).padStart(2, '0')}:${minutes}`;
  return `${hour % 12 || 12}:${minutes}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}

/** Parses "HH:mm". */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function formatTime(timeMs: number, { utcOffsets, is24Hour }: TimeFormat): string {
  return formatMinuteOfDay(getMinuteOfDay(timeMs, utcOffsets), is24Hour);
}

/** Like `formatTime`, but "5 PM" on the hour. */
export function formatShortTime(timeMs: number, format: TimeFormat): string {
  return formatTime(timeMs, format).replace(':00\u00A0', '\u00A0');
}

/** "17" or "5p", for a chart axis. */
export function formatAxisHour(hour: number, is24Hour: boolean): string {
  return is24Hour ? String(hour).padStart(2, '0') : `${hour % 12 || 12}${hour < 12 ? 'a' : 'p'}`;
}

/** "17:00–20:42", "5–8:42 PM" or "11 AM–1 PM". */
export function formatTimeRange({ startMs, endMs }: TimeRange, format: TimeFormat): string {
  const start = formatShortTime(startMs, format);
  const end = formatShortTime(endMs, format);
  const sharesPeriod = !format.is24Hour && start.slice(-2) === end.slice(-2) && endMs - startMs < 12 * HOUR_MS;
  return `${sharesPeriod ? start.slice(0, -3) : start}–${end}`;
}

export function formatWeekday(date: string): string {
  return WEEKDAYS[new Date(date).getUTCDay()] ?? '';
}

export function formatShortWeekday(date: string): string {
  return formatWeekday(date).slice(0, 3);
}

function formatMonth(date: string): string {
  return MONTHS[new Date(date).getUTCMonth()] ?? '';
}

/** "12 April" */
export function formatDate(date: string): string {
  return `${new Date(date).getUTCDate()} ${formatMonth(date)}`;
}

/** "12 Apr" */
export function formatShortDate(date: string): string {
  return `${new Date(date).getUTCDate()} ${formatMonth(date).slice(0, 3)}`;
}

/** "Monday 12 April" */
export function formatWeekdayAndDate(date: string): string {
  return `${formatWeekday(date)} ${formatDate(date)}`;
}

/** "12 April 2027" */
export function formatDateAndYear(date: string): string {
  return `${formatDate(date)} ${date.slice(0, 4)}`;
}

/** "yesterday", "today", "tomorrow", a weekday within the next week, or else a date. */
export function formatRelativeDay(timeMs: number, nowMs: number, { utcOffsets }: TimeFormat): string {
  const date = getLocalDate(timeMs, utcOffsets);
  const dayCount = countDaysBetween(getLocalDate(nowMs, utcOffsets), date);
  return RELATIVE_DAYS[dayCount] ?? (dayCount > 0 && dayCount < 7 ? formatWeekday(date) : formatDate(date));
}

/** "today at 17:10" */
export function formatDayAtTime(timeMs: number, nowMs: number, format: TimeFormat): string {
  return `${formatRelativeDay(timeMs, nowMs, format)} at ${formatTime(timeMs, format)}`;
}

/** "17:10" today, and "yesterday at 17:10" on any other day. */
export function formatDayAndTime(timeMs: number, nowMs: number, format: TimeFormat): string {
  const isToday = getLocalDate(timeMs, format.utcOffsets) === getLocalDate(nowMs, format.utcOffsets);
  return isToday ? formatTime(timeMs, format) : formatDayAtTime(timeMs, nowMs, format);
}

export function formatAge(isoTime: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(isoTime);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
