import type { AlertForecast, AlertWindow } from '../api/alertSchemas';
import type { Place } from '../places/place';
import { HOUR_MS } from '../time/durations';
import { isSameWindow, type AlertLogEntry } from './alertLog';
import { deferPastQuietHours, type QuietSchedule } from './quietHours';

/** iOS keeps 64 pending notifications. */
const MAX_PLANNED_ALERTS = 60;

export interface AlertTarget {
  place: Place;
  forecast: AlertForecast;
}

export interface PlannedAlert extends AlertTarget {
  window: AlertWindow;
  fireAtMs: number;
}

interface PlanContext extends QuietSchedule {
  sentEntries: readonly AlertLogEntry[];
  nowMs: number;
}

/** Returns the earliest permitted time that still precedes a qualifying minute, or null. */
function findFireTimeMs({ qualifyingRanges }: AlertWindow, leadMs: number, context: PlanContext): number | null {
  for (const { start, end } of qualifyingRanges) {
    const fireAtMs = deferPastQuietHours(Math.max(context.nowMs, Date.parse(start) - leadMs), context);
    if (fireAtMs < Date.parse(end)) return fireAtMs;
  }
  return null;
}

/** Times one alert for each window that has not had one, earliest first. */
export function planAlerts(targets: readonly AlertTarget[], context: PlanContext): PlannedAlert[] {
  const alerts = targets.flatMap(({ place, forecast }) =>
    forecast.windows.flatMap((window) => {
      if (context.sentEntries.some((entry) => isSameWindow(entry, place.id, window))) return [];
      const fireAtMs = findFireTimeMs(window, place.alertLeadHours * HOUR_MS, context);
      return fireAtMs === null ? [] : { place, forecast, window, fireAtMs };
    }),
  );
  return alerts.sort((first, second) => first.fireAtMs - second.fireAtMs).slice(0, MAX_PLANNED_ALERTS);
}
