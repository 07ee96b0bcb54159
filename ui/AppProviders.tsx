import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import type { AppStore } from '../state/createStore';
import { useAppSelector } from '../state/hooks';
import { selectThemeSetting } from '../state/settings/settingsSlice';
import { ColorSchemeContext } from '../theme/colorScheme';
import { ServicesContext, useServices, type AppServices } from './services';

function ColorSchemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setSystemTheme } = useServices();
  const theme = useAppSelector(selectThemeSetting);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => {
    setSystemTheme(theme);
  }, [setSystemTheme, theme]);

  return <ColorSchemeContext value={theme === 'auto' ? systemScheme : theme}>{children}</ColorSchemeContext>;
}

export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<{ services: AppServices; store: AppStore }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ColorSchemeProvider>{children}</ColorSchemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
