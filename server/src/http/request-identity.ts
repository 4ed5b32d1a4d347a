import { isIPv6 } from 'node:net';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** Returns an empty string, which matches no session, when the request has no bearer token. */
export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Returns the IPv4 address, or the /64 prefix of an IPv6 address, all of which one client holds. */
export function getClientKey({ ip = '' }: Request): string {
  return isIPv6(ip) ? ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.') : ip;
}
