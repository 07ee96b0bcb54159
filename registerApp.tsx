import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { createStore } from './state/createStore';
import { AppProviders } from './ui/AppProviders';
import type { AppServices } from './ui/services';

export function registerApp(services: AppServices): void {
  // RootLayout hides the splash screen once the fonts and the stored state are loaded.
  void preventAutoHideAsync();
  const store = createStore(services);
  services.backgroundTask.defineTask(store.runBackgroundTask);
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <AppProviders services={services} store={store}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
