import { alertStrings } from '../i18n/alertStrings';
import { formatDayAndTime, formatTimeRange } from '../i18n/formatTime';
import { formatDirection, type DisplayFormat } from '../i18n/formatValue';
import type { LocalNotification } from '../sources/notificationCenter';
import type { PlannedAlert } from './planAlerts';

export function createAlertNotification(
  { place, forecast, window, fireAtMs }: PlannedAlert,
  { is24Hour, directionFormat }: DisplayFormat,
): LocalNotification {
  const timeFormat = { utcOffsets: forecast.utcOffsets, is24Hour };
  const peak = window.qualifyingRanges
    .filter(({ end }) => Date.parse(end) > fireAtMs)
    .reduce((best, range) => (range.value > best.value ? range : best));

  return {
    id: `${place.id}/${window.start}`,
    placeId: place.id,
    fireAtMs,
    title: alertStrings.formatNotificationTitle(place.name),
    body: alertStrings.formatNotificationBody({
      value: peak.value,
      mode: window.mode,
      window: formatTimeRange({ startMs: Date.parse(window.start), endMs: Date.parse(window.end) }, timeFormat),
      direction: formatDirection(peak.faceBearing, directionFormat),
      forecastTime: formatDayAndTime(Date.parse(forecast.fetchedAt), fireAtMs, timeFormat),
    }),
  };
}
