import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { PRIMARY_BOW_RADIUS } from '../../core/solar/bowGeometry';
import { SKY_COLORS } from '../../theme/colors';

/** Radii are in degrees from the antisolar point. */
interface Band {
  innerRadius: number;
  outerRadius: number;
  colors: readonly string[];
}

export const PRIMARY_BAND: Band = { innerRadius: 37, outerRadius: 43.2, colors: SKY_COLORS.spectrum };
export const SECONDARY_BAND: Band = { innerRadius: 49, outerRadius: 55, colors: [...SKY_COLORS.spectrum].reverse() };
const SECONDARY_OPACITY = 0.11;
const GLOW_OPACITY = 0.17;

/** Repeats the first and last colour at zero opacity, so that the band fades out at both edges. */
function createBandStops({ innerRadius, outerRadius, colors }: Band): ReactElement[] {
  const stopColors = [colors[0], ...colors, colors.at(-1)];
  const lastIndex = stopColors.length - 1;
  return stopColors.map((color, index) => {
    const radius = innerRadius + ((outerRadius - innerRadius) * index) / lastIndex;
    const isEdge = index === 0 || index === lastIndex;
    return <Stop key={index} offset={radius / outerRadius} stopColor={color} stopOpacity={isEdge ? 0 : 1} />;
  });
}

interface SkyDiagramProps {
  width: number;
  pointsPerDegree: number;
  sunElevation: number;
  /** The x of the face bearing; the middle by default. */
  centerX?: number;
  /** 0 draws a dotted outline where the bow would stand. */
  bowOpacity?: number;
}

/** Draws the bows above its parent's bottom edge, which is the horizon. */
export const SkyDiagram = memo(function SkyDiagram(props: SkyDiagramProps): ReactNode {
  const { width, pointsPerDegree, sunElevation, centerX = width / 2, bowOpacity = 1 } = props;
  const id = useId();
  // The bow's centre lies as far below the horizon as the sun is above it.
  const center = { cx: centerX, cy: SECONDARY_BAND.outerRadius * pointsPerDegree };
  const height = center.cy - sunElevation * pointsPerDegree;
  const layers = [
    { name: 'glow', radius: PRIMARY_BAND.innerRadius + 2, opacity: bowOpacity },
    { name: 'primary', radius: PRIMARY_BAND.outerRadius, opacity: bowOpacity },
    { name: 'secondary', radius: SECONDARY_BAND.outerRadius, opacity: bowOpacity * SECONDARY_OPACITY },
  ];

  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0.5} stopColor={SKY_COLORS.light} stopOpacity={0} />
            <Stop offset={0.95} stopColor={SKY_COLORS.light} stopOpacity={GLOW_OPACITY} />
            <Stop offset={1} stopColor={SKY_COLORS.light} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}primary`}>{createBandStops(PRIMARY_BAND)}</RadialGradient>
          <RadialGradient id={`${id}secondary`}>{createBandStops(SECONDARY_BAND)}</RadialGradient>
        </Defs>
        {bowOpacity > 0 ? (
          layers.map(({ name, radius, opacity }) => (
            <Circle key={name} {...center} r={radius * pointsPerDegree} fill={`url(#${id}${name})`} opacity={opacity} />
          ))
        ) : (
          <Circle
            {...center}
            r={PRIMARY_BOW_RADIUS * pointsPerDegree}
            fill="none"
            stroke={SKY_COLORS.light}
            strokeOpacity={0.45}
            strokeWidth={1.5}
            strokeDasharray="2 6"
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ diagram: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' } });
