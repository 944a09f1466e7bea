import {type Request, type Response, Router} from 'express';
import type {Context} from '../dependencies';
import type {SessionPrincipal} from '../modules/auth/principal';
import {authenticateAccessToken} from '../modules/auth/sessions';
import type {BinaryContent, ResponseDefinition, Route} from './defineRoute';
import {ApiError} from './errors';
import {parseRequest} from './parseRequest';

async function authoriseRequest(
  context: Context,
  {roles}: Route,
  request: Request,
): Promise<SessionPrincipal | null> {
  if (roles === 'public') {
    return null;
  }
  const accessToken = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!accessToken) {
    throw new ApiError('invalid_token');
  }
  const principal = await authenticateAccessToken(context, accessToken);
  if (!roles.includes(principal.role)) {
    throw new ApiError('forbidden');
  }
  return principal;
}

function sendResult(definition: ResponseDefinition, response: Response, result: unknown): void {
  if (definition.schema) {
    response.json(result);
  } else if (definition.contentTypes) {
    const {contentType, bytes} = result as BinaryContent;
    response.type(contentType).send(bytes);
  } else {
    response.end();
  }
}

export function createRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    const defaultStatus = Math.min(...Object.keys(route.response.statuses).map(Number));

    router[route.method](expressPath, async (request, response) => {
      // Authorisation comes first, so that an anonymous caller cannot make the server buffer a photo.
      const principal = await authoriseRequest(context, route, request);
      const input = await parseRequest(route.request ?? {}, request, response);
      response.status(defaultStatus).set('Cache-Control', 'no-store');
      const result = await route.handle({...input, context, principal, request, response});
      sendResult(route.response, response, result);
    });
  }
  return router;
}
