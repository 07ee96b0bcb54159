import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';

export function registerAlertRoutes(_server: FastifyInstance, _dependencies: ServerDependencies): void {}
