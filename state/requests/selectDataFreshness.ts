import { getFreshness, type FetchedData, type Freshness } from '../../core/forecast/freshness';
import { selectIsOnline, selectNowMs } from '../device/deviceSlice';
import type { RootState } from '../types';
import { selectRequestStatus } from './requestsSlice';

export function selectDataFreshness(
  state: RootState,
  requestKey: string,
  data: FetchedData | null | undefined,
  staleAgeMs: number,
): Freshness | null {
  if (!data) return null;
  return getFreshness({
    data,
    staleAgeMs,
    nowMs: selectNowMs(state),
    isOnline: selectIsOnline(state),
    didLastRefreshSucceed: selectRequestStatus(state, requestKey).lastResult === 'succeeded',
  });
}
