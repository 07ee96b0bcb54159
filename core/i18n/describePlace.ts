import type { Place } from '../places/place';
import { formatAge, formatTime, type TimeFormat } from './formatTime';
import { joinDetails } from './formatValue';
import { placeStrings } from './placeStrings';

/** "Norway · 17:55", or "Near Oslo · located 3 h ago". `timeFormat` is undefined while the place's offset is unknown. */
export function describePlace(
  { region, nearestTown, locatedAt }: Place,
  nowMs: number,
  timeFormat: TimeFormat | undefined,
): string {
  if (!locatedAt) return joinDetails(region.split(', ').at(-1), timeFormat && formatTime(nowMs, timeFormat));
  return joinDetails(
    nearestTown && placeStrings.formatNear(nearestTown),
    placeStrings.formatLocated(formatAge(locatedAt, nowMs)),
  );
}
