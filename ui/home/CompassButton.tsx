import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Text } from 'react-native-svg';
import type { SunPhase } from '../../core/forecast/sunGeometry';
import { getCompassWord, toRadians } from '../../core/geo/angles';
import { compassStrings } from '../../core/i18n/compassStrings';
import { useColors } from '../../theme/colorScheme';
import { FONT_FAMILIES } from '../../theme/typography';
import { DirectionArrow } from '../primitives/DirectionArrow';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const TICK_BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);
const LETTER_RADIUS = 39;

function CompassDial({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={50} fill={colors.divider} />
      {TICK_BEARINGS.map((bearing) =>
        bearing % 90 === 0 ? (
          <Text
            key={bearing}
            x={LETTER_RADIUS * Math.sin(toRadians(bearing))}
            y={4.2 - LETTER_RADIUS * Math.cos(toRadians(bearing))}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.bold}
            fontSize={12}
            fill={bearing === 0 ? colors.heading : colors.secondary}
          >
            {getCompassWord(bearing)}
          </Text>
        ) : (
          <Line key={bearing} y1={-45} y2={-41} stroke={colors.outline} transform={`rotate(${bearing})`} />
        ),
      )}
    </Svg>
  );
}

interface CompassButtonProps {
  phase: SunPhase;
  faceBearing: number;
  size: number;
}

/** Shows the face bearing in low sun, and a sun or moon otherwise. Opens "Where to look". */
export const CompassButton = memo(function CompassButton({ phase, faceBearing, size }: CompassButtonProps): ReactNode {
  const colors = useColors();
  const symbolSize = size * 0.5;
  return (
    <Touchable aria-label={compassStrings.title} onPress={() => router.navigate('/compass')}>
      <CompassDial size={size} />
      <View style={styles.symbol}>
        {phase === 'low' && <DirectionArrow bearing={faceBearing} size={symbolSize} color={colors.accent} />}
        {phase === 'high' && <Icon name="sun" size={symbolSize} color="sun" weight="fill" />}
        {phase === 'down' && <Icon name="moonStars" size={symbolSize} color="body" weight="duotone" />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  symbol: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
