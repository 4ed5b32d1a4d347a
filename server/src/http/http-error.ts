import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'code_incorrect',
    'code_expired',
    'not_found',
    'report_id_conflict',
    'report_deleted',
    'payload_too_large',
    'photo_invalid',
    'photo_not_found',
    'unknown_service_code',
    'invalid_attributes',
    'outside_city',
    'rate_limited',
    'service_unavailable',
    'internal_error',
  ])
  .meta({ id: 'ErrorCode' });

type ErrorCode = z.output<typeof errorCodeSchema>;

export const errorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });

interface HttpErrorOptions extends ErrorOptions {
  /** Maps each invalid field to its message. */
  fields?: Record<string, string>;
  headers?: Record<string, string>;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly options: HttpErrorOptions = {},
  ) {
    super(message, options);
  }
}
