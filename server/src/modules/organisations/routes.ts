import {defineRoute} from '../../http/defineRoute';
import {newOrganisationSchema, organisationSchema} from './schemas';
import {createOrganisation} from './service';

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
];
