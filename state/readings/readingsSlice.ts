import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { readingSchema, type Reading } from '../../core/api/readingSchemas';
import { TEMPORARY_PLACE_ID } from '../../core/places/place';
import { dataCleared, placeAdded, placeDeleted, temporaryPlaceOpened } from '../actions';

/** Keyed by place id. An invalid stored reading is dropped without affecting the others. */
export const readingsStateSchema = z.record(z.string(), readingSchema.optional().catch(undefined));

const initialState: z.infer<typeof readingsStateSchema> = {};

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    readingReceived(state, { payload }: PayloadAction<{ placeId: string; reading: Reading; nowMs: number }>) {
      const { placeId, reading, nowMs } = payload;
      // Another API instance can hold an older reading in its cache. One dated in the future is always replaced.
      const storedMs = Date.parse(state[placeId]?.fetchedAt ?? reading.fetchedAt);
      const isOutdated = Date.parse(reading.fetchedAt) < storedMs && storedMs <= nowMs;
      // Immer does not traverse a frozen value.
      if (!isOutdated) state[placeId] = freeze(reading);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(placeAdded, (state, { payload: { place, reading } }) => {
        if (reading) state[place.id] = reading;
      })
      .addCase(placeDeleted, (state, { payload: placeId }) => {
        delete state[placeId];
      })
      .addCase(temporaryPlaceOpened, (state) => {
        delete state[TEMPORARY_PLACE_ID];
      })
      .addCase(dataCleared, () => initialState),
});

export const { readingReceived } = readingsSlice.actions;
