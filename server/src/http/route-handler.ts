import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import type { User } from '../db/schema/users.js';
import type { Dependencies } from '../dependencies.js';
import { authenticateToken } from '../modules/auth/session-service.js';
import { HttpError } from './http-error.js';
import { getBearerToken, getClientKey } from './request-identity.js';
import type { Route } from './route.js';

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const entries = result.error.issues.map(
    ({ path, message }) => [path.join('.') || 'body', message] as const,
  );
  const message = entries.map((entry) => entry.join(': ')).join('; ');
  throw new HttpError(400, 'invalid_request', message, { fields: Object.fromEntries(entries) });
}

async function authorizeRequest(
  route: Route,
  request: Request,
  dependencies: Dependencies,
): Promise<User | undefined> {
  if (route.access === 'user' || (route.access === 'optional' && request.headers.authorization)) {
    return authenticateToken(dependencies.db, getBearerToken(request));
  }
  if (route.method === 'get') {
    await dependencies.rateLimiter.consume('publicReadsPerIp', getClientKey(request));
  }
  return undefined;
}

export function createRouteHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const responseSchema = route.response && z.compile(route.response);
  return async (request, response) => {
    const input = {
      user: await authorizeRequest(route, request, dependencies),
      params: route.params ? parseInput(route.params, request.params) : {},
      query: route.query ? parseInput(route.query, request.query) : {},
      body: route.body && parseInput(route.body, request.body),
      request,
      response,
    };
    const result = await route.handler(input, dependencies);

    if (responseSchema) {
      response.status(route.status ?? 200).json(responseSchema.parse(result));
    } else if (!response.headersSent) {
      response.status(204).end();
    }
  };
}
