import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { HeadingSource } from '../../core/sources/deviceSources';
import { network } from '../../device/network';
import { clock, getLocale, lifecycle } from '../../device/system';
import { StaticAreaMap } from '../../ui/map/StaticAreaMap';
import type { AppServices } from '../../ui/services';
import { createFakeDevice } from '../fakeDevice';
import { createFakeNotifications } from '../fakeNotifications';
import { applyScenario } from './applyScenario';
import { TypedTimeField } from './TypedTimeField';

const HEADING_INTERVAL_MS = 50;
const SWEEP_MS_PER_DEGREE = 60;

/** `option` is a fixed magnetic heading, "none" for no sensor, or null for a slow turn. */
function createPreviewHeading(option: string | null): HeadingSource {
  return {
    isAvailable: () => Promise.resolve(option !== 'none'),
    addHeadingListener(listener) {
      const timer = setInterval(
        () => listener(Number(option ?? Date.now() / SWEEP_MS_PER_DEGREE) % 360),
        HEADING_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}

/** Captures a copy outside the scaled preview, because view-shot's browser renderer misplaces text under a transform. */
async function captureCard(view: View): Promise<string> {
  const copy = document.body.appendChild((view as unknown as HTMLElement).cloneNode(true));
  return captureRef({ current: copy }, { result: 'data-uri' }).finally(() => document.body.removeChild(copy));
}

function downloadImage(href: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: 'sunshower.png' }).click();
  return Promise.resolve();
}

/** The real API, with stand-ins for the phone. The page's query parameters set how they behave. */
export function createPreviewServices(): AppServices {
  const options = new URLSearchParams(window.location.search);
  const fakeDevice = createFakeDevice();
  const notifications = createFakeNotifications(() => services.clock.getNowMs());
  notifications.isPermissionGranted = options.get('notifications') !== 'denied';

  const services: AppServices = applyScenario(
    {
      ...fakeDevice,
      AreaMap: StaticAreaMap,
      TimeField: TypedTimeField,
      clock,
      lifecycle,
      network,
      notifications,
      storage: AsyncStorage,
      createUuid: randomUUID,
      getLocale: () => ({ ...getLocale(), is24Hour: options.get('hours') !== '12' }),
      location:
        options.get('location') === 'denied'
          ? { requestCoordinates: () => Promise.resolve(null) }
          : fakeDevice.location,
      heading: createPreviewHeading(options.get('heading')),
      sharing: {
        captureCard,
        openShareSheet: downloadImage,
        canShareToInstagram: () => Promise.resolve(options.get('instagram') === 'installed'),
        shareToInstagram: downloadImage,
      },
    },
    window.location.hostname,
  );
  return services;
}
