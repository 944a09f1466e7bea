import {defineRoute} from '../../http/defineRoute';
import {ALL_ROLES} from './principal';
import {
  authResultSchema,
  credentialsSchema,
  passwordChangeSchema,
  refreshRequestSchema,
} from './schemas';
import {changePassword, logIn} from './service';
import {endSession, refreshSession} from './sessions';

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
    handle: ({context, body, request}) => logIn(context, body, request.ip),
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
];
