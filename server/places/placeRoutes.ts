import type { FastifyInstance } from 'fastify';
import { coordinatesQuerySchema, errorReplySchema } from '../../core/api/commonSchemas';
import { geocodeResultsSchema, nearestPlaceSchema, placeSearchQuerySchema } from '../../core/api/placeSchemas';
import type { Coordinates } from '../../core/geo/coordinates';
import type { ServerDependencies } from '../dependencies';
import { findNearestTown } from './findNearestTown';
import { searchPlaces } from './searchPlaces';

export function registerPlaceRoutes(server: FastifyInstance, { database }: ServerDependencies): void {
  server.get<{ Querystring: { query: string } }>(
    '/places',
    {
      schema: {
        summary: 'Up to eight places for a town, a region, a country or coordinates, best first',
        querystring: placeSearchQuerySchema,
        response: { 200: geocodeResultsSchema, 400: errorReplySchema },
      },
    },
    ({ query }) => searchPlaces(database, query.query),
  );

  server.get<{ Querystring: Coordinates }>(
    '/places/nearest',
    {
      schema: {
        summary: 'The nearest town, or null when none lies within 50 km',
        querystring: coordinatesQuerySchema,
        response: { 200: nearestPlaceSchema, 400: errorReplySchema },
      },
    },
    ({ query }) => findNearestTown(database, query),
  );
}
