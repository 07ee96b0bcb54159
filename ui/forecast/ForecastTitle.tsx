import type { ReactNode } from 'react';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatAge } from '../../core/i18n/formatTime';
import { joinDetails } from '../../core/i18n/formatValue';
import type { Place } from '../../core/places/place';
import { ScreenTitle } from '../layout/ScreenTitle';
import { FreshnessBadge } from './FreshnessBadge';
import { usePlaceForecast } from './usePlaceForecast';

interface ForecastTitleProps {
  place: Place;
  title: string;
  subtitle: string;
  /** By default the reading's age shows only when it is not live. */
  alwaysShowsAge?: boolean;
}

export function ForecastTitle({ place, title, subtitle, alwaysShowsAge }: ForecastTitleProps): ReactNode {
  const { reading, freshness, isLoading, nowMs } = usePlaceForecast(place);
  const showsAge = reading && (alwaysShowsAge || freshness !== 'live');
  const age = showsAge && forecastStrings.formatUpdated(formatAge(reading.fetchedAt, nowMs));
  return (
    <ScreenTitle title={title} subtitle={joinDetails(subtitle, age, isLoading && forecastStrings.checking)}>
      <FreshnessBadge freshness={freshness} />
    </ScreenTitle>
  );
}
