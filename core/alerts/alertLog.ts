import { z } from 'zod';
import type { AlertForecast, AlertWindow } from '../api/alertSchemas';
import { isoTimeSchema } from '../api/commonSchemas';
import { DAY_MS } from '../time/durations';

/** Written on scheduling; it counts as sent once `sentAt` has passed. */
export const alertLogEntrySchema = z.object({
  placeId: z.string(),
  intervalStart: isoTimeSchema,
  windowEnd: isoTimeSchema,
  sentAt: isoTimeSchema,
  notificationId: z.string(),
});

export type AlertLogEntry = z.infer<typeof alertLogEntrySchema>;

/** A window that overlaps or touches a logged one is the same window. */
export function isSameWindow(entry: AlertLogEntry, placeId: string, { start, end }: AlertWindow): boolean {
  return entry.placeId === placeId && start <= entry.windowEnd && end >= entry.intervalStart;
}

/**
 * Returns the sent entries whose window ended less than a day ago. Each is extended to the end of its window in
 * `forecasts`, so that a window that drifts later over several refreshes stays the same window.
 */
export function getSentEntries(
  log: readonly AlertLogEntry[],
  forecasts: readonly AlertForecast[],
  nowMs: number,
): AlertLogEntry[] {
  return log
    .filter(({ sentAt, windowEnd }) => Date.parse(sentAt) <= nowMs && Date.parse(windowEnd) > nowMs - DAY_MS)
    .map((entry) => {
      const windows = forecasts.find(({ placeId }) => placeId === entry.placeId)?.windows ?? [];
      const lastWindow = windows.findLast((window) => isSameWindow(entry, entry.placeId, window));
      return lastWindow && lastWindow.end > entry.windowEnd ? { ...entry, windowEnd: lastWindow.end } : entry;
    });
}
