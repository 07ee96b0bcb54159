import type { ReactNode } from 'react';
import { getTodayIntervals, hasLowSunAfter } from '../../core/forecast/intervals';
import { findWatchWindow } from '../../core/forecast/watchWindow';
import { commonStrings } from '../../core/i18n/commonStrings';
import { formatTimeRange, formatWeekdayAndDate } from '../../core/i18n/formatTime';
import { joinDetails } from '../../core/i18n/formatValue';
import { homeStrings } from '../../core/i18n/homeStrings';
import { todayStrings } from '../../core/i18n/tabStrings';
import { getLocalDate } from '../../core/time/localTime';
import { refreshReading } from '../../state/readings/refreshReadings';
import { ForecastNotice } from '../forecast/ForecastNotice';
import { ForecastTitle } from '../forecast/ForecastTitle';
import { HourlyChart } from '../forecast/HourlyChart';
import { IntervalList } from '../forecast/IntervalList';
import { LoadingCard } from '../forecast/LoadingCard';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import { PlacePager, type PlacePageProps } from '../layout/PlacePager';
import { useTabListLayout } from '../layout/useTabListLayout';
import { Card } from '../primitives/Card';
import { CardHeading } from '../primitives/CardHeading';
import { TomorrowCard } from './TomorrowCard';

function TodayPage({ place }: PlacePageProps): ReactNode {
  const { reading, currentInterval, isLoading, nowMs, timeFormat } = usePlaceForecast(place);
  const layout = useTabListLayout(refreshReading(place.id));
  const intervals = reading ? getTodayIntervals(reading, nowMs) : [];
  const window = reading && findWatchWindow(reading, nowMs);
  const isDayOver = !intervals.some((interval) => hasLowSunAfter(interval, nowMs));
  const date = reading && formatWeekdayAndDate(getLocalDate(nowMs, reading.utcOffsets));

  const header = (
    <>
      <ForecastTitle place={place} title={commonStrings.tabs.today} subtitle={joinDetails(place.name, date)} />
      <ForecastNotice place={place} />
      {isLoading && <LoadingCard />}
      {reading && currentInterval && isDayOver && <TomorrowCard placeId={place.id} reading={reading} />}
      {reading && currentInterval && !isDayOver && (
        <Card>
          <CardHeading
            icon="binoculars"
            label={window ? todayStrings.formatWatch(formatTimeRange(window, timeFormat)) : homeStrings.noWindow}
          />
          <HourlyChart reading={reading} nowMs={nowMs} />
        </Card>
      )}
    </>
  );
  return <IntervalList {...layout} place={place} intervals={intervals} header={header} />;
}

export function TodayScreen(): ReactNode {
  return <PlacePager Page={TodayPage} />;
}
