import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAge } from '../../core/i18n/formatTime';
import { capitalizeText, formatDistance } from '../../core/i18n/formatValue';
import { reportStrings } from '../../core/i18n/reportStrings';
import type { Place } from '../../core/places/place';
import { resolveObservedTimeMs } from '../../core/reports/observedTime';
import { formatIsoTime } from '../../core/time/durations';
import { getMinuteOfDay } from '../../core/time/localTime';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { submitReport, type SubmitFailure } from '../../state/reports/submitReport';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import { ScreenTitle } from '../layout/ScreenTitle';
import { StackScreen } from '../layout/StackScreen';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { ListCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Row } from '../primitives/Row';
import { useServices } from '../services';
import { PhotoRow } from './PhotoRow';
import { SightingChoice } from './SightingChoice';

const ROUNDING_DISTANCE_KM = 1;

export function ReportForm({ reportId, place }: { reportId: string; place: Place }): ReactNode {
  const dispatch = useAppDispatch();
  const { TimeField, haptics } = useServices();
  const { distanceUnit } = useAppSelector(selectDisplayFormat);
  const { nowMs, timeFormat } = usePlaceForecast(place);
  const [seen, setSeen] = useState<boolean | null>(null);
  const [chosenMinute, setChosenMinute] = useState<number | null>(null);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [failure, setFailure] = useState<SubmitFailure | null>(null);

  const minuteOfDay = chosenMinute ?? getMinuteOfDay(nowMs, timeFormat.utcOffsets);
  const observedAtMs = resolveObservedTimeMs(minuteOfDay, nowMs, timeFormat.utcOffsets);
  const isComplete = seen !== null && observedAtMs !== null;

  async function sendReport(): Promise<void> {
    if (!isComplete) return;
    const submitFailure = await dispatch(
      submitReport({ id: reportId, place, seen, observedAtMs, photoUri: seen ? photoUri : null }),
    );
    setFailure(submitFailure);
    if (!submitFailure) haptics.playSuccess();
  }

  return (
    <StackScreen
      title={reportStrings.title}
      isModal
      footer={
        <Button
          label={reportStrings.send}
          variant="primary"
          isLarge
          isDisabled={!isComplete}
          onPress={() => void sendReport()}
        />
      }
    >
      <ScreenTitle title={reportStrings.question} subtitle={reportStrings.formatReportingFor(place.name)} />
      <SightingChoice seen={seen} onChange={setSeen} />
      <ListCard>
        <ListRow
          icon={observedAtMs === null ? 'warning' : 'clock'}
          title={reportStrings.time}
          detail={
            observedAtMs === null
              ? reportStrings.timeOutOfRange
              : capitalizeText(formatAge(formatIsoTime(observedAtMs), nowMs))
          }
          isDestructive={observedAtMs === null}
        >
          <TimeField
            label={reportStrings.time}
            minuteOfDay={minuteOfDay}
            is24Hour={timeFormat.is24Hour}
            onChange={setChosenMinute}
          />
        </ListRow>
        {seen !== false && (
          <PhotoRow photoUri={photoUri} onChange={setPhotoUri} onFailure={() => setFailure('photo')} />
        )}
      </ListCard>
      {failure && (
        <AppText role="alert" variant="captionStrong" color="destructive" style={styles.note}>
          {reportStrings.errors[failure]}
        </AppText>
      )}
      <Row style={styles.note}>
        <Icon name="lock" size={18} color="secondary" />
        <AppText variant="caption" color="secondary">
          {reportStrings.formatPrivacyNote(formatDistance(ROUNDING_DISTANCE_KM, distanceUnit))}
        </AppText>
      </Row>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 8 } });
