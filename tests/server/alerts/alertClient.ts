import type { FastifyInstance, InjectOptions } from 'fastify';
import type { AlertForecast, Subscription } from '../../../core/api/alertSchemas';
import type { ReadingLocation } from '../../../core/api/readingSchemas';
import { BERGEN } from '../../support/locations';
import { createUuidFixture } from '../../support/stateFixtures';

export function createSubscriptionFixture(
  { lat, lon, timeZone }: ReadingLocation = BERGEN,
  threshold = 20,
): Subscription {
  return { lat, lon, timeZone, threshold };
}

/** Registers a new token, and returns the requests that a phone sends with it. */
export async function registerAlertClient(server: FastifyInstance) {
  const registration = await server.inject({ method: 'POST', url: '/alerts/registration' });
  const { token } = registration.json<{ token: string }>();
  const sendRequest = (request: InjectOptions) =>
    server.inject({ ...request, headers: { authorization: `Bearer ${token}` } });

  return {
    token,
    sendRequest,
    putSubscription: (body: object = createSubscriptionFixture(), placeId = createUuidFixture(0)) =>
      sendRequest({ method: 'PUT', url: `/alerts/subscriptions/${placeId}`, body }),
    deleteSubscription: (placeId = createUuidFixture(0)) =>
      sendRequest({ method: 'DELETE', url: `/alerts/subscriptions/${placeId}` }),
    deleteRegistration: () => sendRequest({ method: 'DELETE', url: '/alerts/registration' }),
    getForecasts: async () => (await sendRequest({ url: '/alerts' })).json<AlertForecast[]>(),
  };
}

export type AlertClient = Awaited<ReturnType<typeof registerAlertClient>>;
