import type { AxiosError, AxiosResponse } from 'axios';

import type { ErrorBody, ErrorCode } from '@/domain/api-types';

const TRANSIENT_CODES: ErrorCode[] = [
  'network_error',
  'rate_limited',
  'service_unavailable',
  'internal_error',
  'unauthorized',
];

/** Replaces axios's error, which holds the bearer token and the request body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | null;

  constructor(code: ErrorCode, retryAfterSeconds: number | null = null) {
    super(`API request failed with code "${code}"`);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A response without our error body came from a proxy or a captive portal, not from the server. */
function getResponseCode(response: AxiosResponse<ErrorBody | undefined> | undefined): ErrorCode {
  if (typeof response?.data?.code !== 'string') return 'network_error';
  const { code } = response.data;
  const isGatewayCode = response.status >= 500 && !TRANSIENT_CODES.includes(code);
  return isGatewayCode ? 'service_unavailable' : code;
}

export function convertToApiError({ response }: AxiosError<ErrorBody | undefined>): ApiError {
  return new ApiError(getResponseCode(response), Number(response?.headers['retry-after']) || null);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function getRetryAfterSeconds(error: unknown): number | null {
  return error instanceof ApiError ? error.retryAfterSeconds : null;
}

/** True where the same request can succeed later, or after the next sign-in. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error));
}
