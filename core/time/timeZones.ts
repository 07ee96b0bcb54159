// For the server only: Hermes on iOS rejects some valid zones, so the phone uses a reading's `utcOffsets`.
import { DAY_MS, floorToHour, formatIsoTime, type TimeRange } from './durations';
import { OFFSET_STEP_MS, type UtcOffset } from './localTime';

/** From Node 22 on, Intl also accepts offsets such as "+01:07", which are not zones. */
const ZONE_NAME_PATTERN = /^[A-Za-z][\w/+-]*$/;

const formatterByZone = new Map<string, Intl.DateTimeFormat>();

function getOffsetFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive; a lower-case key bounds the cache to one entry per zone.
  const key = timeZone.toLowerCase();
  const formatter =
    formatterByZone.get(key) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  formatterByZone.set(key, formatter);
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  if (!ZONE_NAME_PATTERN.test(timeZone)) return false;
  try {
    getOffsetFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getUtcOffsetMinutes(timeZone: string, timeMs: number): number {
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(getOffsetFormatter(timeZone).format(timeMs));
  if (!match) return 0;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Lists the offsets of `timeZone` that cover the range. */
export function getUtcOffsets(timeZone: string, { startMs, endMs }: TimeRange): UtcOffset[] {
  let timeMs = floorToHour(startMs);
  let offsetMinutes = getUtcOffsetMinutes(timeZone, timeMs);
  const utcOffsets = [{ start: formatIsoTime(timeMs), offsetMinutes }];

  while (timeMs < endMs) {
    if (getUtcOffsetMinutes(timeZone, timeMs + DAY_MS) === offsetMinutes) {
      timeMs += DAY_MS;
      continue;
    }
    while (getUtcOffsetMinutes(timeZone, timeMs) === offsetMinutes) timeMs += OFFSET_STEP_MS;
    offsetMinutes = getUtcOffsetMinutes(timeZone, timeMs);
    utcOffsets.push({ start: formatIsoTime(timeMs), offsetMinutes });
  }
  return utcOffsets;
}
