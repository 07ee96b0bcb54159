import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AreaPoint } from '../../core/forecast/area';
import { getCompassWord } from '../../core/geo/angles';
import { formatChance, joinPhrases } from '../../core/i18n/formatValue';
import { areaStrings } from '../../core/i18n/tabStrings';
import { createStylesHook } from '../../theme/colorScheme';
import { CONTROL_SHADOW, PILL_RADIUS } from '../../theme/metrics';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';
import { ValuePill } from '../forecast/ValuePill';
import { AppText } from '../primitives/AppText';

/** How far the centre's name rises above its value. */
const NAME_HEIGHT = 15;

export function describeAreaPoint({ bearing, chance }: AreaPoint): string {
  return joinPhrases(bearing === null ? areaStrings.here : getCompassWord(bearing), formatChance(chance));
}

interface AreaMarkerProps {
  point: AreaPoint;
  isBetter: boolean;
  centerName: string;
}

/** One point's value, on either map. The centre also carries the place's name, whose map label it covers. */
export function AreaMarker({ point, isBetter, centerName }: AreaMarkerProps): ReactNode {
  const styles = useStyles();
  const isCenter = point.bearing === null;
  return (
    <View style={isCenter && styles.center}>
      {isCenter && (
        <View style={styles.name}>
          <AppText variant="small" color="card" numberOfLines={1} allowFontScaling={false}>
            {centerName}
          </AppText>
        </View>
      )}
      <ValuePill
        chance={point.chance}
        maxFontScale={FIXED_LAYOUT_FONT_SCALE}
        style={[styles.value, isCenter && styles.centerValue, isBetter && styles.betterValue]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The padding keeps the value itself on the point.
  center: { alignItems: 'center', paddingBottom: NAME_HEIGHT },
  name: {
    maxWidth: 96,
    height: NAME_HEIGHT + 8,
    marginBottom: -8,
    paddingHorizontal: 10,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.heading,
  },
  value: {
    minWidth: 48,
    minHeight: 30,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.outline}, ${CONTROL_SHADOW}`,
  },
  centerValue: { borderColor: colors.heading },
  betterValue: { minWidth: 56, minHeight: 37, borderWidth: 3 },
}));
