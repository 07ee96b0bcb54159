import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../core/settings/settings';
import { dataCleared } from '../actions';

/** `installId` is empty only until the store first opens. */
export const settingsStateSchema = settingsSchema.extend({ installId: z.string() });

const initialState: z.infer<typeof settingsStateSchema> = { ...DEFAULT_SETTINGS, installId: '' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
    installIdCreated: (state, { payload }: PayloadAction<string>) => ({ ...state, installId: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(dataCleared, (_state, { payload }) => ({ ...initialState, installId: payload.installId })),
  selectors: {
    selectInstallId: (state) => state.installId,
    selectQuietHours: (state) => state.quietHours,
    selectThemeSetting: (state) => state.theme,
  },
});

export const { settingsChanged, installIdCreated } = settingsSlice.actions;
export const { selectInstallId, selectQuietHours, selectThemeSetting } = settingsSlice.selectors;
