import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Interval } from '../../core/api/readingSchemas';
import { getPointReading } from '../../core/forecast/area';
import { getDayIntervals, getTodayIntervals } from '../../core/forecast/intervals';
import { getSunPhase } from '../../core/forecast/sunGeometry';
import { getCompassWord } from '../../core/geo/angles';
import { AREA_RADIUS_KM, CENTER_POINT_INDEX } from '../../core/geo/areaPoints';
import { formatDate, formatWeekday, formatWeekdayAndDate } from '../../core/i18n/formatTime';
import { formatDistance, joinDetails } from '../../core/i18n/formatValue';
import { areaStrings, weekStrings } from '../../core/i18n/tabStrings';
import { useAppSelector } from '../../state/hooks';
import { selectWeek } from '../../state/readings/readingSelectors';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { NotFoundScreen } from '../failures/NotFoundScreen';
import { IntervalSheet } from '../forecast/IntervalSheet';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import { ActivePlacePage } from '../layout/ActivePlacePage';
import type { PlacePageProps } from '../layout/PlacePager';

/** Drops the night before the first daylight, so that the sheet opens on hours that matter. */
function dropLeadingNight(intervals: Interval[]): Interval[] {
  const firstDaylightIndex = intervals.findIndex((interval) => getSunPhase(interval) !== 'down');
  return intervals.slice(Math.max(0, firstDaylightIndex));
}

function DayIntervals({ place }: PlacePageProps): ReactNode {
  const { date, point } = useLocalSearchParams<{ date: string; point?: string }>();
  const { reading, nowMs } = usePlaceForecast(place);
  const { distanceUnit } = useAppSelector(selectDisplayFormat);
  const days = useAppSelector((state) => selectWeek(state, place.id));
  const day = days.find((summary) => summary.date === date);
  const pointIndex = Number(point ?? CENTER_POINT_INDEX);
  const bearing = reading?.area[pointIndex]?.bearing;
  if (!reading || !day || bearing === undefined) return <NotFoundScreen />;

  const pointReading = getPointReading(reading, pointIndex);
  const intervals =
    day === days[0] ? getTodayIntervals(pointReading, nowMs) : dropLeadingNight(getDayIntervals(pointReading, date));
  const isCenter = bearing === null;
  return (
    <IntervalSheet
      place={place}
      title={
        isCenter
          ? formatWeekday(date)
          : areaStrings.formatPoint(formatDistance(AREA_RADIUS_KM, distanceUnit), getCompassWord(bearing))
      }
      subtitle={joinDetails(
        place.name,
        isCenter ? formatDate(date) : formatWeekdayAndDate(date),
        day.isTimingApproximate && weekStrings.roughTiming,
      )}
      intervals={day.chance ? intervals : []}
      canPin={isCenter}
    />
  );
}

/** One day's intervals at the active place, or at the ring point given by the `point` parameter. */
export function DayIntervalsSheet(): ReactNode {
  return <ActivePlacePage Page={DayIntervals} />;
}
