import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { HttpError } from './http-error.js';

// Express and its body parser mark a malformed request with a 4xx `status`.
const malformedRequestSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;

  const { data } = malformedRequestSchema.safeParse(error);
  if (!data) return new HttpError(500, 'internal_error', 'Internal server error');
  return data.status === 413
    ? new HttpError(413, 'payload_too_large', 'The request body exceeds the size limit')
    : new HttpError(400, 'invalid_request', `Malformed request: ${data.message}`);
}

export function rejectUnknownRoute(request: Request): never {
  throw new HttpError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, options } = convertToHttpError(error);
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    response
      .status(status)
      .set(options.headers ?? {})
      .json({ code, message, fields: options.fields });
  };
}
