import { createServer } from 'node:http';
import express, { type Request, type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/loopback.js';

/** Starts a server that records its requests and answers them with `handler`, for one test. */
export async function startLoopbackServer(handler: RequestHandler) {
  const requests: Request[] = [];
  const app = express().use(express.json({ limit: '5mb' }), (request, response, next) => {
    requests.push(request);
    handler(request, response, next);
  });
  const server = createServer(app);
  onTestFinished(() => server.close().closeAllConnections());
  return { url: await listenOnLoopback(server), requests };
}
