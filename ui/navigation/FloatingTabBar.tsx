import type { ReactNode } from 'react';
import { commonStrings } from '../../core/i18n/commonStrings';
import { createStylesHook } from '../../theme/colorScheme';
import { GUTTER, PILL_RADIUS, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { EdgeFade } from '../layout/EdgeFade';
import { useTabInsets } from '../layout/useTabInsets';
import { AppText } from '../primitives/AppText';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { useServices } from '../services';

export const TABS = [
  { name: 'index', icon: 'rainbow' },
  { name: 'today', icon: 'clock' },
  { name: 'week', icon: 'calendar' },
  { name: 'area', icon: 'map' },
  { name: 'world', icon: 'globe' },
] as const;

interface FloatingTabBarProps {
  selectedIndex: number;
  onSelect: (routeName: string) => void;
}

export function FloatingTabBar({ selectedIndex, onSelect }: FloatingTabBarProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const { tabBarBottom } = useTabInsets();

  function selectTab(routeName: string): void {
    haptics.playSelection();
    onSelect(routeName);
  }

  return (
    <>
      <EdgeFade edge="bottom" height={tabBarBottom + TAB_BAR_HEIGHT} />
      <FloatingSurface role="tablist" style={[styles.bar, { bottom: tabBarBottom }]}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} size={24} color={color} weight={isSelected ? 'fill' : 'regular'} />
              <AppText variant="small" color={color}>
                {commonStrings.tabs[name]}
              </AppText>
            </Touchable>
          );
        })}
      </FloatingSurface>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { position: 'absolute', left: GUTTER, right: GUTTER, height: TAB_BAR_HEIGHT, flexDirection: 'row', padding: 5 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS, overflow: 'hidden' },
  selectedTab: { backgroundColor: colors.selected },
}));
