import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { SunGeometry } from '../../core/forecast/sunGeometry';
import { SKY_COLORS } from '../../theme/colors';
import { CompassRuler, RULER_HEIGHT } from '../sky/CompassRuler';
import { PRIMARY_BAND, SECONDARY_BAND, SkyDiagram } from '../sky/SkyDiagram';

const VISIBLE_DEGREES = 92;

/** The whole horizon, shifted so that the phone's heading lies under the centre line. */
export function SkyPanorama({ sun, turnValue }: { sun: SunGeometry; turnValue: SharedValue<number> }): ReactNode {
  const pointsPerDegree = useWindowDimensions().width / VISIBLE_DEGREES;
  const panoramaWidth = (360 + VISIBLE_DEGREES) * pointsPerDegree;
  const bowWidth = 2 * SECONDARY_BAND.outerRadius * pointsPerDegree;
  const skyHeight = PRIMARY_BAND.outerRadius * pointsPerDegree;
  const shiftStyle = useAnimatedStyle(() => ({ transform: [{ translateX: turnValue.get() * pointsPerDegree }] }));

  return (
    <View aria-hidden style={styles.viewport}>
      <Animated.View style={[styles.viewport, { width: panoramaWidth }, shiftStyle]}>
        <View style={{ width: bowWidth, height: skyHeight }}>
          <SkyDiagram width={bowWidth} pointsPerDegree={pointsPerDegree} sunElevation={sun.sunElevation} />
        </View>
        <CompassRuler width={panoramaWidth} pointsPerDegree={pointsPerDegree} faceBearing={sun.faceBearing} />
      </Animated.View>
      <LinearGradient colors={[`${SKY_COLORS.light}00`, SKY_COLORS.light]} style={styles.centerLine} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', pointerEvents: 'none' },
  centerLine: { position: 'absolute', top: 0, bottom: RULER_HEIGHT, width: 2 },
});
