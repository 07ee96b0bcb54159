import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, GUTTER, HEADER_HEIGHT, TAB_BAR_HEIGHT } from '../../theme/metrics';

const MIN_TAB_BAR_BOTTOM = 12;

interface TabInsets {
  tabBarBottom: number;
  /** Keeps a tab's scroll content clear of both floating bars. */
  contentStyle: { paddingTop: number; paddingBottom: number; paddingHorizontal: number };
}

export function useTabInsets(): TabInsets {
  const { top, bottom } = useSafeAreaInsets();
  const tabBarBottom = Math.max(bottom, MIN_TAB_BAR_BOTTOM);
  return {
    tabBarBottom,
    contentStyle: {
      paddingTop: top + HEADER_HEIGHT,
      paddingBottom: tabBarBottom + TAB_BAR_HEIGHT + CARD_GAP,
      paddingHorizontal: GUTTER,
    },
  };
}
