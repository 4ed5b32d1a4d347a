import { z } from 'zod';
import { defaultToNull, textSchema } from './field-schemas.js';
import { errorListSchema, singleCityRequestSchema } from './response-schemas.js';
import type { CityResponse } from './transport.js';

const ERROR_MESSAGE_MAX_LENGTH = 1000;

export type SubmissionOutcome =
  /** A ticket exists. At least one of `id` and `token` is set. */
  | { kind: 'accepted'; id: string | null; token: string | null }
  /** No ticket exists, and the same POST would fail again. */
  | { kind: 'rejected' | 'access_refused'; message: string | null }
  /** No ticket exists, and the same POST can be repeated. */
  | { kind: 'not_processed'; retryAfterMs: number }
  /** A ticket may exist. */
  | { kind: 'unconfirmed' };

/** A fetch error that occurs before any byte of the request is sent. */
const connectionErrorSchema = z.object({
  cause: z.union([
    z.object({ syscall: z.enum(['getaddrinfo', 'connect']) }),
    z.object({ code: z.literal('UND_ERR_CONNECT_TIMEOUT') }),
    // Node aggregates the connection errors of a host that has several addresses.
    z.instanceof(AggregateError),
  ]),
});

export function classifySubmissionError(error: unknown): SubmissionOutcome {
  return connectionErrorSchema.safeParse(error).success
    ? { kind: 'not_processed', retryAfterMs: 0 }
    : { kind: 'unconfirmed' };
}

export function classifySubmissionResponse(response: CityResponse): SubmissionOutcome {
  const { status } = response;
  if (status < 300) {
    const ticket = singleCityRequestSchema.safeParse(response.json).data;
    if (ticket?.id || ticket?.token) {
      return { kind: 'accepted', id: ticket.id, token: ticket.token };
    }
  }
  if (status === 429) return { kind: 'not_processed', retryAfterMs: response.retryAfterMs };
  if (status === 401 || status === 403) {
    return { kind: 'access_refused', message: getErrorMessage(response) };
  }
  if (status >= 400 && status < 500 && status !== 408) {
    return { kind: 'rejected', message: getErrorMessage(response) };
  }
  return { kind: 'unconfirmed' };
}

/** Returns the message of a JSON error list or a plain-text body, and null for markup. */
function getErrorMessage({ json, text }: CityResponse): string | null {
  const errors = errorListSchema.safeParse(json).data ?? [];
  const isPlainText = json === undefined && !text.trimStart().startsWith('<');
  const message = isPlainText ? text : errors.map((error) => error.description).join(' ');
  return defaultToNull(textSchema).parse(message.slice(0, ERROR_MESSAGE_MAX_LENGTH));
}
