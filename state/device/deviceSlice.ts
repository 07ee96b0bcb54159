import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../../core/sources/deviceSources';
import { floorToMinute } from '../../core/time/durations';

/** Mirrors the phone's state, so that selectors stay pure. Not persisted. */
interface DeviceState {
  storageStatus: 'loading' | 'ready' | 'failed';
  nowMs: number;
  locale: Locale;
  isOnline: boolean;
  hasNotificationPermission: boolean;
}

const initialState: DeviceState = {
  storageStatus: 'loading',
  nowMs: 0,
  locale: { timeZone: 'UTC', is24Hour: true, distanceUnit: 'km' },
  isOnline: true,
  hasNotificationPermission: true,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, { payload }: PayloadAction<Partial<Omit<DeviceState, 'nowMs'>>>) {
      Object.assign(state, payload);
    },
    /** Keeps whole minutes, so that screens render at most once a minute for the clock. */
    clockRead(state, { payload: timeMs }: PayloadAction<number>) {
      state.nowMs = floorToMinute(timeMs);
    },
  },
  selectors: {
    selectNowMs: (state) => state.nowMs,
    selectIsOnline: (state) => state.isOnline,
    selectStorageStatus: (state) => state.storageStatus,
  },
});

export const { deviceChanged, clockRead } = deviceSlice.actions;
export const { selectNowMs, selectIsOnline, selectStorageStatus } = deviceSlice.selectors;

/** For selectors that depend on the time, whose unbounded cache would grow with every tick. */
export const CLOCK_SELECTOR_OPTIONS = { memoizeOptions: { maxSize: 100 } };
