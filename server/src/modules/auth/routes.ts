import {defineRoute} from '../../http/defineRoute';
import {getOrganisation} from '../organisations/service';
import {assertSameOrigin, endCookieSession, startCookieSession} from './cookieSessions';
import {ALL_ROLES} from './principal';
import {
  authResultSchema,
  credentialsSchema,
  passwordChangeSchema,
  refreshRequestSchema,
  sessionSchema,
} from './schemas';
import {authenticateWithPassword, changePassword} from './service';
import {endSession, refreshSession, startSession} from './sessions';

export const authRoutes = [
  defineRoute({
    operationId: 'logIn',
    summary: 'Sign in with a password',
    method: 'post',
    path: '/auth/login',
    roles: 'public',
    request: {body: credentialsSchema},
    response: {statuses: {200: 'The tokens of a new session'}, schema: authResultSchema},
    errors: ['invalid_credentials', 'disabled', 'rate_limited'],
    async handle({context, body, request}) {
      const user = await authenticateWithPassword(context, body, request.ip);
      return startSession(context, user, body.deviceName);
    },
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    method: 'post',
    path: '/auth/refresh',
    roles: 'public',
    request: {body: refreshRequestSchema},
    response: {statuses: {200: 'The new tokens'}, schema: authResultSchema},
    errors: ['invalid_token', 'disabled'],
    handle: ({context, body}) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'logOut',
    summary: 'Revoke the tokens of the current session',
    method: 'post',
    path: '/auth/logout',
    roles: ALL_ROLES,
    response: {statuses: {204: 'The session has ended'}},
    handle: ({context, principal}) => endSession(context, principal),
  }),
  defineRoute({
    operationId: 'changePassword',
    summary: 'Change your password and end your other sessions',
    method: 'post',
    path: '/auth/password',
    roles: ALL_ROLES,
    request: {body: passwordChangeSchema},
    response: {statuses: {204: 'The password has changed'}},
    errors: ['rate_limited'],
    handle: ({context, principal, body, request}) =>
      changePassword(context, principal, body, request.ip),
  }),
  defineRoute({
    operationId: 'createConsoleSession',
    summary: 'Sign in to the console with a password',
    method: 'post',
    path: '/auth/session',
    roles: 'public',
    request: {body: credentialsSchema.omit({deviceName: true})},
    response: {statuses: {204: 'The session cookie is set'}},
    errors: [
      'invalid_credentials',
      'disabled',
      'invalid_origin',
      'console_not_allowed',
      'rate_limited',
    ],
    async handle({context, body, request, response}) {
      assertSameOrigin(context, request);
      const user = await authenticateWithPassword(context, body, request.ip);
      await startCookieSession(context, user, response);
    },
  }),
  defineRoute({
    operationId: 'getSession',
    summary: 'Get the signed-in user and their organisation',
    method: 'get',
    path: '/auth/session',
    roles: ALL_ROLES,
    response: {statuses: {200: 'The current session'}, schema: sessionSchema},
    handle: async ({context, principal: {user, orgId}}) => ({
      user,
      organisation: await getOrganisation(context, orgId),
    }),
  }),
  defineRoute({
    operationId: 'endConsoleSession',
    summary: 'Sign out of the console',
    method: 'delete',
    path: '/auth/session',
    roles: ALL_ROLES,
    response: {statuses: {204: 'The session has ended and its cookie is cleared'}},
    handle: ({context, principal, response}) => endCookieSession(context, principal, response),
  }),
];
