import { createBackendClients } from '../../core/api/backendClients';
import { createHttpClient, type Fetch } from '../../core/api/httpClient';
import type { BackendServices } from '../../core/sources/services';
import { SECOND_MS } from '../../core/time/durations';
import type { AppServices } from '../../ui/services';
import { createEmitter } from '../createEmitter';
import { SCENARIO_PATH, scenarioSchema } from '../scenario';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Connects `device` to the development API on `hostname`, and makes it follow that server's clock and network. */
export function applyScenario(device: Omit<AppServices, keyof BackendServices>, hostname: string): AppServices {
  const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
  const scenarioClient = createHttpClient(apiUrl, fetch);
  const foreground = createEmitter();
  let scenario = scenarioSchema.parse({});

  async function pollScenario(): Promise<void> {
    const previous = scenario;
    scenario = await scenarioClient
      .sendRequest({ path: SCENARIO_PATH, replySchema: scenarioSchema })
      .catch(() => previous);
    // On a foreground event the app reads the clock and the network again, and refreshes.
    if (JSON.stringify(scenario) !== JSON.stringify(previous)) foreground.emit();
  }

  const firstPoll = pollScenario();
  setInterval(() => void pollScenario(), POLL_INTERVAL_MS);
  device.lifecycle.addForegroundListener(foreground.emit);
  const fetchUnlessOffline: Fetch = (url, init) =>
    scenario.isOffline ? Promise.reject(new TypeError('Network request failed')) : fetch(url, init);

  return {
    ...device,
    ...createBackendClients(createHttpClient(apiUrl, fetchUnlessOffline), device.storage),
    // Launch waits for storage, so the first frame already has the scenario's clock.
    storage: { ...device.storage, getItem: (key) => firstPoll.then(() => device.storage.getItem(key)) },
    clock: { ...device.clock, getNowMs: () => device.clock.getNowMs() + scenario.clockOffsetMs },
    network: {
      isOnline: async () => !scenario.isOffline && device.network.isOnline(),
      addChangeListener: (listener) =>
        device.network.addChangeListener((isOnline) => listener(isOnline && !scenario.isOffline)),
    },
    lifecycle: { addForegroundListener: foreground.addListener },
  };
}
