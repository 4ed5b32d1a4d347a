import { z } from 'zod';
import inputLimits from '../../data/input-limits.json' with { type: 'json' };
import { defineRoute } from '../../http/route.js';
import { coordinatesQuerySchema } from '../../http/schemas.js';
import { createSingleLineSchema } from '../../http/text-schemas.js';
import { addressMatchSchema, addressSchema } from './geocoding-schemas.js';

export const geocodingRoutes = [
  defineRoute({
    method: 'get',
    path: '/geocode',
    operationId: 'reverseGeocode',
    summary: 'Get the address nearest to a point; the fields are null with no street within 100 m',
    access: 'public',
    query: coordinatesQuerySchema,
    response: addressSchema,
    handler: ({ query }, { geocoder }) => geocoder.reverseGeocode(query),
  }),
  defineRoute({
    method: 'get',
    path: '/geocode/search',
    operationId: 'searchAddresses',
    summary: 'Find addresses, intersections and streets from partial text, best match first',
    access: 'public',
    query: z.object({
      query: createSingleLineSchema({ maxLength: inputLimits.searchQueryMaxLength }),
    }),
    response: z.object({ items: z.array(addressMatchSchema) }),
    handler: ({ query }, { geocoder }) => ({ items: geocoder.searchAddresses(query.query) }),
  }),
];
