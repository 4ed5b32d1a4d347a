import { z } from 'zod';
import { HttpError } from '../../http/http-error.js';
import { defineRoute } from '../../http/route.js';
import { getDeliveryHealth } from '../reports/delivery/delivery-health.js';

const healthSchema = z
  .object({
    database: z.literal('ok'),
    oldestQueuedReportAgeSeconds: z.int().nullable(),
    lastSyncAgeSeconds: z.int().nullable(),
    isCityAccessRefused: z.boolean(),
  })
  .meta({ id: 'Health' });

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Get the state of the database and of delivery; only a database failure gives 503',
    access: 'public',
    response: healthSchema,
    async handler(_input, { db }) {
      try {
        return { database: 'ok' as const, ...(await getDeliveryHealth(db)) };
      } catch (cause) {
        throw new HttpError(503, 'service_unavailable', 'The database is unavailable', { cause });
      }
    },
  }),
];
