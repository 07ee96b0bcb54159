import type { ReactNode } from 'react';
import { findBestEstimateDay, listDaylightHours } from '../../core/forecast/weekOverview';
import { commonStrings } from '../../core/i18n/commonStrings';
import { describePeak } from '../../core/i18n/describePeak';
import { formatWeekday } from '../../core/i18n/formatTime';
import { joinDetails } from '../../core/i18n/formatValue';
import { homeStrings } from '../../core/i18n/homeStrings';
import { weekStrings } from '../../core/i18n/tabStrings';
import { useAppSelector } from '../../state/hooks';
import { selectWeek } from '../../state/readings/readingSelectors';
import { refreshReading } from '../../state/readings/refreshReadings';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { ForecastNotice } from '../forecast/ForecastNotice';
import { ForecastTitle } from '../forecast/ForecastTitle';
import { LoadingCard } from '../forecast/LoadingCard';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import { CardList } from '../layout/CardList';
import type { PlacePageProps } from '../layout/PlacePager';
import { useTabListLayout } from '../layout/useTabListLayout';
import { DayRow } from './DayRow';
import { WeekViewControl } from './WeekViewControl';

export function WeekPage({ place }: PlacePageProps): ReactNode {
  const { reading, isLoading, nowMs, timeFormat } = usePlaceForecast(place);
  const layout = useTabListLayout(refreshReading(place.id));
  const days = useAppSelector((state) => selectWeek(state, place.id));
  const daylightHours = reading ? listDaylightHours(reading) : [];
  const bestDay = findBestEstimateDay(days);
  const firstApproximateDay = days.find(({ isTimingApproximate, chance }) => isTimingApproximate && chance);
  const subtitle = joinDetails(place.name, bestDay && homeStrings.formatBest(describePeak(bestDay, nowMs, timeFormat)));

  return (
    <CardList
      {...layout}
      items={days}
      getKey={({ date }) => date}
      renderRow={(day, index) =>
        reading && <DayRow day={day} isToday={index === 0} reading={reading} daylightHours={daylightHours} />
      }
      header={
        <>
          <ForecastTitle place={place} title={commonStrings.tabs.week} subtitle={subtitle} />
          <WeekViewControl view="place" placeName={place.name} />
          <ForecastNotice place={place} />
          {isLoading && <LoadingCard />}
        </>
      }
      footer={
        reading && (
          <ForecastFooter
            attribution={reading.attribution}
            values={days.map(({ chance }) => chance)}
            note={firstApproximateDay && weekStrings.formatRoughTiming(formatWeekday(firstApproximateDay.date))}
          />
        )
      }
    />
  );
}
