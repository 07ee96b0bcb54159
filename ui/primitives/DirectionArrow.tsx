import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface DirectionArrowProps {
  /** Degrees clockwise from up. */
  bearing: number;
  size: number;
  color: string;
}

export function DirectionArrow({ bearing, size, color }: DirectionArrowProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24">
      <Path
        d="M0 -10.5 L7 8.5 L0 4.6 L-7 8.5 Z"
        fill={color}
        stroke={color}
        strokeLinejoin="round"
        transform={`rotate(${bearing})`}
      />
    </Svg>
  );
}

export function LocationArrow({ size, color }: Omit<DirectionArrowProps, 'bearing'>): ReactNode {
  return <DirectionArrow bearing={45} size={size} color={color} />;
}
