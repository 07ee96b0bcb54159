import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectActivePlace } from '../../state/places/placeSelectors';
import { useColors } from '../../theme/colorScheme';
import { FirstLaunchScreen } from '../home/FirstLaunchScreen';
import { ToastHost } from '../layout/ToastHost';
import { useTabInsets } from '../layout/useTabInsets';
import { FloatingHeader } from './FloatingHeader';
import { FloatingTabBar, TABS } from './FloatingTabBar';

export function TabLayout(): ReactNode {
  const hasPlace = useAppSelector((state) => selectActivePlace(state) !== null);
  const colors = useColors();
  const { contentStyle } = useTabInsets();
  if (!hasPlace) return <FirstLaunchScreen />;

  return (
    <>
      <FloatingHeader />
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
        tabBar={({ state, navigation }) => (
          <FloatingTabBar selectedIndex={state.index} onSelect={(name) => navigation.navigate(name)} />
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <ToastHost bottom={contentStyle.paddingBottom} />
    </>
  );
}
