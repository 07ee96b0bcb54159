import type { ReactNode } from 'react';
import { isRainbowPossible } from '../../core/forecast/chance';
import { describePlace } from '../../core/i18n/describePlace';
import { refreshReading } from '../../state/readings/refreshReadings';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { ForecastNotice } from '../forecast/ForecastNotice';
import { ForecastTitle } from '../forecast/ForecastTitle';
import { LoadingCard } from '../forecast/LoadingCard';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import { PlacePager, type PlacePageProps } from '../layout/PlacePager';
import { TabScrollView } from '../layout/TabScrollView';
import { AreaSummary } from './AreaSummary';
import { BestOnEarthCard } from './BestOnEarthCard';
import { ChanceCard } from './ChanceCard';
import { HomeActions } from './HomeActions';
import { HomeBanners } from './HomeBanners';
import { MemberCard } from './MemberCard';
import { NextChanceCard } from './NextChanceCard';
import { TodaySummary } from './TodaySummary';
import { WeekSummary } from './WeekSummary';

function HomePage({ place }: PlacePageProps): ReactNode {
  const { reading, currentInterval, pinnedInterval, isLoading, nowMs, timeFormat } = usePlaceForecast(place);
  return (
    <TabScrollView refreshThunk={refreshReading(place.id)}>
      <ForecastTitle
        place={place}
        title={place.name}
        subtitle={describePlace(place, nowMs, reading && timeFormat)}
        alwaysShowsAge
      />
      <HomeBanners place={place} />
      <ChanceCard place={place} />
      <ForecastNotice place={place} />
      <HomeActions place={place} />
      {isLoading && <LoadingCard />}
      {reading && currentInterval && (
        <>
          {!isRainbowPossible(currentInterval) && <NextChanceCard place={place} reading={reading} nowMs={nowMs} />}
          {currentInterval.value === 0 && <BestOnEarthCard />}
          <TodaySummary reading={reading} nowMs={nowMs} />
          <MemberCard interval={pinnedInterval ?? currentInterval} />
          <AreaSummary
            placeName={place.name}
            reading={reading}
            selectedStart={pinnedInterval?.start ?? null}
            nowMs={nowMs}
          />
          <WeekSummary placeId={place.id} reading={reading} />
        </>
      )}
      {reading && (
        <ForecastFooter attribution={reading.attribution} values={currentInterval ? reading.intervals : []} />
      )}
    </TabScrollView>
  );
}

export function HomeScreen(): ReactNode {
  return <PlacePager Page={HomePage} />;
}
