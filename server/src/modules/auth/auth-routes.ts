import { z } from 'zod';
import { getBearerToken, getClientKey } from '../../http/request-identity.js';
import { defineRoute } from '../../http/route.js';
import { languageSchema } from '../../http/schemas.js';
import { userSchema } from '../account/account-schemas.js';
import { emailSchema, signInCodeSchema } from './auth-schemas.js';
import { revokeSession } from './session-service.js';
import { sendSignInCode, verifySignInCode } from './sign-in-service.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'sendSignInCode',
    summary: 'E-mail a one-time sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
    handler: ({ body, request }, dependencies) =>
      sendSignInCode(dependencies, { ...body, clientKey: getClientKey(request) }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a bearer token, creating the account on first use',
    access: 'public',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' }),
    handler: ({ body }, dependencies) => verifySignInCode(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: "Revoke the request's bearer token",
    access: 'user',
    handler: ({ request }, { db }) => revokeSession(db, getBearerToken(request)),
  }),
];
