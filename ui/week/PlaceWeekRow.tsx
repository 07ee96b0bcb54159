import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DaySummary } from '../../core/forecast/daySummaries';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatShortWeekday, formatWeekdayAndDate } from '../../core/i18n/formatTime';
import { formatChance, joinPhrases, VALUE_UNITS } from '../../core/i18n/formatValue';
import type { Place } from '../../core/places/place';
import { useAppSelector } from '../../state/hooks';
import { selectFreshness } from '../../state/readings/readingSelectors';
import { useColors } from '../../theme/colorScheme';
import { TOUCH_TARGET } from '../../theme/metrics';
import { FreshnessBadge } from '../forecast/FreshnessBadge';
import { getLevelColors } from '../forecast/levelColors';
import { AppText } from '../primitives/AppText';
import { Badge } from '../primitives/Badge';
import { Row } from '../primitives/Row';
import { Touchable } from '../primitives/Touchable';

function DayCell({ day: { date, chance } }: { day: DaySummary }): ReactNode {
  const { fill, text } = getLevelColors(chance);
  const backgroundColor = useColors()[fill];
  const isScore = chance?.mode === 'conditions';
  return (
    <>
      <AppText variant="small" color="secondary" isCentered>
        {formatShortWeekday(date)}
      </AppText>
      <View style={[styles.value, { backgroundColor }]}>
        <AppText variant="captionStrong" color={text} maxFontSizeMultiplier={1}>
          {isScore ? chance.value : formatChance(chance)}
        </AppText>
        {isScore && (
          <AppText variant="small" color={text}>
            {VALUE_UNITS.conditions}
          </AppText>
        )}
      </View>
    </>
  );
}

interface PlaceWeekRowProps {
  place: Place;
  days: DaySummary[];
  onDayPress: (placeId: string, date: string) => void;
}

/** Each row labels its own days, because places in other zones can be on another date. */
export const PlaceWeekRow = memo(function PlaceWeekRow({ place, days, onDayPress }: PlaceWeekRowProps): ReactNode {
  const freshness = useAppSelector((state) => selectFreshness(state, place.id));
  const { noForecast } = forecastStrings.dayStatuses;
  return (
    <View style={styles.row}>
      <Row isSpread style={styles.heading}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {place.name}
        </AppText>
        {freshness !== 'live' && <FreshnessBadge freshness={freshness} />}
        {!freshness && <Badge label={noForecast} icon="cloudOff" color="warning" fill="warningFill" />}
      </Row>
      <Row gap={0}>
        {days.map((day) => (
          <Touchable
            key={day.date}
            aria-label={joinPhrases(
              place.name,
              formatWeekdayAndDate(day.date),
              day.chance ? formatChance(day.chance) : noForecast,
            )}
            onPress={() => onDayPress(place.id, day.date)}
            style={styles.cell}
          >
            <DayCell day={day} />
          </Touchable>
        ))}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { padding: 14 },
  heading: { paddingHorizontal: 2 },
  cell: { flex: 1, minHeight: TOUCH_TARGET, gap: 3, paddingHorizontal: 2, paddingTop: 6 },
  value: { height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});
