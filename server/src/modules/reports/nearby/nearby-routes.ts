import { z } from 'zod';
import { defineRoute } from '../../../http/route.js';
import { coordinatesQuerySchema, dateTimeSchema } from '../../../http/schemas.js';
import { cityIdentifierSchema } from '../report-schemas.js';
import { findNearbyRequests } from './nearby-service.js';

const nearbyRequestSchema = z
  .object({
    cityRequestId: z.string(),
    serviceName: z.string(),
    address: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    distanceMeters: z.int(),
    requestedAt: dateTimeSchema,
  })
  .meta({ id: 'NearbyRequest' });

export const nearbyRoutes = [
  defineRoute({
    method: 'get',
    path: '/nearby-requests',
    operationId: 'listNearbyRequests',
    summary: "List the city's open requests of one category within 75 m, nearest first",
    access: 'user',
    query: coordinatesQuerySchema.extend({ serviceCode: cityIdentifierSchema }),
    response: z.object({ items: z.array(nearbyRequestSchema) }),
    async handler({ query }, { db }) {
      return { items: await findNearbyRequests(db, query, query.serviceCode) };
    },
  }),
];
