import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { AppLifecycle, Clock, Locale } from '../core/sources/deviceSources';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMinutes: (timeMs) => -new Date(timeMs).getTimezoneOffset(),
};

export function getLocale(): Locale {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const [{ measurementSystem }] = getLocales();
  return {
    timeZone: timeZone ?? 'UTC',
    is24Hour: uses24hourClock ?? true,
    distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
  };
}

export const lifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
