import { useId, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { toRadians } from '../../core/geo/angles';
import { layOutTiles } from '../../core/geo/tileLayout';
import { useColors } from '../../theme/colorScheme';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Touchable } from '../primitives/Touchable';
import { getRingRadius, type AreaMapProps, type FacingCone } from './areaMapProps';
import { AreaMarker, describeAreaPoint } from './AreaMarker';
import { MapFrame } from './MapFrame';

const MARKER_WIDTH = 68;

/** Mercator keeps angles, so a bearing from the centre is the same angle on screen. */
function getRingOffset(bearing: number | null, ringRadius: number): { x: number; y: number } {
  if (bearing === null) return { x: 0, y: 0 };
  return { x: ringRadius * Math.sin(toRadians(bearing)), y: -ringRadius * Math.cos(toRadians(bearing)) };
}

function createConePath({ bearing, halfWidth }: FacingCone, radius: number): string {
  const start = getRingOffset(bearing - halfWidth, radius);
  const end = getRingOffset(bearing + halfWidth, radius);
  return `M0 0 L${start.x} ${start.y} A${radius} ${radius} 0 0 1 ${end.x} ${end.y} Z`;
}

/** Our tiles as plain images, for Home's preview and wherever the native map is unavailable. */
export function StaticAreaMap(props: AreaMapProps): ReactNode {
  const { center, centerName, points, betterPointIndex, cone, tileUrlTemplate, width, height, onPointPress } = props;
  const colors = useColors();
  const gradientId = useId();
  const ringRadius = getRingRadius(width, height);

  return (
    <MapFrame width={width} height={height}>
      {layOutTiles(center, { width, height, ringRadius }).map(({ z, x, y, frame }) => {
        const uri = tileUrlTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
        return <Image key={uri} source={{ uri }} style={[styles.tile, frame]} />;
      })}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
          <Defs>
            <RadialGradient id={gradientId} cx={0} cy={0} r={ringRadius} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.55} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0.04} />
            </RadialGradient>
          </Defs>
          {cone && <Path d={createConePath(cone, ringRadius)} fill={`url(#${gradientId})`} />}
          <Circle r={ringRadius} fill="none" stroke={colors.secondary} strokeWidth={1.2} strokeDasharray="3 5" />
        </Svg>
      </View>
      {points.map((point) => {
        const { x, y } = getRingOffset(point.bearing, ringRadius);
        return (
          <Touchable
            key={point.pointIndex}
            aria-label={describeAreaPoint(point)}
            onPress={() => onPointPress(point.pointIndex)}
            style={[styles.marker, { left: x + (width - MARKER_WIDTH) / 2, top: y + (height - TOUCH_TARGET) / 2 }]}
          >
            <AreaMarker point={point} centerName={centerName} isBetter={point.pointIndex === betterPointIndex} />
          </Touchable>
        );
      })}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
