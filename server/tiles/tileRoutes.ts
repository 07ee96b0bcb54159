import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';

export function registerTileRoutes(_server: FastifyInstance, _dependencies: ServerDependencies): void {}
