import type { Unsubscribe } from '../../core/sources/deviceSources';
import { MINUTE_MS } from '../../core/time/durations';
import { checkAlerts, updateBackgroundTask } from '../alerts/backgroundCheck';
import { labelDevicePlace } from '../places/locateDevice';
import { refreshActiveReadingIfDue, refreshAllReadings } from '../readings/refreshReadings';
import { sendPendingReports } from '../reports/sendPendingReports';
import type { AppThunk } from '../types';
import { clockRead, deviceChanged, selectIsOnline } from './deviceSlice';

export function readClockAndLocale(): AppThunk {
  return (dispatch, _getState, { clock, getLocale }) => {
    dispatch(clockRead(clock.getNowMs()));
    dispatch(deviceChanged({ locale: getLocale() }));
  };
}

/** Runs on launch, foreground and reconnect. */
function synchronizeApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { network, notifications }) => {
    dispatch(readClockAndLocale());
    const [isOnline, hasNotificationPermission] = await Promise.all([
      network.isOnline(),
      notifications.hasPermission(),
    ]);
    dispatch(deviceChanged({ isOnline, hasNotificationPermission }));
    await Promise.all([
      // Readings come first, so that no alert is sent from a forecast that is about to be replaced.
      dispatch(refreshAllReadings()).then(() => dispatch(checkAlerts())),
      dispatch(sendPendingReports()),
      dispatch(labelDevicePlace()),
      dispatch(updateBackgroundTask()),
    ]);
  };
}

/** Advances `nowMs` at the start of each minute, and starts the work that has become due. */
function startClock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { clock }) => {
    const scheduleTick = (): ReturnType<typeof setTimeout> =>
      setTimeout(handleTick, MINUTE_MS - (clock.getNowMs() % MINUTE_MS));

    function handleTick(): void {
      timer = scheduleTick();
      dispatch(clockRead(clock.getNowMs()));
      void dispatch(refreshActiveReadingIfDue());
      void dispatch(sendPendingReports());
    }

    let timer = scheduleTick();
    return () => clearTimeout(timer);
  };
}

/** Starts everything that runs while the app is on screen. Storage must be open. */
export function startForegroundWork(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { network, lifecycle }) => {
    const subscriptions = [
      dispatch(startClock()),
      lifecycle.addForegroundListener(() => void dispatch(synchronizeApp())),
      network.addChangeListener((isOnline) => {
        const hasReconnected = isOnline && !selectIsOnline(getState());
        dispatch(deviceChanged({ isOnline }));
        if (hasReconnected) void dispatch(synchronizeApp());
      }),
    ];
    void dispatch(synchronizeApp());
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
