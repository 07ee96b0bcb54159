import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Chance } from '../../core/forecast/chance';
import { useColors } from '../../theme/colorScheme';
import { PILL_RADIUS } from '../../theme/metrics';
import { getLevelColors } from './levelColors';
import { ValueText } from './ValueText';

interface ValuePillProps {
  chance: Chance | null;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function ValuePill({ chance, maxFontScale = 1.5, style }: ValuePillProps): ReactNode {
  const { fill, text } = getLevelColors(chance);
  const backgroundColor = useColors()[fill];
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      <ValueText chance={chance} variant="rowStrong" color={text} maxFontSizeMultiplier={maxFontScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 54,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: PILL_RADIUS,
  },
});
