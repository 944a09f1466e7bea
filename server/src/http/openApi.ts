import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type {z} from 'zod';
import packageJson from '../../package.json';
import type {Route} from './defineRoute';
import {ERROR_CATALOGUE, type ErrorCode, problemSchema} from './errors';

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

function describeRoute(route: Route, tag: string): RouteConfig {
  const {operationId, summary, method, path, roles} = route;
  const {params, query, headers, body, contentTypes} = route.request ?? {};
  const content = describeContent(body, contentTypes);
  return {
    operationId,
    summary,
    method,
    path,
    tags: [tag],
    ...(roles === 'public' ? {security: []} : {security: [{accessToken: []}], 'x-roles': roles}),
    request: {params, query, headers, body: content && {required: true, content}},
    responses: describeResponses(route),
  };
}

export function buildOpenApiDocument(routesByTag: Record<string, Route[]>) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {type: 'http', scheme: 'bearer'});
  for (const [tag, routes] of Object.entries(routesByTag)) {
    routes.forEach(route => registry.registerPath(describeRoute(route, tag)));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Dewmark API', version: packageJson.version},
  });
}
