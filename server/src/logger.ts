import { pino, type DestinationStream, type Logger } from 'pino';

const LOGGED_ERROR_PROPERTIES = [
  'code',
  'syscall',
  'constraint',
  'table',
  'status',
  'statusCode',
  'responseCode',
];
const STACK_FRAME_PATTERN = /^ {4}at .*:\d+:\d+\)?$/gm;

/**
 * Omits `message` and every property that is not listed: database errors quote query parameters,
 * SMTP errors quote the recipient, and model errors hold the whole photo.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };

  const properties = Object.entries(error).filter(([key]) => LOGGED_ERROR_PROPERTIES.includes(key));
  return {
    type: error.constructor.name,
    ...Object.fromEntries(properties),
    stack: error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN)?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors as `logger.error({ err }, 'Message')`; without a message, pino logs the error's. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
