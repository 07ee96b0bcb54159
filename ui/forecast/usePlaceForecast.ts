import type { Interval, Reading } from '../../core/api/readingSchemas';
import type { Freshness } from '../../core/forecast/freshness';
import type { TimeFormat } from '../../core/i18n/formatTime';
import type { Place } from '../../core/places/place';
import { selectIsOnline, selectNowMs } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import {
  selectCurrentInterval,
  selectFreshness,
  selectPinnedInterval,
  selectReading,
} from '../../state/readings/readingSelectors';
import { selectRequestStatus } from '../../state/requests/requestsSlice';
import { useTimeFormat } from './useTimeFormat';

export interface PlaceForecast {
  reading: Reading | undefined;
  currentInterval: Interval | null;
  pinnedInterval: Interval | null;
  freshness: Freshness | null;
  /** True while the first reading is on its way. */
  isLoading: boolean;
  nowMs: number;
  timeFormat: TimeFormat;
}

export function usePlaceForecast({ id }: Place): PlaceForecast {
  const reading = useAppSelector((state) => selectReading(state, id));
  const canLoad = useAppSelector(
    (state) => selectIsOnline(state) && selectRequestStatus(state, id).lastResult !== 'failed',
  );
  return {
    reading,
    currentInterval: useAppSelector((state) => selectCurrentInterval(state, id)),
    pinnedInterval: useAppSelector((state) => selectPinnedInterval(state, id)),
    freshness: useAppSelector((state) => selectFreshness(state, id)),
    isLoading: !reading && canLoad,
    nowMs: useAppSelector(selectNowMs),
    timeFormat: useTimeFormat(reading),
  };
}
