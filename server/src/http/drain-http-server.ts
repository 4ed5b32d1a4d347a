import { once } from 'node:events';
import type { Server } from 'node:http';

// Longer than the slowest route, /analyze.
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves when the requests in progress have ended. */
export async function drainHttpServer(httpServer: Server): Promise<void> {
  // `close` alone leaves a keep-alive connection open if it was busy at the time.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
