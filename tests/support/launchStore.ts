import { beforeEach, vi } from 'vitest';
import type { StoreServices } from '../../core/sources/services';
import { createStore } from '../../state/createStore';
import { startForegroundWork } from '../../state/device/deviceThunks';
import { NOW_MS } from './locations';

beforeEach(() => {
  vi.useFakeTimers({ now: NOW_MS });
  return () => void vi.useRealTimers();
});

/** The default is long enough for pending promises and storage writes. */
export async function advanceTime(durationMs = 100): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Starts a store as the root layout does. */
export async function launchStore(services: StoreServices) {
  const store = createStore(services);
  await store.openStorage();
  const closeApp = store.dispatch(startForegroundWork());
  await advanceTime();
  return { ...store, closeApp };
}
