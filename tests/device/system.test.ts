import { getCalendars, getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { network } from '../../device/network';
import { getLocale, lifecycle } from '../../device/system';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  ['metric', 'km'],
  ['us', 'mi'],
  ['uk', 'mi'],
  [null, 'km'],
])('maps the measurement system %s to %s', (measurementSystem, distanceUnit) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/Oslo', uses24hourClock: false }] as never);
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem }] as never);

  expect(getLocale()).toEqual({ timeZone: 'Europe/Oslo', is24Hour: false, distanceUnit });
});

it.each([
  [true, true],
  [false, false],
  [undefined, true],
])('maps isConnected %s to online %s', async (isConnected, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });

  expect(await network.isOnline()).toBe(expected);
});

it('reports only the active state as foreground', () => {
  const listener = jest.fn();
  lifecycle.addForegroundListener(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];

  for (const state of ['inactive', 'background', 'active'] as const) emitState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});
