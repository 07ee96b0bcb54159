import { useCallback, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { commonStrings } from '../../core/i18n/commonStrings';
import { weekStrings } from '../../core/i18n/tabStrings';
import { placeSelected } from '../../state/actions';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectActivePlace } from '../../state/places/placeSelectors';
import { refreshAllReadings } from '../../state/readings/refreshReadings';
import { selectPlaceWeeks } from '../../state/readings/selectPlaceWeeks';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { CardList } from '../layout/CardList';
import { ScreenTitle } from '../layout/ScreenTitle';
import { useTabListLayout } from '../layout/useTabListLayout';
import { showDay, showPlaces } from '../navigation/navigation';
import { Button } from '../primitives/Button';
import { BestDayCard } from './BestDayCard';
import { PlaceWeekRow } from './PlaceWeekRow';
import { WeekViewControl } from './WeekViewControl';

export function AllPlacesPage(): ReactNode {
  const dispatch = useAppDispatch();
  const layout = useTabListLayout(refreshAllReadings());
  const activePlaceName = useAppSelector((state) => selectActivePlace(state)?.name ?? '');
  const placeWeeks = useAppSelector(selectPlaceWeeks, shallowEqual);
  const attribution = placeWeeks.find(({ reading }) => reading)?.reading?.attribution;

  const showPlaceDay = useCallback(
    (placeId: string, date: string) => {
      dispatch(placeSelected(placeId));
      showDay(date);
    },
    [dispatch],
  );

  return (
    <CardList
      {...layout}
      items={placeWeeks}
      getKey={({ place }) => place.id}
      renderRow={({ place, days }) => <PlaceWeekRow place={place} days={days} onDayPress={showPlaceDay} />}
      header={
        <>
          <ScreenTitle title={commonStrings.tabs.week} subtitle={weekStrings.formatPlaceCount(placeWeeks.length)} />
          <WeekViewControl view="all" placeName={activePlaceName} />
          {attribution && <BestDayCard placeWeeks={placeWeeks} onDayPress={showPlaceDay} />}
        </>
      }
      footer={
        <>
          {placeWeeks.length === 1 && <Button icon="plus" label={weekStrings.addPlace} onPress={showPlaces} />}
          {attribution && (
            <ForecastFooter
              attribution={attribution}
              values={placeWeeks.flatMap(({ days }) => days.map(({ chance }) => chance))}
            />
          )}
        </>
      }
    />
  );
}
