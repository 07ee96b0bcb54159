import { useWindowDimensions } from 'react-native';
import { GUTTER } from '../../theme/metrics';

const MIN_REGULAR_WIDTH = 360;

export function useCardWidth(): number {
  return useWindowDimensions().width - 2 * GUTTER;
}

/** True on a narrow phone or with enlarged text, where dense rows need a second line. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
