import {defineRoute} from '../../http/defineRoute';
import {
  newOrganisationSchema,
  organisationSchema,
  setupProgressSchema,
  signupOptionsSchema,
} from './schemas';
import {createOrganisation, dismissSetup, getSetupProgress} from './service';

export const organisationRoutes = [
  defineRoute({
    operationId: 'createOrganisation',
    summary: 'Sign up an organisation with its first administrator',
    method: 'post',
    path: '/organisations',
    roles: 'public',
    request: {body: newOrganisationSchema},
    response: {statuses: {201: 'The new organisation'}, schema: organisationSchema},
    errors: ['invalid_signup_code', 'org_code_taken'],
    handle: ({context, body}) => createOrganisation(context, body),
  }),
  defineRoute({
    operationId: 'getSignupOptions',
    summary: 'Get what this server requires to sign up',
    method: 'get',
    path: '/organisations/signup-options',
    roles: 'public',
    response: {statuses: {200: 'The requirements'}, schema: signupOptionsSchema},
    handle: ({context}) => ({isSignupCodeRequired: context.signupCode !== null}),
  }),
  defineRoute({
    operationId: 'getSetupProgress',
    summary: 'Get the state of the first-run checklist',
    method: 'get',
    path: '/setup',
    roles: ['admin'],
    response: {statuses: {200: 'The state of each step'}, schema: setupProgressSchema},
    handle: ({context, principal}) => getSetupProgress(context, principal.orgId),
  }),
  defineRoute({
    operationId: 'dismissSetup',
    summary: 'Hide the first-run checklist',
    method: 'post',
    path: '/setup/dismissal',
    roles: ['admin'],
    response: {statuses: {204: 'The checklist is hidden'}},
    handle: ({context, principal}) => dismissSetup(context, principal.orgId),
  }),
];
