import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { TypedTimeField } from '../../dev/app/TypedTimeField';
import { createEmitter } from '../../dev/createEmitter';
import { createStore } from '../../state/createStore';
import { AppProviders } from '../../ui/AppProviders';
import { StaticAreaMap } from '../../ui/map/StaticAreaMap';
import { NOW_MS } from './locations';
import { createPlaceFixture, type StoredState } from './stateFixtures';
import { createTestServices } from './testServices';

export function createAppServices(storedState?: StoredState) {
  const headings = createEmitter<number>();
  return {
    ...createTestServices(storedState),
    AreaMap: StaticAreaMap,
    TimeField: TypedTimeField,
    headings,
    heading: { isAvailable: jest.fn(async () => true), addHeadingListener: headings.addListener },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    openSystemSettings: jest.fn(),
    setSystemTheme: jest.fn(),
    sharing: {
      captureCard: jest.fn(async () => 'file:///card.jpg'),
      openShareSheet: jest.fn(async () => undefined),
      canShareToInstagram: jest.fn(async () => false),
      shareToInstagram: jest.fn(async () => undefined),
    },
  };
}

export function createBergenServices(storedState: StoredState = {}) {
  return createAppServices({ places: [createPlaceFixture()], ...storedState });
}

/** The default is long enough for pending promises, storage writes and the search debounce. */
export async function advanceTime(durationMs = 200): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on a real store. */
export async function renderApp(services = createBergenServices(), { url = '/', nowMs = NOW_MS } = {}) {
  jest.useFakeTimers({ now: nowMs });
  const store = createStore(services);
  const { getPathname } = renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  // The first step opens storage and mounts the screens; the second settles their requests.
  await advanceTime();
  await advanceTime();
  return { services, store, getPathname };
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pullToRefresh(): Promise<void> {
  act(() => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());
  await advanceTime();
}
