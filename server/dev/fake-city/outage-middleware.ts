import type { RequestHandler } from 'express';
import type { FaultContext } from './faults.js';
import { sendError, sendFirewallPage } from './wire-format.js';

export const RETRY_AFTER_SECONDS = 2;

/** Applies the faults that end any call before its route runs. */
export function createOutageMiddleware({
  getCallFault,
  waitForRelease,
}: FaultContext): RequestHandler {
  return async (request, response, next) => {
    const fault = getCallFault(request);
    if (fault && typeof fault === 'object') {
      response
        .status(fault.status)
        .set(fault.headers ?? {})
        .send(fault.body);
      return;
    }
    switch (fault) {
      case 'hang':
        await waitForRelease();
        sendError(response, 504, 'Gateway timeout');
        return;
      case 'unavailable_503':
        sendError(response, 503, 'Service unavailable');
        return;
      case 'rate_limit_429':
        response.set('Retry-After', String(RETRY_AFTER_SECONDS));
        sendError(response, 429, 'Rate limit exceeded');
        return;
      case 'html_200':
        sendFirewallPage(response);
        return;
      default:
        next();
    }
  };
}
