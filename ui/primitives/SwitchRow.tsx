import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { FILL_COLORS } from '../../theme/colors';
import { createStylesHook } from '../../theme/colorScheme';
import { CONTROL_SHADOW, PILL_RADIUS, SPRING_CONFIG } from '../../theme/metrics';
import { useServices } from '../services';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));

  function toggleSwitch(): void {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow {...rowProps} role="switch" aria-checked={isOn} onPress={toggleSwitch}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ListRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 31 + THUMB_TRAVEL, padding: 2, borderRadius: PILL_RADIUS, backgroundColor: colors.outline },
  trackOn: { backgroundColor: FILL_COLORS.primaryStart },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.onFill,
    boxShadow: CONTROL_SHADOW,
  },
}));
