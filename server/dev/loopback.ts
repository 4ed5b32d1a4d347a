import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Starts `server` on an ephemeral loopback port and returns its URL. */
export async function listenOnLoopback(server: Server, protocol = 'http'): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `${protocol}://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
