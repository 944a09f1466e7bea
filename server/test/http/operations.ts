import {readFileSync} from 'node:fs';
import type {Role} from '@dewmark/domain';
import type {ApiScope} from '../../src/modules/auth/principal';

interface OperationObject {
  operationId: string;
  'x-roles'?: Role[];
  security: {apiKey?: ApiScope[]}[];
  parameters?: {name: string; in: string}[];
  requestBody?: {content: Record<string, unknown>};
}

const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as {paths: Record<string, Record<string, OperationObject>>};

/** Every operation in openapi.json. `roles` is empty for one that needs no token. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    operationId: operation.operationId,
    method,
    path,
    roles: operation['x-roles'] ?? [],
    scope: operation.security.flatMap(({apiKey = []}) => apiKey)[0],
    parameters: operation.parameters ?? [],
    hasJsonBody: 'application/json' in (operation.requestBody?.content ?? {}),
  })),
);

export type Operation = (typeof OPERATIONS)[number];
