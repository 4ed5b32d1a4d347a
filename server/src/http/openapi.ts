import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { errorBodySchema } from './http-error.js';
import type { Route } from './route.js';

const SECURITY_BY_ACCESS: Record<Route['access'], ZodOpenApiOperationObject['security']> = {
  public: [],
  optional: [{}, { bearerAuth: [] }],
  user: [{ bearerAuth: [] }],
};

function describeJson(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

function describeSuccess({ response, status = 200 }: Route): ZodOpenApiResponsesObject {
  return response
    ? { [status]: { description: 'Success', content: describeJson(response) } }
    : { 204: { description: 'Success, with no content' } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { params, query, body, openApi } = route;
  const jsonBody = body && {
    required: !body.safeParse(undefined).success,
    content: describeJson(body),
  };
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: openApi?.requestBody ?? jsonBody,
    responses: {
      ...(openApi?.responses ?? describeSuccess(route)),
      default: { description: 'Error', content: describeJson(errorBodySchema) },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Fogline API', version: '1.0.0' },
    components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
