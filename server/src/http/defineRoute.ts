import type {Role} from '@dewmark/domain';
import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {Context} from '../dependencies';
import type {ApiScope, Principal, SessionPrincipal} from '../modules/auth/principal';
import type {ErrorCode, ProblemExtensions} from './errors';

type Access = readonly Role[] | 'public';
type KeyAccess = ApiScope | undefined;

export interface RequestDefinition {
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  /** A JSON body. */
  body?: z.ZodType;
  /** The accepted types of a binary body, which the handler receives as a Buffer. */
  contentTypes?: readonly string[];
  /** The handler receives a binary body as the chunks that arrived, which saves copying it. */
  keepsChunks?: true;
  maxBodyBytes?: number;
  /** Returns extra problem members for a body whose first invalid value is at `path`. */
  describeInvalidBody?: (body: unknown, path: PropertyKey[]) => ProblemExtensions;
}

export interface ResponseDefinition {
  /** A description of each success status. The lowest is sent unless the handler sets another. */
  statuses: Record<number, string>;
  /** A JSON body. It types the handler's result and is not checked at run time. */
  schema?: z.ZodType;
  /** Gzips the JSON body for clients that accept it. Worthwhile for large pages on slow links. */
  isCompressed?: boolean;
  /** The possible types of a binary body. */
  contentTypes?: readonly string[];
}

export interface BinaryContent {
  contentType: string;
  /** An iterable is streamed. */
  bytes: Buffer | AsyncIterable<Uint8Array>;
  /** Makes a browser save the response. */
  fileName?: string;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

type BinaryBody<Input> = Input extends {keepsChunks: true} ? Buffer[] : Buffer;

interface HandlerInput<
  Roles extends Access,
  Scope extends KeyAccess,
  Input extends RequestDefinition,
> {
  context: Context;
  principal: Roles extends 'public' ? null : Scope extends ApiScope ? Principal : SessionPrincipal;
  params: Parsed<Input['params']>;
  query: Parsed<Input['query']>;
  headers: Parsed<Input['headers']>;
  body: Input extends {contentTypes: readonly string[]} ? BinaryBody<Input> : Parsed<Input['body']>;
  request: Request;
  response: Response;
}

/** In place of a JSON value, a handler may return a Buffer that holds it already serialised. */
type HandlerResult<Output extends ResponseDefinition> = Output extends {schema: z.ZodType}
  ? z.output<Output['schema']> | Buffer
  : Output extends {contentTypes: readonly string[]}
    ? BinaryContent
    : void;

export interface Route<
  Roles extends Access = Access,
  Scope extends KeyAccess = KeyAccess,
  Input extends RequestDefinition = RequestDefinition,
  Output extends ResponseDefinition = ResponseDefinition,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form, such as `/cases/{id}`. */
  path: string;
  roles: Roles;
  /** Also admits an API key with this scope. Without it, the route refuses every key. */
  scope?: Scope;
  request?: Input;
  response: Output;
  /** The errors particular to this route. Authentication and validation errors are implied. */
  errors?: readonly ErrorCode[];
  handle(input: HandlerInput<Roles, Scope, Input>): Result | Promise<Result>;
}

/** Declares a route once for routing, validation and OpenAPI, and infers its handler's types. */
export function defineRoute<
  Roles extends Access,
  Input extends RequestDefinition,
  Output extends ResponseDefinition,
  Scope extends KeyAccess = undefined,
>(route: Route<Roles, Scope, Input, Output, HandlerResult<Output>>): Route {
  return route;
}
