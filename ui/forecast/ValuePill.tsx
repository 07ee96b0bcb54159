import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Chance } from '../../core/forecast/chance';
import { formatChance } from '../../core/i18n/formatValue';
import { useColors } from '../../theme/colorScheme';
import { PILL_RADIUS } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { getLevelColors } from './levelColors';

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
      <AppText
        variant={chance?.mode === 'conditions' ? 'small' : 'rowStrong'}
        color={text}
        maxFontSizeMultiplier={maxFontScale}
      >
        {formatChance(chance)}
      </AppText>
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
