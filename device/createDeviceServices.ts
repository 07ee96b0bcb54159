import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Appearance, Linking, Platform } from 'react-native';
import { z } from 'zod';
import { createBackendClients } from '../core/api/backendClients';
import { createHttpClient } from '../core/api/httpClient';
import { StaticAreaMap } from '../ui/map/StaticAreaMap';
import type { AppServices } from '../ui/services';
import { backgroundTask } from './backgroundTask';
import { haptics } from './haptics';
import { heading } from './heading';
import { location } from './location';
import { NativeAreaMap } from './NativeAreaMap';
import { NativeTimeField } from './NativeTimeField';
import { network } from './network';
import { createNotificationCenter } from './notifications';
import { photos } from './photos';
import { createSharing } from './sharing';
import { clock, getLocale, lifecycle } from './system';

/** The `extra` of app.config.js. */
const buildSettingsSchema = z.object({ apiUrl: z.string(), metaAppId: z.string(), hasGoogleMapsKey: z.boolean() });

export function createDeviceServices(): AppServices {
  const { apiUrl, metaAppId, hasGoogleMapsKey } = buildSettingsSchema.parse(Constants.expoConfig?.extra);
  return {
    ...createBackendClients(createHttpClient(apiUrl, fetch), AsyncStorage),
    storage: AsyncStorage,
    clock,
    getLocale,
    lifecycle,
    network,
    location,
    heading,
    haptics,
    photos,
    backgroundTask,
    notifications: createNotificationCenter(),
    sharing: createSharing(metaAppId),
    createUuid: randomUUID,
    setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'auto' ? 'unspecified' : theme),
    openSystemSettings: () => void Linking.openSettings(),
    // On Android, react-native-maps crashes without a Google key even when it draws no Google tiles.
    AreaMap: Platform.OS === 'android' && !hasGoogleMapsKey ? StaticAreaMap : NativeAreaMap,
    TimeField: NativeTimeField,
  };
}
