import { defineRoute } from '../../http/route.js';
import { accountUpdateSchema, userSchema } from './account-schemas.js';
import { deleteAccount, updateAccount } from './account-service.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: "Get the caller's account",
    access: 'user',
    response: userSchema,
    handler: ({ user }) => user,
  }),
  defineRoute({
    method: 'patch',
    path: '/account',
    operationId: 'updateAccount',
    summary: 'Change the reporter details',
    access: 'user',
    body: accountUpdateSchema,
    response: userSchema,
    handler: ({ user, body }, { db }) => updateAccount(db, user, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its reports and photos; city tickets remain',
    access: 'user',
    handler: ({ user }, dependencies) => deleteAccount(dependencies, user),
  }),
];
