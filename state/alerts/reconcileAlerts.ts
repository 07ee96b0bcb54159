import { shallowEqual } from 'react-redux';
import { getSentEntries, type AlertLogEntry } from '../../core/alerts/alertLog';
import { createAlertNotification } from '../../core/alerts/createAlertNotification';
import { planAlerts } from '../../core/alerts/planAlerts';
import type { Clock } from '../../core/sources/deviceSources';
import type { LocalNotification } from '../../core/sources/notificationCenter';
import { formatIsoTime } from '../../core/time/durations';
import { clockRead, deviceChanged, selectNowMs } from '../device/deviceSlice';
import { selectPlace } from '../places/placeSelectors';
import { selectDisplayFormat } from '../settings/settingsSelectors';
import { selectQuietHours } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../types';
import { selectAlertTargets } from './alertSelectors';
import { alertLogReplaced } from './alertsSlice';

interface AlertSchedule {
  notifications: LocalNotification[];
  /** The sent entries, then one entry per notification. */
  log: AlertLogEntry[];
}

function createAlertSchedule(state: RootState, { getUtcOffsetMinutes }: Clock): AlertSchedule {
  const nowMs = selectNowMs(state);
  // Without permission nothing is delivered, so nothing may be logged as sent.
  const targets = state.device.hasNotificationPermission ? selectAlertTargets(state) : [];
  const forecasts = targets.map(({ forecast }) => forecast);
  const sentEntries = getSentEntries(state.alerts.log, forecasts, nowMs);
  const alerts = planAlerts(targets, { nowMs, sentEntries, quietHours: selectQuietHours(state), getUtcOffsetMinutes });

  const schedule: AlertSchedule = { notifications: [], log: [...sentEntries] };
  for (const alert of alerts) {
    const notification = createAlertNotification(alert, selectDisplayFormat(state));
    schedule.notifications.push(notification);
    schedule.log.push({
      placeId: alert.place.id,
      intervalStart: alert.window.start,
      windowEnd: alert.window.end,
      sentAt: formatIsoTime(alert.fireAtMs),
      notificationId: notification.id,
    });
  }
  return schedule;
}

/** Android's alarms are inexact, so a notification logged as sent stays scheduled until its window ends. */
function shouldStayScheduled(state: RootState, { id }: LocalNotification): boolean {
  const entry = state.alerts.log.find(({ notificationId }) => notificationId === id);
  if (!entry || Date.parse(entry.windowEnd) <= selectNowMs(state)) return false;
  return selectPlace(state, entry.placeId)?.alertEnabled ?? false;
}

/** A notification that the system rejects leaves the log, so that the next run plans it again. */
function scheduleNotification(notification: LocalNotification): AppThunk<Promise<void>> {
  return (dispatch, getState, { notifications }) =>
    notifications.scheduleNotification(notification).catch(() => {
      const { log } = getState().alerts;
      dispatch(alertLogReplaced(log.filter(({ notificationId }) => notificationId !== notification.id)));
    });
}

/** The only code that schedules or withdraws alerts and writes the alert log. Runs never overlap. */
export function reconcileAlerts(): AppThunk<Promise<void>> {
  return (dispatch, getState, { notifications, clock, queues, flushStorage }) =>
    queues.alerts(async () => {
      const hasNotificationPermission = await notifications.hasPermission();
      const scheduled = await notifications.listScheduled();
      dispatch(deviceChanged({ hasNotificationPermission }));
      dispatch(clockRead(clock.getNowMs()));

      const schedule = createAlertSchedule(getState(), clock);
      if (JSON.stringify(schedule.log) !== JSON.stringify(getState().alerts.log)) {
        // Stored before scheduling, so that a kill in between cannot repeat an alert.
        dispatch(alertLogReplaced(schedule.log));
        await flushStorage();
      }

      for (const notification of scheduled) {
        if (!shouldStayScheduled(getState(), notification)) await notifications.cancelNotification(notification.id);
      }
      for (const notification of schedule.notifications) {
        const isScheduled = scheduled.some((existing) => shallowEqual(existing, notification));
        if (!isScheduled) await dispatch(scheduleNotification(notification));
      }
    });
}
