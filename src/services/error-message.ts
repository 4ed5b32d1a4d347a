import { getErrorCode, getRetryAfterSeconds } from '@/api/api-error';
import { i18n } from '@/i18n';
import { showToast } from '@/services/toast';

/** Describes `error` in the user's language. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  const retryAfterSeconds = getRetryAfterSeconds(error);
  if (code === 'rate_limited' && retryAfterSeconds) {
    return i18n.t('errors.retryInMinutes', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  // The second key covers a code that the server added after this release.
  return i18n.t([`errors.${code}`, 'errors.internal_error']);
}

/** For a form with one field: the server's refusal of the value reads like the form's own. */
export function getFieldErrorMessage(error: unknown, invalidMessage: string): string {
  return getErrorCode(error) === 'invalid_request' ? invalidMessage : getErrorMessage(error);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
