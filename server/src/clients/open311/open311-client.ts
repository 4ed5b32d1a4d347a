import type { z } from 'zod';
import { Open311Error } from './open311-error.js';
import {
  type CityAttribute,
  type CityRequest,
  type CityService,
  cityRequestListSchema,
  errorListSchema,
  serviceDefinitionSchema,
  serviceListSchema,
  singleCityRequestSchema,
} from './response-schemas.js';
import { type CitySubmission, encodeSubmissionForm } from './submission-form.js';
import {
  classifySubmissionError,
  classifySubmissionResponse,
  type SubmissionOutcome,
} from './submission-outcome.js';
import { type CityResponse, fetchCityResponse } from './transport.js';

const REQUESTED_PAGE_SIZE = 200;

interface Open311ClientOptions {
  url: string;
  apiKey?: string;
  timeoutMs: number;
  /** Called for each response with status 429. */
  onRateLimited?: (retryAfterMs: number) => Promise<void>;
}

interface RequestListQuery {
  page: number;
  requestedAfter?: Date;
}

/** An Open311 GeoReport v2 client. Each method sends exactly one HTTP request. */
export interface Open311Client {
  listServices(signal?: AbortSignal): Promise<CityService[]>;
  /** Resolves to null when the city has no definition for `serviceCode`. */
  getServiceAttributes(serviceCode: string, signal?: AbortSignal): Promise<CityAttribute[] | null>;
  /** Lists one page of requests, most recently updated first. */
  listRequests(query: RequestListQuery, signal?: AbortSignal): Promise<CityRequest[]>;
  getRequest(id: string, signal?: AbortSignal): Promise<CityRequest | null>;
  /** Resolves to the request id, or to null while the id is pending. */
  resolveToken(token: string, signal?: AbortSignal): Promise<string | null>;
  /** Never rejects: every failure is an outcome. */
  submitRequest(submission: CitySubmission): Promise<SubmissionOutcome>;
}

export function createOpen311Client(options: Open311ClientOptions): Open311Client {
  const { apiKey, timeoutMs, onRateLimited } = options;
  const baseUrl = options.url.replace(/\/+$/, '');
  // Reads carry the key too, because the city raises the rate limit only for calls that have it.
  const headers = {
    Accept: 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };

  async function sendRequest(path: string, init: RequestInit): Promise<CityResponse> {
    const response = await fetchCityResponse(baseUrl + path, { ...init, headers }, timeoutMs);
    if (response.status === 429) await onRateLimited?.(response.retryAfterMs);
    return response;
  }

  async function findResource<T>(
    collection: string,
    id: string,
    schema: z.ZodType<T>,
    signal?: AbortSignal,
  ): Promise<T | null> {
    const response = await sendRequest(`/${collection}/${encodeURIComponent(id)}.json`, { signal });
    return response.status === 404 ? null : parseBody(response, schema);
  }

  return {
    async listServices(signal) {
      return parseBody(await sendRequest('/services.json', { signal }), serviceListSchema);
    },

    getServiceAttributes(serviceCode, signal) {
      return findResource('services', serviceCode, serviceDefinitionSchema, signal);
    },

    async listRequests({ page, requestedAfter }, signal) {
      const query = new URLSearchParams({
        page: String(page),
        page_size: String(REQUESTED_PAGE_SIZE),
        ...(requestedAfter && { start_date: requestedAfter.toISOString().replace(/\.\d+/, '') }),
      });
      const response = await sendRequest(`/requests.json?${query.toString()}`, { signal });
      return parseBody(response, cityRequestListSchema);
    },

    async getRequest(id, signal) {
      const record = await findResource('requests', id, singleCityRequestSchema, signal);
      return record?.id === id ? record : null;
    },

    async resolveToken(token, signal) {
      const record = await findResource('tokens', token, singleCityRequestSchema, signal);
      return record?.id ?? null;
    },

    submitRequest(submission) {
      const body = encodeSubmissionForm(submission, apiKey);
      // Following a redirect would send the form a second time.
      return sendRequest('/requests.json', { method: 'POST', body, redirect: 'manual' }).then(
        classifySubmissionResponse,
        classifySubmissionError,
      );
    },
  };
}

function parseBody<T>({ status, json }: CityResponse, schema: z.ZodType<T>): T {
  if (status !== 200) {
    throw new Open311Error('unexpected_status', `A GET returned status ${status}`, status);
  }

  // An error list would otherwise parse as records whose optional fields are all absent.
  const result = schema.safeParse(json);
  if (!result.success || errorListSchema.safeParse(json).success) {
    throw new Open311Error('unreadable_body', 'A GET returned status 200 with an unreadable body');
  }
  return result.data;
}
