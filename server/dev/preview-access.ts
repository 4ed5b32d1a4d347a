import cors from 'cors';
import type { RequestHandler } from 'express';
import { crossOriginResourcePolicy } from 'helmet';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

/** Lets the browser preview, which has another origin, read responses and display photos. */
export function createPreviewAccessMiddleware(previewPort: number): RequestHandler[] {
  return [
    cors({
      origin: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
      exposedHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
    crossOriginResourcePolicy({ policy: 'cross-origin' }),
  ];
}
