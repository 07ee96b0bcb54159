import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { COMPASS_STEP_DEGREES, getCompassWord } from '../../core/geo/angles';
import { SKY_COLORS } from '../../theme/colors';
import { createStylesHook } from '../../theme/colorScheme';
import { AppText } from '../primitives/AppText';

export const RULER_HEIGHT = 32;
const TICKS_PER_WORD = 3;
const TICK_DEGREES = COMPASS_STEP_DEGREES / TICKS_PER_WORD;
const TICK_WIDTH = 36;

interface CompassRulerProps {
  width: number;
  pointsPerDegree: number;
  /** The bearing in the middle, under the marker. */
  faceBearing: number;
}

/** The compass scale below the sky diagram's horizon. */
export const CompassRuler = memo(function CompassRuler({
  width,
  pointsPerDegree,
  faceBearing,
}: CompassRulerProps): ReactNode {
  const styles = useStyles();
  const halfSpanDegrees = (width - TICK_WIDTH) / 2 / pointsPerDegree;
  const firstTick = Math.ceil((faceBearing - halfSpanDegrees) / TICK_DEGREES);
  const lastTick = Math.floor((faceBearing + halfSpanDegrees) / TICK_DEGREES);
  const ticks = Array.from({ length: lastTick - firstTick + 1 }, (_, index) => firstTick + index);

  return (
    <View aria-hidden style={[styles.ruler, { width }]}>
      <View style={styles.marker} />
      {ticks.map((tick) => {
        const bearing = tick * TICK_DEGREES;
        const hasWord = tick % TICKS_PER_WORD === 0;
        const left = (width - TICK_WIDTH) / 2 + (bearing - faceBearing) * pointsPerDegree;
        return (
          <View key={tick} style={[styles.tick, { left }]}>
            <View style={[styles.line, hasWord && styles.longLine]} />
            {hasWord && (
              <AppText variant="small" color="secondary">
                {getCompassWord(bearing)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  ruler: { height: RULER_HEIGHT, alignItems: 'center', backgroundColor: SKY_COLORS.ground },
  marker: {
    marginTop: -9,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderBottomWidth: 9,
    borderColor: 'transparent',
    borderBottomColor: colors.accent,
  },
  tick: { position: 'absolute', width: TICK_WIDTH, alignItems: 'center', gap: 3 },
  line: { width: 1, height: 4, backgroundColor: colors.outline },
  longLine: { height: 8 },
}));
