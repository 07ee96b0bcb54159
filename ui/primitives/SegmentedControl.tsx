import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../theme/colorScheme';
import { PILL_RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';
import { useServices } from '../services';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the control sits on. */
  surface?: 'card' | 'page';
  hasEqualSegments?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<const Value>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, value, onChange, surface = 'card', hasEqualSegments, style } = props;
  const styles = useStyles();
  const { haptics } = useServices();

  function selectValue(nextValue: Value): void {
    haptics.playSelection();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, surface === 'page' && styles.trackOnPage, style]}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          style={[styles.segment, hasEqualSegments && styles.equalSegment]}
        >
          <View style={[styles.pill, option.value === value && styles.selectedPill]}>
            <AppText
              variant="control"
              color={option.value === value ? 'card' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', paddingHorizontal: 4, borderRadius: PILL_RADIUS, backgroundColor: colors.page },
  trackOnPage: { backgroundColor: colors.card },
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingVertical: 4 },
  equalSegment: { flex: 1 },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.heading },
}));
