import type { Freshness } from '../../core/forecast/freshness';
import { MINUTE_MS } from '../../core/time/durations';
import { selectDataFreshness } from '../requests/selectDataFreshness';
import type { RootState } from '../types';
import { BOARD_REQUEST_KEY, selectBoard } from './boardSlice';

const BOARD_STALE_AGE_MS = 90 * MINUTE_MS;

export function selectBoardFreshness(state: RootState): Freshness | null {
  return selectDataFreshness(state, BOARD_REQUEST_KEY, selectBoard(state), BOARD_STALE_AGE_MS);
}
