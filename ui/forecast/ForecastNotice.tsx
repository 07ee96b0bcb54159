import type { ReactNode } from 'react';
import { commonStrings } from '../../core/i18n/commonStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatDayAndTime } from '../../core/i18n/formatTime';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { refreshReading } from '../../state/readings/refreshReadings';
import { selectRequestStatus } from '../../state/requests/requestsSlice';
import type { PlacePageProps } from '../layout/PlacePager';
import { NoticeCard } from '../primitives/NoticeCard';
import { usePlaceForecast } from './usePlaceForecast';

/** The error card: a missing or expired reading, or a failed refresh. Renders nothing otherwise. */
export function ForecastNotice({ place }: PlacePageProps): ReactNode {
  const dispatch = useAppDispatch();
  const { reading, currentInterval, isLoading, nowMs, timeFormat } = usePlaceForecast(place);
  const { pendingId, lastResult } = useAppSelector((state) => selectRequestStatus(state, place.id));
  const isOnline = useAppSelector(selectIsOnline);
  const didRefreshFail = isOnline && lastResult === 'failed';
  if (isLoading || (currentInterval && !didRefreshFail)) return null;

  function getNoticeText(): { title: string; message: string } {
    if (!reading) return isOnline ? forecastStrings.loadFailed : forecastStrings.offline;
    return {
      title: didRefreshFail ? forecastStrings.updateFailed : forecastStrings.expired,
      message: forecastStrings.formatLastForecast(formatDayAndTime(Date.parse(reading.fetchedAt), nowMs, timeFormat)),
    };
  }

  return (
    <NoticeCard
      icon={isOnline ? 'cloudOff' : 'wifiOff'}
      isWarning
      {...getNoticeText()}
      action={{
        label: commonStrings.retry,
        isBusy: pendingId !== null,
        onPress: () => void dispatch(refreshReading(place.id)),
      }}
    />
  );
}
