import { useCallback, type ReactNode } from 'react';
import type { Interval } from '../../core/api/readingSchemas';
import { commonStrings } from '../../core/i18n/commonStrings';
import { formatShortTime } from '../../core/i18n/formatTime';
import { todayStrings } from '../../core/i18n/tabStrings';
import type { Place } from '../../core/places/place';
import { useAppDispatch } from '../../state/hooks';
import { pinChanged } from '../../state/session/sessionSlice';
import { CardList, type CardListLayout } from '../layout/CardList';
import { showHome } from '../navigation/navigation';
import { useServices } from '../services';
import { ForecastFooter } from './ForecastFooter';
import { IntervalRow } from './IntervalRow';
import { usePlaceForecast } from './usePlaceForecast';

export interface IntervalListProps extends CardListLayout {
  place: Place;
  intervals: Interval[];
  /** False for a ring point, whose values Home does not show. */
  canPin?: boolean;
}

/** The hourly list of Today, a day's sheet and a point's sheet. */
export function IntervalList({ place, intervals, canPin = true, footer, ...layout }: IntervalListProps): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { reading, currentInterval, pinnedInterval, timeFormat } = usePlaceForecast(place);
  const hasLongTimes =
    !timeFormat.is24Hour && timeFormat.utcOffsets.some(({ offsetMinutes }) => offsetMinutes % 60 !== 0);

  const pinInterval = useCallback(
    ({ start }: Interval, isCurrent: boolean) => {
      haptics.playSelection();
      dispatch(pinChanged(isCurrent ? null : { placeId: place.id, intervalStart: start }));
      showHome();
    },
    [dispatch, haptics, place.id],
  );

  function renderRow(interval: Interval): ReactNode {
    const isCurrent = interval.start === currentInterval?.start;
    return (
      <IntervalRow
        interval={interval}
        time={isCurrent ? commonStrings.now : formatShortTime(Date.parse(interval.start), timeFormat)}
        hasLongTimes={hasLongTimes}
        isCurrent={isCurrent}
        isPinned={canPin && interval.start === pinnedInterval?.start}
        onPress={canPin ? pinInterval : undefined}
      />
    );
  }

  return (
    <CardList
      {...layout}
      items={intervals}
      getKey={({ start }) => start}
      renderRow={renderRow}
      footer={
        <>
          {footer}
          {reading && intervals.length > 0 && (
            <ForecastFooter
              attribution={reading.attribution}
              values={intervals}
              note={canPin ? todayStrings.pinHint : undefined}
            />
          )}
        </>
      }
    />
  );
}
