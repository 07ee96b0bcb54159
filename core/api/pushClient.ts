import { z } from 'zod';
import { roundCoordinates } from '../geo/coordinates';
import type { KeyValueStorage } from '../sources/deviceSources';
import type { PushGateway } from '../sources/pushGateway';
import { alertForecastsSchema, registrationSchema } from './alertSchemas';
import { emptyReplySchema } from './commonSchemas';
import { hasStatus, type ApiRequest, type HttpClient } from './httpClient';

const REGISTRATION_PATH = '/alerts/registration';

/** `subscriptions` holds the request bodies by place id, to restore them after the token expires. */
const storedRegistrationSchema = z.object({ token: z.string(), subscriptions: z.record(z.string(), z.unknown()) });
type Registration = z.infer<typeof storedRegistrationSchema>;

function getStorageKey(installId: string): string {
  return `push:${installId}`;
}

function createSubscriptionRequest(method: 'PUT' | 'DELETE', placeId: string, body?: unknown): ApiRequest<unknown> {
  return { method, path: `/alerts/subscriptions/${placeId}`, body, replySchema: emptyReplySchema };
}

/** `installId` is only a storage key and is never sent. Calls must not overlap. */
export function createPushClient({ sendRequest }: HttpClient, storage: KeyValueStorage): PushGateway {
  let currentInstallId = '';

  async function readRegistration(installId: string): Promise<Registration | null> {
    const json = await storage.getItem(getStorageKey(installId));
    return json === null ? null : storedRegistrationSchema.parse(JSON.parse(json));
  }

  function storeRegistration(registration: Registration): Promise<void> {
    return storage.setItem(getStorageKey(currentInstallId), JSON.stringify(registration));
  }

  async function requireRegistration(): Promise<Registration> {
    const registration = await readRegistration(currentInstallId);
    if (!registration) throw new Error('PushGateway.register must succeed first');
    return registration;
  }

  async function requestToken(subscriptions: Registration['subscriptions']): Promise<string> {
    const { token } = await sendRequest({ method: 'POST', path: REGISTRATION_PATH, replySchema: registrationSchema });
    for (const [placeId, body] of Object.entries(subscriptions)) {
      await sendRequest({ ...createSubscriptionRequest('PUT', placeId, body), bearerToken: token });
    }
    await storeRegistration({ token, subscriptions });
    return token;
  }

  async function sendAuthorized<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    const { token, subscriptions } = await requireRegistration();
    try {
      return await sendRequest({ ...request, bearerToken: token });
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      return sendRequest({ ...request, bearerToken: await requestToken(subscriptions) });
    }
  }

  /** An undefined `body` deletes the subscription; JSON.stringify then omits its key. */
  async function setSubscription(placeId: string, body: unknown): Promise<void> {
    const { token, subscriptions } = await requireRegistration();
    await storeRegistration({ token, subscriptions: { ...subscriptions, [placeId]: body } });
    await sendAuthorized(createSubscriptionRequest(body ? 'PUT' : 'DELETE', placeId, body));
  }

  return {
    async register(installId) {
      currentInstallId = installId;
      try {
        return (await readRegistration(installId))?.token ?? (await requestToken({}));
      } catch (error) {
        if (hasStatus(error, 403)) return null;
        throw error;
      }
    },
    // The phone applies the lead time and quiet hours itself, so the server never receives them.
    schedule: (placeId, threshold, _leadHours, _quiet, location) =>
      setSubscription(placeId, { ...roundCoordinates(location), timeZone: location.timeZone, threshold }),
    cancel: (placeId) => setSubscription(placeId, undefined),
    fetchAlertForecasts: () => sendAuthorized({ path: '/alerts', replySchema: alertForecastsSchema }),
    async unregister(installId) {
      const bearerToken = (await readRegistration(installId))?.token;
      if (!bearerToken) return;
      try {
        await sendRequest({ method: 'DELETE', path: REGISTRATION_PATH, bearerToken, replySchema: emptyReplySchema });
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
      }
      await storage.removeItem(getStorageKey(installId));
    },
  };
}
