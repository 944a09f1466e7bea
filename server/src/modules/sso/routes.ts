import {defineRoute} from '../../http/defineRoute';
import {assertSameOrigin, startCookieSession} from '../auth/cookieSessions';
import {authResultSchema} from '../auth/schemas';
import {startSession} from '../auth/sessions';
import {
  deviceSsoAuthorizationSchema,
  providerQuerySchema,
  ssoAuthorizationSchema,
  ssoProviderSchema,
  ssoSettingsSchema,
  ssoSettingsUpdateSchema,
} from './schemas';
import {authenticateWithSso, getSsoProvider} from './service';
import {disableSso, getSsoSettings, updateSsoSettings} from './settings';

const SIGN_IN_ERRORS = [
  'invalid_credentials',
  'sso_user_not_found',
  'sso_email_unverified',
  'disabled',
  'sso_not_configured',
  'rate_limited',
  'sso_unavailable',
] as const;

export const ssoRoutes = [
  defineRoute({
    operationId: 'getSsoProvider',
    summary: 'Get what a client needs to start the authorisation code flow',
    method: 'get',
    path: '/auth/sso/provider',
    roles: 'public',
    request: {query: providerQuerySchema},
    response: {statuses: {200: 'The provider of the organisation'}, schema: ssoProviderSchema},
    errors: ['sso_not_configured'],
    handle: ({context, query}) => getSsoProvider(context, query.orgCode),
  }),
  defineRoute({
    operationId: 'logInWithSso',
    summary: 'Sign in with an authorisation code',
    method: 'post',
    path: '/auth/sso',
    roles: 'public',
    request: {body: deviceSsoAuthorizationSchema},
    response: {statuses: {200: 'The tokens of a new session'}, schema: authResultSchema},
    errors: SIGN_IN_ERRORS,
    async handle({context, body, request}) {
      const user = await authenticateWithSso(context, body, request.ip);
      return startSession(context, user, body.deviceName);
    },
  }),
  defineRoute({
    operationId: 'createConsoleSessionWithSso',
    summary: 'Sign in to the console with an authorisation code',
    method: 'post',
    path: '/auth/session/sso',
    roles: 'public',
    request: {body: ssoAuthorizationSchema},
    response: {statuses: {204: 'The session cookie is set'}},
    errors: [...SIGN_IN_ERRORS, 'invalid_origin', 'console_not_allowed'],
    async handle({context, body, request, response}) {
      assertSameOrigin(context, request);
      const user = await authenticateWithSso(context, body, request.ip);
      await startCookieSession(context, user, response);
    },
  }),
  defineRoute({
    operationId: 'getSsoSettings',
    summary: 'Get the single sign-on settings',
    method: 'get',
    path: '/settings/sso',
    roles: ['admin'],
    response: {statuses: {200: 'The settings, without the secret'}, schema: ssoSettingsSchema},
    handle: ({context, principal}) => getSsoSettings(context, principal.orgId),
  }),
  defineRoute({
    operationId: 'updateSsoSettings',
    summary: 'Check and save an OpenID Connect provider',
    method: 'put',
    path: '/settings/sso',
    roles: ['admin'],
    request: {body: ssoSettingsUpdateSchema},
    response: {statuses: {204: 'Single sign-on is on'}},
    handle: ({context, principal, body}) => updateSsoSettings(context, principal, body),
  }),
  defineRoute({
    operationId: 'disableSso',
    summary: 'Turn off single sign-on',
    method: 'delete',
    path: '/settings/sso',
    roles: ['admin'],
    response: {statuses: {204: 'Single sign-on is off'}},
    handle: ({context, principal}) => disableSso(context, principal),
  }),
];
