import { alertStrings } from '../../core/i18n/alertStrings';
import { deviceChanged } from '../device/deviceSlice';
import { placeChanged } from '../places/placesSlice';
import { alertFailureChanged } from '../session/sessionSlice';
import type { AppThunk } from '../types';

function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { notifications }) => {
    const hasNotificationPermission = await notifications.requestPermission();
    dispatch(deviceChanged({ hasNotificationPermission }));
    dispatch(alertFailureChanged(hasNotificationPermission ? null : 'permissionDenied'));
    return hasNotificationPermission;
  };
}

export function setAlertEnabled(placeId: string, alertEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (alertEnabled && !(await dispatch(requestNotificationPermission()))) return;
    dispatch(placeChanged({ id: placeId, alertEnabled }));
  };
}

/** Delivers at once, and stays out of the alert log. */
export function sendTestAlert(placeId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications, clock }) => {
    if (!(await dispatch(requestNotificationPermission()))) return;
    await notifications.scheduleNotification({ id: 'test', placeId, fireAtMs: clock.getNowMs(), ...alertStrings.test });
  };
}
