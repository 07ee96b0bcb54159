import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_THRESHOLD, MIN_THRESHOLD, THRESHOLD_STEP } from '../../core/api/alertSchemas';
import { alertStrings } from '../../core/i18n/alertStrings';
import { clampThreshold, type Place } from '../../core/places/place';
import { selectWeeklyAlertCount } from '../../state/alerts/alertSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { placeChanged } from '../../state/places/placesSlice';
import { FILL_COLORS } from '../../theme/colors';
import { useColors } from '../../theme/colorScheme';
import { CARD_PADDING, TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { Row } from '../primitives/Row';
import { useServices } from '../services';

export function ThresholdSlider({ place }: { place: Place }): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { clock } = useServices();
  // The value is stored on release only, so that dragging across a low threshold sends no alert.
  const [draggedThreshold, setDraggedThreshold] = useState<number | null>(null);
  const threshold = clampThreshold(draggedThreshold ?? place.alertThreshold);
  const alertCount = useAppSelector((state) => selectWeeklyAlertCount(state, place, threshold, clock));

  function storeThreshold(alertThreshold: number): void {
    setDraggedThreshold(null);
    dispatch(placeChanged({ id: place.id, alertThreshold }));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={alertStrings.threshold}
      aria-valuetext={`${threshold}%, ${alertStrings.formatAlertCount(alertCount)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        storeThreshold(threshold + (nativeEvent.actionName === 'increment' ? THRESHOLD_STEP : -THRESHOLD_STEP))
      }
      style={styles.container}
    >
      <Row isSpread>
        <AppText variant="row" color="body">
          {alertStrings.threshold}
        </AppText>
        <AppText variant="title">{threshold}%</AppText>
      </Row>
      <Slider
        testID="threshold-slider"
        importantForAccessibility="no"
        minimumValue={MIN_THRESHOLD}
        maximumValue={MAX_THRESHOLD}
        step={THRESHOLD_STEP}
        value={place.alertThreshold}
        onValueChange={setDraggedThreshold}
        onSlidingComplete={storeThreshold}
        minimumTrackTintColor={FILL_COLORS.primaryStart}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Row isSpread>
        <AppText variant="small" color="secondary">
          {MIN_THRESHOLD}%
        </AppText>
        <AppText variant="caption" color="secondary" isCentered style={styles.count}>
          {alertStrings.formatAlertCount(alertCount)}
        </AppText>
        <AppText variant="small" color="secondary">
          {MAX_THRESHOLD}%
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  slider: { height: TOUCH_TARGET },
  count: { flex: 1 },
});
