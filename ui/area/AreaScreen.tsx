import type { ReactNode } from 'react';
import { AREA_RADIUS_KM } from '../../core/geo/areaPoints';
import { commonStrings } from '../../core/i18n/commonStrings';
import { formatDistance } from '../../core/i18n/formatValue';
import { areaStrings } from '../../core/i18n/tabStrings';
import { useAppSelector } from '../../state/hooks';
import { refreshReading } from '../../state/readings/refreshReadings';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { ForecastNotice } from '../forecast/ForecastNotice';
import { ForecastTitle } from '../forecast/ForecastTitle';
import { LoadingCard } from '../forecast/LoadingCard';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import { ActivePlacePage } from '../layout/ActivePlacePage';
import type { PlacePageProps } from '../layout/PlacePager';
import { TabScrollView } from '../layout/TabScrollView';
import { AreaDetails } from './AreaDetails';

function AreaPage({ place }: PlacePageProps): ReactNode {
  const { reading, currentInterval, isLoading, nowMs } = usePlaceForecast(place);
  const { distanceUnit } = useAppSelector(selectDisplayFormat);
  const subtitle = areaStrings.formatWithinOf(formatDistance(AREA_RADIUS_KM, distanceUnit), place.name);
  return (
    <TabScrollView refreshThunk={refreshReading(place.id)}>
      <ForecastTitle place={place} title={commonStrings.tabs.area} subtitle={subtitle} />
      <ForecastNotice place={place} />
      {isLoading && <LoadingCard />}
      {reading && currentInterval && <AreaDetails placeName={place.name} reading={reading} nowMs={nowMs} />}
    </TabScrollView>
  );
}

/** Has no pager: a sideways swipe here pans the map or scrolls the hours. */
export function AreaScreen(): ReactNode {
  return <ActivePlacePage Page={AreaPage} />;
}
