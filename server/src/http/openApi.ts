import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type {z} from 'zod';
import packageJson from '../../package.json';
import {webhookEventSchema} from '../modules/webhooks/schemas';
import type {Route} from './defineRoute';
import {ERROR_CATALOGUE, type ErrorCode, problemSchema} from './errors';

const API_DESCRIPTION =
  'Send `Authorization: Bearer` with an API key or an access token. Errors are RFC 9457 problem details.';
const PROBLEM_CONTENT = {'application/problem+json': {schema: problemSchema}};

function describeContent(
  schema: z.ZodType | undefined,
  contentTypes: readonly string[] | undefined,
): ZodContentObject | undefined {
  if (contentTypes) {
    return Object.fromEntries(
      contentTypes.map(type => [type, {schema: {type: 'string', format: 'binary'}}]),
    );
  }
  return schema && {'application/json': {schema}};
}

function listErrorCodes(route: Route): ErrorCode[] {
  const accessCodes: ErrorCode[] =
    route.roles === 'public' ? [] : ['invalid_token', 'disabled', 'forbidden'];
  const validationCodes: ErrorCode[] = route.request ? ['validation_failed'] : [];
  return [...accessCodes, ...validationCodes, ...(route.errors ?? [])];
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const {statuses, schema, contentTypes} = route.response;
  const responses: RouteConfig['responses'] = {
    default: {description: 'Any other error', content: PROBLEM_CONTENT},
  };
  for (const [status, description] of Object.entries(statuses)) {
    responses[status] = {description, content: describeContent(schema, contentTypes)};
  }
  const errors = listErrorCodes(route).map(code => ({code, ...ERROR_CATALOGUE[code]}));
  for (const status of new Set(errors.map(error => error.status))) {
    const description = errors
      .filter(error => error.status === status)
      .map(({code, title}) => `\`${code}\`: ${title}.`)
      .join(' ');
    responses[status] = {description, content: PROBLEM_CONTENT};
  }
  return responses;
}

function describeAccess({roles, scope}: Route): Partial<RouteConfig> {
  if (roles === 'public') {
    return {security: []};
  }
  const keyText = scope ? `API key scope: \`${scope}\`.` : 'Not available to API keys.';
  return {
    description: `Roles: ${roles.join(', ')}. ${keyText}`,
    security: scope ? [{accessToken: []}, {apiKey: [scope]}] : [{accessToken: []}],
    'x-roles': roles,
  };
}

function describeRoute(route: Route, tag: string): RouteConfig {
  const {operationId, summary, method, path} = route;
  const {params, query, headers, body, contentTypes} = route.request ?? {};
  const content = describeContent(body, contentTypes);
  return {
    operationId,
    summary,
    method,
    path,
    tags: [tag],
    ...describeAccess(route),
    request: {params, query, headers, body: content && {required: true, content}},
    responses: describeResponses(route),
  };
}

export function buildOpenApiDocument(routesByTag: Record<string, Route[]>) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {type: 'http', scheme: 'bearer'});
  registry.registerComponent('securitySchemes', 'apiKey', {
    type: 'http',
    scheme: 'bearer',
    description: 'A key from the Integrations page of the console.',
  });
  registry.registerWebhook({
    method: 'post',
    path: 'event',
    summary: 'An event, signed in the X-Signature and Standard Webhooks headers',
    request: {body: {content: {'application/json': {schema: webhookEventSchema}}}},
    responses: {'2XX': {description: 'Received. Any other result is retried for three days'}},
  });
  for (const [tag, routes] of Object.entries(routesByTag)) {
    routes.forEach(route => registry.registerPath(describeRoute(route, tag)));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Dewmark API', version: packageJson.version, description: API_DESCRIPTION},
  });
}
