import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { alertLogEntrySchema, type AlertLogEntry } from '../../core/alerts/alertLog';
import { alertForecastsSchema, type AlertForecast } from '../../core/api/alertSchemas';
import { dataCleared, placeDeleted } from '../actions';

export const alertsStateSchema = z.object({
  log: z.array(alertLogEntrySchema),
  serverForecasts: alertForecastsSchema,
  /** By place id, the serialised settings that the gateway confirmed; null when it may hold any settings. */
  subscriptions: z.record(z.string(), z.string().nullable()),
  /** Cleared installs whose registration the server has yet to delete. */
  clearedInstallIds: z.array(z.string()),
});

const initialState: z.infer<typeof alertsStateSchema> = {
  log: [],
  serverForecasts: [],
  subscriptions: {},
  clearedInstallIds: [],
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertLogReplaced(state, { payload }: PayloadAction<AlertLogEntry[]>) {
      state.log = payload;
    },
    serverForecastsReceived(state, { payload }: PayloadAction<AlertForecast[]>) {
      state.serverForecasts = payload;
    },
    subscriptionChanged(state, { payload }: PayloadAction<{ placeId: string; settings: string | null }>) {
      state.subscriptions[payload.placeId] = payload.settings;
    },
    subscriptionCancelled(state, { payload: placeId }: PayloadAction<string>) {
      delete state.subscriptions[placeId];
    },
    installUnregistered(state, { payload }: PayloadAction<string>) {
      state.clearedInstallIds = state.clearedInstallIds.filter((installId) => installId !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(placeDeleted, (state, { payload }) => {
        state.serverForecasts = state.serverForecasts.filter(({ placeId }) => placeId !== payload);
      })
      .addCase(dataCleared, (state, { payload }) => ({
        ...initialState,
        clearedInstallIds: [...state.clearedInstallIds, payload.previousInstallId],
      })),
});

export const {
  alertLogReplaced,
  serverForecastsReceived,
  subscriptionChanged,
  subscriptionCancelled,
  installUnregistered,
} = alertsSlice.actions;
