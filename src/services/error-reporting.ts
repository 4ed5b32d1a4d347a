import { getAdapters } from '@/adapters/registry';
import { ApiError } from '@/api/api-error';
import { redactError } from '@/domain/error-redaction';

/** Sends `error` to the crash reporter. API errors are ordinary outcomes, and are not sent. */
export function recordUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) getAdapters().crashReporter.recordError(redactError(error));
}
