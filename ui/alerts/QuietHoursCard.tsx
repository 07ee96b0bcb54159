import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QuietHours } from '../../core/alerts/quietHours';
import { alertStrings } from '../../core/i18n/alertStrings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { selectQuietHours, settingsChanged } from '../../state/settings/settingsSlice';
import { CARD_PADDING } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { ListCard } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { SwitchRow } from '../primitives/SwitchRow';
import { useServices } from '../services';

export function QuietHoursCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { TimeField } = useServices();
  const { is24Hour } = useAppSelector(selectDisplayFormat);
  const quietHours = useAppSelector(selectQuietHours);
  const { isEnabled, startMinute, endMinute } = quietHours;

  function changeQuietHours(changes: Partial<QuietHours>): void {
    dispatch(settingsChanged({ quietHours: { ...quietHours, ...changes } }));
  }

  return (
    <ListCard>
      <SwitchRow
        icon="moon"
        title={alertStrings.quietHours}
        detail={isEnabled && startMinute === endMinute ? alertStrings.quietRangeEmpty : undefined}
        isOn={isEnabled}
        onChange={(isOn) => changeQuietHours({ isEnabled: isOn })}
      />
      {isEnabled && (
        <Row isSpread canWrap style={styles.range}>
          <AppText variant="row" color="body">
            {alertStrings.phoneTime}
          </AppText>
          <Row canWrap style={styles.fields}>
            <TimeField
              label={alertStrings.quietStart}
              minuteOfDay={startMinute}
              is24Hour={is24Hour}
              onChange={(minute) => changeQuietHours({ startMinute: minute })}
            />
            <AppText variant="row" color="body">
              {alertStrings.to}
            </AppText>
            <TimeField
              label={alertStrings.quietEnd}
              minuteOfDay={endMinute}
              is24Hour={is24Hour}
              onChange={(minute) => changeQuietHours({ endMinute: minute })}
            />
          </Row>
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  range: { rowGap: 8, paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  fields: { maxWidth: '100%', rowGap: 8 },
});
