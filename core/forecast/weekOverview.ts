import type { Interval, Reading } from '../api/readingSchemas';
import { getWallClock, type UtcOffsets } from '../time/localTime';
import { isRainbowPossible } from './chance';
import type { DaySummary } from './daySummaries';
import { getSunPhase } from './sunGeometry';

export function getLocalHour({ start }: Interval, utcOffsets: UtcOffsets): number {
  return getWallClock(Date.parse(start), utcOffsets).getUTCHours();
}

/** Lists the local hours from the week's earliest daylight to its latest; none in polar night. */
export function listDaylightHours({ intervals, utcOffsets }: Reading): number[] {
  const hours = intervals
    .filter((interval) => getSunPhase(interval) !== 'down')
    .map((interval) => getLocalHour(interval, utcOffsets));
  if (hours.length === 0) return [];
  const firstHour = Math.min(...hours);
  return Array.from({ length: Math.max(...hours) - firstHour + 1 }, (_, index) => firstHour + index);
}

/** Returns the day with the highest estimate, and the earliest of equals. Conditions scores are not ranked. */
export function findBestEstimateDay<Day extends DaySummary>(days: readonly Day[]): (Day & { peak: Interval }) | null {
  const candidates = days.filter(
    (day): day is Day & { peak: Interval } => day.peak?.mode === 'estimate' && isRainbowPossible(day.peak),
  );
  candidates.sort(
    ({ peak: first }, { peak: second }) =>
      (second.value ?? 0) - (first.value ?? 0) || Date.parse(first.start) - Date.parse(second.start),
  );
  return candidates[0] ?? null;
}
