import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import type { User } from '../db/schema/users.js';
import type { Dependencies } from '../dependencies.js';

/** The handler's `user` for each access level. 'optional' checks a bearer token if there is one. */
interface UserByAccess {
  public: undefined;
  optional: User | undefined;
  user: User;
}

export interface Route<
  Access extends keyof UserByAccess = keyof UserByAccess,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'patch' | 'delete';
  /** An Express path, such as `/photos/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Validates the handler's result and strips undeclared fields. Without it, the status is 204. */
  response?: Result;
  /** The status of a JSON response; 200 by default. */
  status?: number;
  /** Documents a request or response body that is not JSON, which the handler reads or sends. */
  openApi?: Partial<Pick<ZodOpenApiOperationObject, 'requestBody' | 'responses'>>;
  handler(
    input: {
      user: UserByAccess[Access];
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
      request: Request;
      response: Response;
    },
    dependencies: Dependencies,
  ): NoInfer<z.input<Result> | Promise<z.input<Result>>>;
}

/** Infers the handler's types from the schemas, which also drive validation and openapi.json. */
export function defineRoute<
  Access extends keyof UserByAccess,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(route: Route<Access, Params, Query, Body, Result>): Route {
  return route;
}
