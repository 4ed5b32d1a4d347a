import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { ParsedUrlQuery } from 'node:querystring';
import express, { type Request } from 'express';
import { listenOnLoopback } from '../loopback.js';
import type { CallFault, CityFaultName, FaultContext } from './faults.js';
import { createOutageMiddleware } from './outage-middleware.js';
import { createReadRouter } from './read-routes.js';
import { createSubmissionHandler } from './submission-route.js';
import { createTicketStore, type TicketStore } from './ticket-store.js';

const SLOW_TOKEN_DELAY_MS = 45 * 60_000;

interface FakeCityOptions {
  /** The time from a POST to its ticket's tracking number. */
  idDelayMs?: number;
}

export interface CityCall {
  method: string;
  path: string;
  query: Request['query'];
  /** The form of a POST. */
  fields: ParsedUrlQuery;
  receivedAt: Date;
}

type FaultSelector = (call: CityCall) => CallFault | undefined;

export interface FakeCity extends TicketStore {
  url: string;
  getCalls: () => CityCall[];
  /** Returns the form of every POST, accepted or not. */
  getReceivedRequests: () => ParsedUrlQuery[];
  getFault: () => CityFaultName | null;
  /** Applies `fault` to every later call. */
  setFault: (fault: CityFaultName | null) => Promise<void>;
  /** Runs `selectFault` before each later call. A fault that it returns applies to that call. */
  setFaultSelector: (selectFault: FaultSelector) => void;
  /** Answers the calls that `hang` and `accept_then_hang` are holding. */
  releaseHangingCalls: () => void;
  /** Deletes all tickets and calls. */
  clearRecords: () => void;
  close: () => Promise<void>;
}

/** Starts an Open311 server that behaves like San Francisco's, on an ephemeral loopback port. */
export async function startFakeCity({ idDelayMs = 2000 }: FakeCityOptions = {}): Promise<FakeCity> {
  const calls: CityCall[] = [];
  const callFaults = new WeakMap<Request, CallFault>();
  const releases = new EventEmitter().setMaxListeners(0);
  let fault: CityFaultName | null = null;
  let selectFault: FaultSelector = () => null;

  const store = createTicketStore(() => (fault === 'slow_token' ? SLOW_TOKEN_DELAY_MS : idDelayMs));
  const context: FaultContext = {
    getCallFault: (request) => callFaults.get(request) ?? null,
    waitForRelease: () => once(releases, 'release'),
  };

  const app = express()
    .use(express.urlencoded({ extended: false }))
    .use((request, response, next) => {
      const { method, path, query } = request;
      const fields = { ...(request.body as ParsedUrlQuery | undefined) };
      const call = { method, path, query, fields, receivedAt: new Date() };
      calls.push(call);
      callFaults.set(request, selectFault(call) ?? fault);
      request.body = fields;
      // Without pooled sockets, the call after `refuse_connections` is refused rather than reset.
      response.set('Connection', 'close');
      next();
    })
    .use(createOutageMiddleware(context))
    .use(createReadRouter(store, context))
    .post('/requests.json', createSubmissionHandler(store, context));
  const server = createServer(app);
  const url = await listenOnLoopback(server);
  const { hostname, port } = new URL(url);

  return {
    ...store,
    url,
    getCalls: () => [...calls],
    getReceivedRequests: () =>
      calls.filter((call) => call.method === 'POST').map((call) => call.fields),
    getFault: () => fault,
    async setFault(nextFault) {
      fault = nextFault;
      if (fault === 'refuse_connections') server.close();
      else if (!server.listening) await once(server.listen(Number(port), hostname), 'listening');
    },
    setFaultSelector(selector) {
      selectFault = selector;
    },
    releaseHangingCalls() {
      releases.emit('release');
    },
    clearRecords() {
      store.deleteTickets();
      calls.length = 0;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
