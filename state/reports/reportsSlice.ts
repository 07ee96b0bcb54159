import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { reportSchema, type Report } from '../../core/reports/report';
import { dataCleared } from '../actions';

export const reportsStateSchema = z.object({
  /** Newest first. */
  items: z.array(reportSchema),
  /** The end of the server's last Retry-After delay. */
  retryAtMs: z.number(),
});

const initialState: z.infer<typeof reportsStateSchema> = { items: [], retryAtMs: 0 };

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportQueued(state, { payload }: PayloadAction<Report>) {
      state.items.unshift(payload);
    },
    reportSyncStateChanged(state, { payload }: PayloadAction<Pick<Report, 'id' | 'syncState'>>) {
      const report = state.items.find(({ id }) => id === payload.id);
      if (report) report.syncState = payload.syncState;
    },
    reportsDeferred(state, { payload: retryAtMs }: PayloadAction<number>) {
      state.retryAtMs = retryAtMs;
    },
  },
  extraReducers: (builder) => builder.addCase(dataCleared, () => initialState),
  selectors: {
    selectReports: (state) => state.items,
    selectReport: (state, reportId: string) => state.items.find(({ id }) => id === reportId),
    selectOldestPendingReport: (state) => state.items.findLast(({ syncState }) => syncState === 'pending'),
    selectPendingReportCount: (state) => state.items.filter(({ syncState }) => syncState === 'pending').length,
  },
});

export const { reportQueued, reportSyncStateChanged, reportsDeferred } = reportsSlice.actions;
export const { selectReports, selectReport, selectOldestPendingReport, selectPendingReportCount } =
  reportsSlice.selectors;
