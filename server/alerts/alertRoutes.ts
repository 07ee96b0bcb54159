import type { FastifyInstance } from 'fastify';
import {
  alertForecastsSchema,
  registrationSchema,
  subscriptionParamsSchema,
  subscriptionSchema,
  type Subscription,
} from '../../core/api/alertSchemas';
import { emptyReplySchema, errorReplySchema } from '../../core/api/commonSchemas';
import { MAX_SAVED_PLACES } from '../../core/places/limits';
import type { ServerDependencies } from '../dependencies';
import { listAlertForecasts } from './alertForecasts';
import { getTokenHash, requireBearerToken, sendUnauthorized } from './authentication';
import { createRegistration, deleteRegistration } from './registrations';
import { deleteSubscription, storeSubscription } from './subscriptions';

function registerAuthenticatedRoutes(scope: FastifyInstance, { database, getNowMs }: ServerDependencies): void {
  scope.delete(
    '/alerts/registration',
    {
      schema: {
        summary: 'Delete the token and its subscriptions',
        response: { 200: emptyReplySchema, 401: errorReplySchema },
      },
    },
    async (request) => {
      await deleteRegistration(database, getTokenHash(request));
      return {};
    },
  );

  scope.put<{ Params: { placeId: string }; Body: Subscription }>(
    '/alerts/subscriptions/:placeId',
    {
      schema: {
        summary: "Create or replace a place's subscription",
        params: subscriptionParamsSchema,
        body: subscriptionSchema,
        response: { 200: emptyReplySchema, 400: errorReplySchema, 401: errorReplySchema, 409: errorReplySchema },
      },
    },
    async (request, reply) => {
      const key = { tokenHash: getTokenHash(request), placeId: request.params.placeId };
      const result = await storeSubscription(database, key, { ...request.body, updatedAt: new Date(getNowMs()) });
      if (result === 'notRegistered') return sendUnauthorized(reply);
      if (result === 'limitReached') {
        return reply.status(409).send({ message: `A token can have at most ${MAX_SAVED_PLACES} subscriptions` });
      }
      return {};
    },
  );

  scope.delete<{ Params: { placeId: string } }>(
    '/alerts/subscriptions/:placeId',
    {
      schema: {
        summary: "Delete a place's subscription, if it exists",
        params: subscriptionParamsSchema,
        response: { 200: emptyReplySchema, 400: errorReplySchema, 401: errorReplySchema },
      },
    },
    async (request) => {
      await deleteSubscription(database, { tokenHash: getTokenHash(request), placeId: request.params.placeId });
      return {};
    },
  );

  scope.get(
    '/alerts',
    {
      schema: {
        summary: 'The alert windows of each subscription that the hourly job has processed',
        response: { 200: alertForecastsSchema, 401: errorReplySchema },
      },
    },
    (request) => listAlertForecasts(database, getTokenHash(request)),
  );
}

export function registerAlertRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, getNowMs } = dependencies;

  server.post(
    '/alerts/registration',
    { schema: { summary: 'Issue a bearer token for the other alert routes', response: { 200: registrationSchema } } },
    async () => ({ token: await createRegistration(database, getNowMs()) }),
  );

  server.register((scope, _options, done) => {
    requireBearerToken(scope, dependencies);
    registerAuthenticatedRoutes(scope, dependencies);
    done();
  });
}
