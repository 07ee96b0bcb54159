import { z } from 'zod';
import { floorToMinute, MINUTE_MS } from '../time/durations';
import { createFixedUtcOffsets, getMinuteOfDay } from '../time/localTime';

const MINUTES_PER_DAY = 24 * 60;
const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

/** Minutes after midnight in the phone's zone. The end is exclusive, and may precede the start. */
export const quietHoursSchema = z.object({
  isEnabled: z.boolean(),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});

export type QuietHours = z.infer<typeof quietHoursSchema>;

export interface QuietSchedule {
  quietHours: QuietHours;
  getUtcOffsetMinutes: (timeMs: number) => number;
}

function countMinutesUntil(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Counts wall-clock minutes; 0 outside quiet hours. */
function countRemainingQuietMinutes(timeMs: number, { quietHours, getUtcOffsetMinutes }: QuietSchedule): number {
  const { isEnabled, startMinute, endMinute } = quietHours;
  const minuteOfDay = getMinuteOfDay(timeMs, createFixedUtcOffsets(getUtcOffsetMinutes(timeMs)));
  const remainingMinutes = countMinutesUntil(minuteOfDay, endMinute);
  return isEnabled && remainingMinutes <= countMinutesUntil(startMinute, endMinute) ? remainingMinutes : 0;
}

/** Returns `timeMs`, or the end of the quiet hours that contain it. */
export function deferPastQuietHours(timeMs: number, schedule: QuietSchedule): number {
  const remainingMinutes = countRemainingQuietMinutes(timeMs, schedule);
  if (remainingMinutes === 0) return timeMs;
  // Steps of at most an hour keep the result right across a daylight saving change.
  return deferPastQuietHours(floorToMinute(timeMs) + Math.min(remainingMinutes, 60) * MINUTE_MS, schedule);
}
