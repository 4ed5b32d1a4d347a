import type { Request } from 'express';

export const CITY_FAULT_NAMES = [
  // Every call fails, and no ticket is created.
  'refuse_connections',
  'hang',
  'unavailable_503',
  'rate_limit_429',
  'html_200',
  // A POST is refused.
  'reject_400',
  'refuse_key_403',
  'require_email',
  // A POST creates its ticket, and the response does not confirm it.
  'accept_then_drop',
  'accept_then_hang',
  'accept_then_500',
  'accept_then_html',
  // A POST succeeds, and the city behaves differently otherwise.
  'immediate_id',
  'slow_token',
  'pending_token_404',
  'changed_service_code',
  'changed_whitespace',
  'ignored_page_size',
] as const;

export type CityFaultName = (typeof CITY_FAULT_NAMES)[number];

/** Sent in place of the normal response. A string body is sent as it is, any other as JSON. */
export interface StubResponse {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
}

export type CallFault = CityFaultName | StubResponse | null;

export interface FaultContext {
  getCallFault: (request: Request) => CallFault;
  /** Resolves at the next `releaseHangingCalls`. */
  waitForRelease: () => Promise<unknown>;
}
