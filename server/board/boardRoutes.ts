import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';

export function registerBoardRoutes(_server: FastifyInstance, _dependencies: ServerDependencies): void {}
