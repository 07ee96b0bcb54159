import type { ReactNode } from 'react';
import type { AreaPoint } from '../../core/forecast/area';
import { getCompassWord } from '../../core/geo/angles';
import { formatChance, joinPhrases } from '../../core/i18n/formatValue';
import { areaStrings } from '../../core/i18n/tabStrings';
import { createStylesHook } from '../../theme/colorScheme';
import { CONTROL_SHADOW } from '../../theme/metrics';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';
import { ValuePill } from '../forecast/ValuePill';

export function describeAreaPoint({ bearing, chance }: AreaPoint): string {
  return joinPhrases(bearing === null ? areaStrings.here : getCompassWord(bearing), formatChance(chance));
}

/** One point's value, on either map. */
export function AreaMarker({ point, isBetter }: { point: AreaPoint; isBetter: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <ValuePill
      chance={point.chance}
      maxFontScale={FIXED_LAYOUT_FONT_SCALE}
      style={[styles.marker, point.bearing === null && styles.center, isBetter && styles.better]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: { minWidth: 48, minHeight: 30, borderWidth: 2, borderColor: colors.card, boxShadow: CONTROL_SHADOW },
  center: { borderColor: colors.heading },
  better: { minWidth: 56, minHeight: 37, borderWidth: 3 },
}));
