import {defineRoute} from '../../http/defineRoute';
import {LEAD_ROLES} from '../auth/principal';
import {
  caseFeedPageSchema,
  caseFeedQuerySchema,
  surveyFeedPageSchema,
  surveyFeedQuerySchema,
} from './schemas';
import {readCaseFeed, readSurveyFeed} from './service';

export const feedRoutes = [
  defineRoute({
    operationId: 'readCaseFeed',
    summary: 'Page through changed cases, in commit order',
    method: 'get',
    path: '/feeds/cases',
    roles: LEAD_ROLES,
    scope: 'cases:read',
    request: {query: caseFeedQuerySchema},
    response: {
      statuses: {200: 'The current copy of each changed case'},
      schema: caseFeedPageSchema,
    },
    handle: ({context, principal, query}) => readCaseFeed(context, principal, query),
  }),
  defineRoute({
    operationId: 'readSurveyFeed',
    summary: 'Page through full sealed surveys, in commit order',
    method: 'get',
    path: '/feeds/surveys',
    roles: LEAD_ROLES,
    scope: 'surveys:read',
    request: {query: surveyFeedQuerySchema},
    response: {
      statuses: {200: 'One page. Large surveys can end it before `limit`'},
      schema: surveyFeedPageSchema,
    },
    handle: ({context, principal, query}) => readSurveyFeed(context, principal.orgId, query),
  }),
];
