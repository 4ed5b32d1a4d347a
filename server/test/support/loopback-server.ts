import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';

/** Starts a server that records its requests and answers them with `handler`, for one test. */
export async function startLoopbackServer(handler: RequestHandler) {
  const requests: Request[] = [];
  const server = express()
    .use(express.json({ limit: '5mb' }), (request, response, next) => {
      requests.push(request);
      handler(request, response, next);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
