import type { Request } from 'express';

/** Returns an empty string, which matches no session, when the request has no bearer token. */
export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function getClientKey(request: Request): string {
  return request.ip ?? '';
}
