import { floorToHour, MINUTE_MS } from '../../core/time/durations';
import { selectRequestStatus } from '../requests/requestsSlice';
import { runRequest } from '../requests/runRequest';
import type { AppThunk } from '../types';
import { BOARD_REQUEST_KEY, boardReceived } from './boardSlice';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

export function refreshBoard(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { board }) => dispatch(runRequest(BOARD_REQUEST_KEY, board.fetchBoard, boardReceived));
}

/** Entries leave the board as the sun moves, and all values change on the hour. */
export function refreshBoardIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const { startedAtMs, lastResult } = selectRequestStatus(getState(), BOARD_REQUEST_KEY);
    const nowMs = clock.getNowMs();
    const isDue = nowMs - startedAtMs >= REFRESH_INTERVAL_MS || floorToHour(nowMs) !== floorToHour(startedAtMs);
    if (isDue || lastResult === 'failed') await dispatch(refreshBoard());
  };
}
