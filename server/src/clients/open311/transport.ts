import { runWithTimeout } from './run-with-timeout.js';

const DEFAULT_RETRY_AFTER_MS = 5_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

export interface CityResponse {
  status: number;
  text: string;
  /** Undefined when the body is not JSON. */
  json: unknown;
  /** The Retry-After delay of a 429 response; 0 for any other status. */
  retryAfterMs: number;
}

/** Sends one HTTP request. `timeoutMs` covers the connection, the headers and the body. */
export function fetchCityResponse(
  url: string,
  init: RequestInit,
  timeoutMs: number,
): Promise<CityResponse> {
  return runWithTimeout(timeoutMs, async (timeoutSignal) => {
    const signal = init.signal ? AbortSignal.any([init.signal, timeoutSignal]) : timeoutSignal;
    const response = await fetch(url, { ...init, signal });
    const text = await response.text();
    const retryAfterMs =
      response.status === 429 ? parseRetryAfterMs(response.headers.get('Retry-After') ?? '') : 0;
    return { status: response.status, text, json: parseJson(text), retryAfterMs };
  });
}

function parseRetryAfterMs(header: string): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  if (Number.isNaN(delayMs)) return DEFAULT_RETRY_AFTER_MS;
  return Math.min(Math.max(delayMs, 0), MAX_RETRY_AFTER_MS);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
