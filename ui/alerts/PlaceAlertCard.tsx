import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { alertStrings } from '../../core/i18n/alertStrings';
import { formatDayAtTime } from '../../core/i18n/formatTime';
import type { Place } from '../../core/places/place';
import { selectNextAlertMs } from '../../state/alerts/alertSelectors';
import { setAlertEnabled } from '../../state/alerts/alertThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { placeChanged } from '../../state/places/placesSlice';
import { CARD_PADDING } from '../../theme/metrics';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import { ListCard } from '../primitives/Card';
import { SegmentedControl } from '../primitives/SegmentedControl';
import { SwitchRow } from '../primitives/SwitchRow';
import { ThresholdSlider } from './ThresholdSlider';

const LEAD_OPTIONS = [
  { value: 0, label: alertStrings.nowOnly },
  { value: 2, label: alertStrings.twoHoursAhead },
] as const;

export function PlaceAlertCard({ place }: { place: Place }): ReactNode {
  const dispatch = useAppDispatch();
  const { nowMs, timeFormat } = usePlaceForecast(place);
  const nextAlertMs = useAppSelector((state) => selectNextAlertMs(state, place.id));
  const nextAlert = nextAlertMs
    ? alertStrings.formatNextAlert(formatDayAtTime(nextAlertMs, nowMs, timeFormat))
    : alertStrings.noAlertPlanned;

  return (
    <ListCard>
      <SwitchRow
        title={place.name}
        detail={place.alertEnabled ? nextAlert : undefined}
        isOn={place.alertEnabled}
        onChange={(isOn) => void dispatch(setAlertEnabled(place.id, isOn))}
      />
      {place.alertEnabled && <ThresholdSlider place={place} />}
      {place.alertEnabled && (
        <SegmentedControl
          label={alertStrings.leadTime}
          options={LEAD_OPTIONS}
          value={place.alertLeadHours}
          onChange={(alertLeadHours) => dispatch(placeChanged({ id: place.id, alertLeadHours }))}

          style={styles.leadTime}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ leadTime: { marginHorizontal: CARD_PADDING, marginVertical: 14 } });
