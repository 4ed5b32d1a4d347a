import { EventEmitter } from 'node:events';

import { handleRequest, type FakeRequest, type FakeResponse } from './fake-server';
import { phone } from './phone';

const LATENCY_MS = 10;

interface Fault {
  /** Replaces the server, which then does not see the request. */
  response?: FakeResponse;
  /** Delays the response to a request that was processed, possibly beyond its timeout. */
  delayMs?: number;
}

const emitter = new EventEmitter().setMaxListeners(0);
const pendingTimers = new Map<number, ReturnType<typeof setTimeout>>();
const faultsByRoute = new Map<string, Fault[]>();
let requests: FakeRequest[] = [];
let lastRequestId = 0;

/** Applies `fault` to the next `count` requests of `route`, such as "POST /requests". */
export function injectFault(route: string, fault: Fault, count = 1) {
  faultsByRoute.set(route, Array(count).fill(fault));
}

export function getRequests(route: string) {
  return requests.filter((request) => request.route === route);
}

export function resetNetwork() {
  faultsByRoute.clear();
  requests = [];
}

function abortRequest(requestId: number) {
  clearTimeout(pendingTimers.get(requestId));
  pendingTimers.delete(requestId);
}

function failRequest(requestId: number, hasTimedOut: boolean) {
  abortRequest(requestId);
  emitter.emit('didCompleteNetworkResponse', [requestId, 'Connection failed', hasTimedOut]);
}

function completeRequest(requestId: number, { status, body = '', headers = {} }: FakeResponse) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  pendingTimers.delete(requestId);
  emitter.emit('didReceiveNetworkResponse', [requestId, status, headers]);
  emitter.emit('didReceiveNetworkData', [requestId, text]);
  emitter.emit('didCompleteNetworkResponse', [requestId]);
}

export function failPendingRequests() {
  for (const requestId of [...pendingTimers.keys()]) failRequest(requestId, false);
}

function scheduleResponse(requestId: number, request: FakeRequest, timeoutMs: number) {
  if (!phone.isOnline) return setTimeout(() => failRequest(requestId, false), LATENCY_MS);

  requests.push(request);
  const fault = faultsByRoute.get(request.route)?.shift() ?? {};
  const { response = handleRequest(request), delayMs = LATENCY_MS } = fault;
  return timeoutMs > 0 && delayMs > timeoutMs
    ? setTimeout(() => failRequest(requestId, true), timeoutMs)
    : setTimeout(() => completeRequest(requestId, response), delayMs);
}

/** The native side of React Native's XMLHttpRequest, so that axios runs as it does on a phone. */
export const networking = {
  abortRequest,
  addListener(event, listener) {
    emitter.on(event, listener);
    return { remove: () => emitter.off(event, listener) };
  },
  sendRequest(method, _name, url, headers, data, _type, _isIncremental, timeoutMs, onCreated) {
    const route = `${method} ${new URL(url).pathname}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data?.getParts();
    lastRequestId += 1;
    onCreated(lastRequestId);
    pendingTimers.set(
      lastRequestId,
      scheduleResponse(lastRequestId, { route, headers, body }, timeoutMs),
    );
  },
};
