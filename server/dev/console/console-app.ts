import { createRequire } from 'node:module';
import path from 'node:path';
import express, { type Express } from 'express';
import { createErrorHandler, rejectUnknownRoute } from '../../src/http/error-handler.js';
import { createLogger } from '../../src/logger.js';
import type { FakeCity } from '../fake-city/fake-city.js';
import type { FakeVision } from '../fake-vision.js';
import type { Inbox } from '../inbox.js';
import { createPreviewAccessMiddleware } from '../preview-access.js';
import { CITY_FAULT_LABELS, MODEL_FAULT_LABELS } from './fault-labels.js';
import { createFaultRouter } from './fault-routes.js';
import { createTicketRouter } from './ticket-routes.js';

const require = createRequire(import.meta.url);
const FONT_STYLESHEET_PATH = require.resolve('@fontsource-variable/inter');

interface ConsoleOptions {
  inbox: Inbox;
  fakeCity: FakeCity;
  fakeVision: FakeVision;
  previewPort: number;
}

/** The console shows sign-in codes without authentication, so it must listen on loopback only. */
export function createConsoleApp(options: ConsoleOptions): Express {
  const { inbox, fakeCity, fakeVision, previewPort } = options;
  const app = express();
  app.use(createPreviewAccessMiddleware(previewPort), express.json());

  app.get('/api/settings', (_request, response) => {
    response.json({
      previewUrl: `http://localhost:${previewPort}`,
      faultLabels: { city: CITY_FAULT_LABELS, model: MODEL_FAULT_LABELS },
    });
  });
  app.get('/api/messages', (_request, response) => {
    response.json({ items: inbox.getMessages() });
  });
  app.use(createTicketRouter(fakeCity));
  app.use(createFaultRouter(fakeCity, fakeVision));

  app.use(express.static(path.join(import.meta.dirname, 'public')));
  app.use('/assets', express.static(path.join(import.meta.dirname, '../../../assets')));
  app.use('/font', express.static(path.dirname(FONT_STYLESHEET_PATH)));
  app.use(rejectUnknownRoute, createErrorHandler(createLogger()));
  return app;
}
