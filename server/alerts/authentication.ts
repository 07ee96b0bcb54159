import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { hashToken, renewRegistration } from './registrations';

const BEARER_HEADER_PATTERN = /^Bearer +(\S+)$/i;
const TOKEN_HASH_DECORATOR = 'tokenHash';

export function sendUnauthorized(reply: FastifyReply): FastifyReply {
  return reply.status(401).header('www-authenticate', 'Bearer').send({ message: 'Bearer token is missing or unknown' });
}

/** Makes every route of `scope` require a registered bearer token. Each accepted request renews the registration. */
export function requireBearerToken(scope: FastifyInstance, { database, getNowMs }: ServerDependencies): void {
  scope.decorateRequest(TOKEN_HASH_DECORATOR, null);

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ alertToken: [] }] };
  });

  // An onRequest hook would query the database before the rate limit applies.
  scope.addHook('preValidation', async (request, reply) => {
    const token = BEARER_HEADER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (!token) return sendUnauthorized(reply);

    const tokenHash = hashToken(token);
    const isRegistered = await renewRegistration(database, tokenHash, getNowMs());
    if (!isRegistered) return sendUnauthorized(reply);
    request.setDecorator(TOKEN_HASH_DECORATOR, tokenHash);
  });
}

/** For routes under `requireBearerToken`. */
export function getTokenHash(request: FastifyRequest): Buffer {
  return request.getDecorator<Buffer>(TOKEN_HASH_DECORATOR);
}
