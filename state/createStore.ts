import { configureStore, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { persistStore, type Persistor } from 'redux-persist';
import { commonStrings } from '../core/i18n/commonStrings';
import type { StoreServices } from '../core/sources/services';
import { checkAlerts } from './alerts/backgroundCheck';
import { deviceChanged, selectStorageStatus } from './device/deviceSlice';
import { readClockAndLocale } from './device/deviceThunks';
import { createListeners } from './listeners';
import { createPersistence } from './persistence';
import { toastShown } from './session/sessionSlice';
import { installIdCreated, selectInstallId } from './settings/settingsSlice';
import type { AppDispatch, RootState, ThunkContext } from './types';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Loads the stored state unless it is loaded, and sets the storage status. */
  openStorage: (options?: { discardUnreadable: boolean }) => Promise<void>;
  runBackgroundTask: () => Promise<void>;
}

export function createStore(services: StoreServices): AppStore {
  let persistor: Persistor | undefined;
  let requestController = new AbortController();
  const openQueue = pLimit(1);

  const context: ThunkContext = {
    ...services,
    queues: { alerts: pLimit(1), gateway: pLimit(1), reports: pLimit(1) },
    async flushStorage() {
      await persistor?.flush();
    },
    getRequestSignal: () => requestController.signal,
    abortRequests() {
      requestController.abort();
      requestController = new AbortController();
    },
  };
  const persistence = createPersistence(services.storage, () => {
    store.dispatch(toastShown({ message: commonStrings.saveFailed }));
  });
  const store = configureStore({
    reducer: persistence.rootReducer,
    // The two development checks would traverse every stored reading on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners()),
  });

  async function loadStoredState(discardUnreadable: boolean): Promise<void> {
    if (persistor) return;
    try {
      await persistence.loadRows(discardUnreadable);
    } catch {
      store.dispatch(deviceChanged({ storageStatus: 'failed' }));
      return;
    }
    await new Promise<void>((resolve) => {
      persistor = persistStore(store, null, resolve);
    });
    if (!selectInstallId(store.getState())) store.dispatch(installIdCreated(services.createUuid()));
    store.dispatch(readClockAndLocale());
    store.dispatch(deviceChanged({ storageStatus: 'ready' }));
  }

  const openStorage: AppStore['openStorage'] = (options) =>
    openQueue(loadStoredState, options?.discardUnreadable ?? false);

  async function runBackgroundTask(): Promise<void> {
    await openStorage();
    if (selectStorageStatus(store.getState()) !== 'ready') return;
    store.dispatch(readClockAndLocale());
    await store.dispatch(checkAlerts());
    await context.flushStorage();
  }

  return { ...store, openStorage, runBackgroundTask };
}
