import { useWindowDimensions } from 'react-native';
import { DEFAULT_MAX_FONT_SCALE } from '../../theme/typography';

/** Scales `width` by the system text size, up to the same limit as the text that it holds. */
export function useTextWidth(width: number, maxFontScale = DEFAULT_MAX_FONT_SCALE): number {
  return width * Math.min(useWindowDimensions().fontScale, maxFontScale);
}
