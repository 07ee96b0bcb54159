import type { Place } from '../../core/places/place';
import { createReport } from '../../core/reports/report';
import { selectReading } from '../readings/readingSelectors';
import { selectInstallId } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { reportQueued, selectReport } from './reportsSlice';
import { sendPendingReports } from './sendPendingReports';

export interface ReportDraft {
  /** Created once per form, so that a repeated submission queues one report. */
  id: string;
  place: Place;
  seen: boolean;
  observedAtMs: number;
  photoUri: string | null;
}

export type SubmitFailure = 'noValue' | 'photo';

/** Stores the report and starts sending it. Resolves with the cause when it cannot be stored. */
export function submitReport({ photoUri, ...draft }: ReportDraft): AppThunk<Promise<SubmitFailure | null>> {
  return async (dispatch, getState, { photos, flushStorage }) => {
    const reading = selectReading(getState(), draft.place.id);
    const installId = selectInstallId(getState());
    const report = reading && createReport({ ...draft, installId, reading, hasPhoto: photoUri !== null });
    if (!report) return 'noValue';

    try {
      if (photoUri) await photos.storePhoto(report.id, photoUri);
    } catch {
      return 'photo';
    }
    if (!selectReport(getState(), report.id)) dispatch(reportQueued(report));
    await flushStorage();
    void dispatch(sendPendingReports());
    return null;
  };
}
