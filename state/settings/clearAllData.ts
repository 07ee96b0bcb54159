import { settingsStrings } from '../../core/i18n/settingsStrings';
import { dataCleared } from '../actions';
import { reconcileAlerts } from '../alerts/reconcileAlerts';
import { toastShown } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { selectInstallId } from './settingsSlice';

/** Needs no network: the server's subscriptions are deleted later, by `syncSubscriptions`. */
export function clearAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    context.abortRequests();
    dispatch(dataCleared({ previousInstallId: selectInstallId(getState()), installId: context.createUuid() }));
    dispatch(toastShown({ message: settingsStrings.dataCleared }));
    await context.flushStorage();
    await dispatch(reconcileAlerts());
    await context.notifications.dismissDelivered();
    context.photos.deleteAllPhotos();
  };
}
