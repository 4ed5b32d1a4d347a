import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { listServiceTypes } from './service-type-repository.js';
import { serviceTypeSchema } from './service-type-schemas.js';

export const serviceTypeRoutes = [
  defineRoute({
    method: 'get',
    path: '/services',
    operationId: 'listServiceTypes',
    summary: "List the city's service types, from the cache",
    access: 'public',
    response: z.object({ items: z.array(serviceTypeSchema) }),
    handler: async (_input, { db }) => ({ items: await listServiceTypes(db) }),
  }),
];
