import { nanoid, type Action } from '@reduxjs/toolkit';
import type { AppThunk } from '../types';
import { requestSettled, requestStarted, selectRequestStatus } from './requestsSlice';

/**
 * Runs at most one request per `key` and records its status. The reply is discarded when the status was reset in the
 * meantime, as it is by deleting the place or clearing all data.
 */
export function runRequest<Reply>(
  key: string,
  fetchReply: (signal: AbortSignal) => Promise<Reply>,
  createReplyAction: (reply: Reply) => Action,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, getRequestSignal }) => {
    if (selectRequestStatus(getState(), key).pendingId) return;
    const pendingId = nanoid();
    dispatch(requestStarted({ key, pendingId, startedAtMs: clock.getNowMs() }));

    const reply = await fetchReply(getRequestSignal()).catch(() => null);
    if (selectRequestStatus(getState(), key).pendingId !== pendingId) return;
    if (reply) dispatch(createReplyAction(reply));
    dispatch(requestSettled({ key, result: reply ? 'succeeded' : 'failed' }));
  };
}
