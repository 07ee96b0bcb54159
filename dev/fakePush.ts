import type { AlertForecast } from '../core/api/alertSchemas';
import type { PushGateway } from '../core/sources/pushGateway';

export interface FakePush extends PushGateway {
  mode: 'normal' | 'refusing' | 'unreachable';
  /** Each call that reached the gateway: its method name, then its arguments. */
  calls: [keyof PushGateway, ...unknown[]][];
  /** The reply of `fetchAlertForecasts`. */
  forecasts: AlertForecast[];
}

export function createFakePush(): FakePush {
  function recordCall(...call: FakePush['calls'][number]): Promise<void> {
    if (fake.mode === 'unreachable') return Promise.reject(new Error('Fake push gateway is unreachable'));
    fake.calls.push(call);
    return Promise.resolve();
  }

  const fake: FakePush = {
    mode: 'normal',
    calls: [],
    forecasts: [],
    register: (installId) =>
      recordCall('register', installId).then(() => (fake.mode === 'refusing' ? null : 'fake-token')),
    schedule: (...callArguments) => recordCall('schedule', ...callArguments),
    cancel: (placeId) => recordCall('cancel', placeId),
    fetchAlertForecasts: () => recordCall('fetchAlertForecasts').then(() => fake.forecasts),
    unregister: (installId) => recordCall('unregister', installId),
  };
  return fake;
}
