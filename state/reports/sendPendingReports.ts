import { hasStatus } from '../../core/api/httpClient';
import { toReportPayload, type Report } from '../../core/reports/report';
import { selectIsOnline } from '../device/deviceSlice';
import type { AppThunk } from '../types';
import { reportsDeferred, reportSyncStateChanged, selectOldestPendingReport } from './reportsSlice';

/** Resolves with false when the report stays pending. It does so until a reply arrives, so a kill loses nothing. */
function sendReport(report: Report): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { reports, clock, getRequestSignal }) => {
    try {
      await reports.sendReport(toReportPayload(report), getRequestSignal());
      dispatch(reportSyncStateChanged({ id: report.id, syncState: 'sent' }));
      return true;
    } catch (error) {
      if (hasStatus(error, 429)) dispatch(reportsDeferred(clock.getNowMs() + (error.retryAfterMs ?? 0)));
      if (!hasStatus(error, 400)) return false;
      dispatch(reportSyncStateChanged({ id: report.id, syncState: 'failed' }));
      return true;
    }
  };
}

/** Sends the queue oldest first, and stops at the first report that stays pending. */
export function sendPendingReports(): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock, queues }) =>
    queues.reports(async () => {
      while (selectIsOnline(getState()) && clock.getNowMs() >= getState().reports.retryAtMs) {
        const report = selectOldestPendingReport(getState());
        if (!report || !(await dispatch(sendReport(report)))) return;
      }
    });
}

export function retryReport(reportId: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(reportSyncStateChanged({ id: reportId, syncState: 'pending' }));
    return dispatch(sendPendingReports());
  };
}
