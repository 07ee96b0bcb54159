import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { boardSchema, type Board } from '../../core/api/boardSchemas';
import { dataCleared } from '../actions';

export const BOARD_REQUEST_KEY = 'board';

export const boardStateSchema = z.object({ latest: boardSchema.nullable() });

const initialState: z.infer<typeof boardStateSchema> = { latest: null };

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: { boardReceived: (_state, { payload }: PayloadAction<Board>) => ({ latest: payload }) },
  extraReducers: (builder) => builder.addCase(dataCleared, () => initialState),
  selectors: { selectBoard: (state) => state.latest },
});

export const { boardReceived } = boardSlice.actions;
export const { selectBoard } = boardSlice.selectors;
