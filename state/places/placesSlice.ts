import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { clampThreshold, placeSchema, type Place } from '../../core/places/place';
import { dataCleared, placeAdded, placeDeleted, placeSelected } from '../actions';

export const placesStateSchema = z.object({ saved: z.array(placeSchema), selectedId: z.string().nullable() });

const initialState: z.infer<typeof placesStateSchema> = { saved: [], selectedId: null };

/** A place's coordinates never change. */
export type PlaceChanges = Pick<Place, 'id'> & Partial<Omit<Place, 'lat' | 'lon'>>;

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    placeChanged(state, { payload }: PayloadAction<PlaceChanges>) {
      const place = state.saved.find(({ id }) => id === payload.id);
      if (!place) return;
      Object.assign(place, payload);
      place.alertThreshold = clampThreshold(place.alertThreshold);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(placeAdded, (state, { payload: { place, index } }) => {
        state.saved.splice(index, 0, place);
        state.selectedId = place.id;
      })
      .addCase(placeSelected, (state, { payload: placeId }) => {
        if (state.saved.some(({ id }) => id === placeId)) state.selectedId = placeId;
      })
      .addCase(placeDeleted, (state, { payload: placeId }) => {
        const index = state.saved.findIndex(({ id }) => id === placeId);
        if (index === -1) return;
        state.saved.splice(index, 1);
        if (state.selectedId === placeId) state.selectedId = (state.saved[index] ?? state.saved.at(-1))?.id ?? null;
      })
      .addCase(dataCleared, () => initialState),
});

export const { placeChanged } = placesSlice.actions;
