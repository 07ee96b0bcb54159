import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getMinuteOfDay, type UtcOffsets } from '../time/localTime';

const MAX_OBSERVATION_AGE_MS = 3 * HOUR_MS;

/** Returns the latest time within the last three hours at which the local clock read `minuteOfDay`, or null. */
export function resolveObservedTimeMs(minuteOfDay: number, nowMs: number, utcOffsets: UtcOffsets): number | null {
  for (let timeMs = nowMs; timeMs >= nowMs - MAX_OBSERVATION_AGE_MS; timeMs -= MINUTE_MS) {
    if (getMinuteOfDay(timeMs, utcOffsets) === minuteOfDay) return timeMs;
  }
  return null;
}
