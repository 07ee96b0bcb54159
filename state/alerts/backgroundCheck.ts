import type { AppThunk } from '../types';
import { selectAlertPlaces } from './alertSelectors';
import { reconcileAlerts } from './reconcileAlerts';
import { collectServerForecasts, syncSubscriptions } from './syncSubscriptions';

/** Keeps the background task registered only while a place has alerts on. */
export function updateBackgroundTask(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { backgroundTask, queues }) =>
    queues.alerts(() => backgroundTask.setEnabled(selectAlertPlaces(getState()).length > 0));
}

/** Updates alerts without fetching readings. Its request also keeps the subscriptions from expiring. */
export function checkAlerts(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(syncSubscriptions());
    await dispatch(collectServerForecasts());
    await dispatch(reconcileAlerts());
  };
}
