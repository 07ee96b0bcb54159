import { formatTime } from '../../core/i18n/formatTime';
import type { Report } from '../../core/reports/report';
import { createFixedUtcOffsets, getLocalDate } from '../../core/time/localTime';
import { useTimeFormat } from '../forecast/useTimeFormat';

/** Returns a report's local date (YYYY-MM-DD) and its formatted time, in the zone of its place. */
export function useObservedTime({ observedAt, card }: Report): { date: string; time: string } {
  const timeFormat = useTimeFormat({ utcOffsets: createFixedUtcOffsets(card.utcOffsetMinutes) });
  const observedAtMs = Date.parse(observedAt);
  return { date: getLocalDate(observedAtMs, timeFormat.utcOffsets), time: formatTime(observedAtMs, timeFormat) };
}
