import { finished } from 'node:stream';
import type { Response } from 'express';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { languageSchema } from '../../http/schemas.js';
import { getOwnPhoto } from '../photos/photo-service.js';
import { listServiceTypes } from '../service-types/service-type-repository.js';
import { analysisSchema, FAILED_ANALYSIS } from './analysis-schemas.js';
import { analyzePhoto } from './analyze-photo.js';

/** Aborts when the client disconnects, which cancels a model call that has no recipient. */
function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  finished(response, () => controller.abort());
  return controller.signal;
}

export const analysisRoutes = [
  defineRoute({
    method: 'post',
    path: '/analyze',
    operationId: 'analyzePhoto',
    summary: "Draft a request from one of the caller's photos; a model failure gives empty fields",
    access: 'user',
    body: z.object({ photoUrl: z.string(), language: languageSchema.optional() }),
    response: analysisSchema,
    async handler({ user, body, response }, dependencies) {
      const { db, logger, photoStorage, rateLimiter, visionClient } = dependencies;
      const { photoUrl, language = 'en' } = body;
      const photo = await getOwnPhoto(dependencies, user.id, photoUrl);
      await rateLimiter.consume('analysesPerUser', user.id);
      const [jpeg, services] = await Promise.all([
        photoStorage.readPhoto(photo.id, 'full'),
        listServiceTypes(db),
      ]);

      const signal = createDisconnectSignal(response);
      try {
        return await analyzePhoto(visionClient, { jpeg, services, language, signal });
      } catch (error) {
        if (!signal.aborted) logger.warn({ err: error }, 'Photo analysis failed');
        return FAILED_ANALYSIS;
      }
    },
  }),
];
