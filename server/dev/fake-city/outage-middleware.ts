import type { Request, RequestHandler } from 'express';
import type { CityFaultName } from './faults.js';
import { sendError, sendFirewallPage } from './wire-format.js';

export const RETRY_AFTER_SECONDS = 2;

interface OutageMiddlewareOptions {
  getCallFault: (request: Request) => CityFaultName | null;
  waitForRelease: () => Promise<unknown>;
}

/** Applies the faults that end any call before its route runs. */
export function createOutageMiddleware(options: OutageMiddlewareOptions): RequestHandler {
  return async (request, response, next) => {
    switch (options.getCallFault(request)) {
      case 'hang':
        await options.waitForRelease();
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
