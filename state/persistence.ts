import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, type PersistedState } from 'redux-persist';
import { z } from 'zod';
import { TEMPORARY_PLACE_ID } from '../core/places/place';
import type { KeyValueStorage } from '../core/sources/deviceSources';
import { alertsStateSchema } from './alerts/alertsSlice';
import { boardStateSchema } from './board/boardSlice';
import { placesStateSchema } from './places/placesSlice';
import { readingsStateSchema } from './readings/readingsSlice';
import { reducers } from './reducers';
import { reportsStateSchema } from './reports/reportsSlice';
import { settingsStateSchema } from './settings/settingsSlice';
import type { RootState } from './types';

const FORMAT_VERSION = 1;

/** Each slice has its own storage row. A cache can be fetched again, so an unreadable one is discarded. */
const ROWS = [
  { key: 'places', schema: placesStateSchema, isCache: false },
  { key: 'settings', schema: settingsStateSchema, isCache: false },
  { key: 'reports', schema: reportsStateSchema, isCache: false },
  { key: 'alerts', schema: alertsStateSchema, isCache: false },
  { key: 'readings', schema: readingsStateSchema, isCache: true },
  { key: 'board', schema: boardStateSchema, isCache: true },
] as const;

const versionedRowSchema = z.looseObject({ _persist: z.object({ version: z.literal(FORMAT_VERSION) }) });

interface Persistence {
  rootReducer: Reducer<RootState>;
  /** Rejects when a row of user data is unreadable, unless `discardUnreadable` is set. */
  loadRows: (discardUnreadable: boolean) => Promise<void>;
}

/**
 * redux-persist overwrites a row with the initial state after a failed read. So `loadRows` reads and validates every
 * row first, and the persistor must start only after it resolves.
 */
export function createPersistence(storage: KeyValueStorage, onWriteFailure: () => void): Persistence {
  const loadedRows = new Map<string, unknown>();

  async function readRow({ key, schema }: (typeof ROWS)[number]): Promise<unknown> {
    const row = await getStoredState({ key, storage });
    if (!row) return undefined;
    const { _persist, ...slice } = versionedRowSchema.parse(row);
    return { ...schema.parse(slice), _persist };
  }

  const persistedReducers = ROWS.map(({ key }): [string, Reducer] => [
    key,
    persistReducer(
      {
        key,
        storage,
        version: FORMAT_VERSION,
        timeout: 0,
        blacklist: [TEMPORARY_PLACE_ID],
        getStoredState: () => Promise.resolve(loadedRows.get(key) as PersistedState),
        writeFailHandler: onWriteFailure,
      },
      reducers[key] as Reducer,
    ),
  ]);

  return {
    rootReducer: combineReducers({ ...reducers, ...Object.fromEntries(persistedReducers) }),
    async loadRows(discardUnreadable) {
      for (const row of ROWS) {
        const slice = await readRow(row).catch((error: unknown) => {
          if (!row.isCache && !discardUnreadable) throw error;
        });
        loadedRows.set(row.key, slice);
      }
    },
  };
}
