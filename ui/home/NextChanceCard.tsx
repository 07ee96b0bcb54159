import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '../../core/api/readingSchemas';
import { getChance } from '../../core/forecast/chance';
import { isTimingApproximate } from '../../core/forecast/daySummaries';
import { findNextChance, type WatchWindow } from '../../core/forecast/watchWindow';
import { describePeakTime } from '../../core/i18n/describePeak';
import { formatRelativeDay, formatTimeRange, formatWeekday } from '../../core/i18n/formatTime';
import { capitalizeText } from '../../core/i18n/formatValue';
import { homeStrings } from '../../core/i18n/homeStrings';
import { isTemporaryPlace, type Place } from '../../core/places/place';
import { getLocalDate } from '../../core/time/localTime';
import { useAppSelector } from '../../state/hooks';
import { selectWeek } from '../../state/readings/readingSelectors';
import { FaceDirection } from '../forecast/FaceDirection';
import { useTimeFormat } from '../forecast/useTimeFormat';
import { ValuePill } from '../forecast/ValuePill';
import { showDay } from '../navigation/navigation';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { CardHeading } from '../primitives/CardHeading';
import { Row } from '../primitives/Row';

interface ChanceDetailsProps {
  window: WatchWindow;
  date: string;
  reading: Reading;
  nowMs: number;
}

function ChanceDetails({ window, date, reading, nowMs }: ChanceDetailsProps): ReactNode {
  const timeFormat = useTimeFormat(reading);
  const isApproximate = isTimingApproximate(reading, date);
  const peakTime = describePeakTime({ peak: window.peak, isTimingApproximate: isApproximate }, timeFormat);
  const day = capitalizeText(formatRelativeDay(window.startMs, nowMs, timeFormat));

  return (
    <Row>
      <View style={styles.text}>
        <AppText variant="figure">{`${day} ${isApproximate ? peakTime : formatTimeRange(window, timeFormat)}`}</AppText>
        <Row canWrap gap={4}>
          <FaceDirection bearing={window.peak.faceBearing} />
          {!isApproximate && (
            <AppText variant="caption" color="secondary">{`· ${homeStrings.formatBest(peakTime)}`}</AppText>
          )}
        </Row>
      </View>
      <ValuePill chance={getChance(window.peak)} />
    </Row>
  );
}

export function NextChanceCard({
  place,
  reading,
  nowMs,
}: {
  place: Place;
  reading: Reading;
  nowMs: number;
}): ReactNode {
  const window = findNextChance(reading, nowMs);
  const date = getLocalDate(window?.startMs ?? nowMs, reading.utcOffsets);
  const coversWeek = useAppSelector((state) => selectWeek(state, place.id).every(({ chance }) => chance));
  const noChanceText = coversWeek ? homeStrings.dryWeek : homeStrings.partialWeek;
  const dayLink = { label: formatWeekday(date), onPress: () => showDay(date) };

  return (
    <Card>
      <CardHeading icon="rainbow" label={homeStrings.nextChance} link={window ? dayLink : undefined} />
      {window ? (
        <ChanceDetails window={window} date={date} reading={reading} nowMs={nowMs} />
      ) : (
        <View>
          <AppText variant="figure">{noChanceText.title}</AppText>
          <AppText variant="caption" color="secondary">
            {noChanceText.message}
          </AppText>
        </View>
      )}
      {!isTemporaryPlace(place) && (
        <Button
          icon="bell"
          label={place.alertEnabled ? homeStrings.alertsOn : homeStrings.alertMe}
          onPress={() => router.navigate('/alerts')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
