import Constants from 'expo-constants';
import { createDeviceServices } from '../../device/createDeviceServices';
import type { AppServices } from '../../ui/services';
import { applyScenario } from './applyScenario';

/** The real device adapters, with the API on the host that serves Metro. */
export function createPhoneServices(): AppServices {
  return applyScenario(createDeviceServices(), new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
}
