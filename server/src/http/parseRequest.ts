import {finished} from 'node:stream/promises';
import {promisify} from 'node:util';
import express, {type Request, type Response} from 'express';
import type {z} from 'zod';
import type {RequestDefinition} from './defineRoute';
import {
  ApiError,
  createFieldError,
  createPayloadTooLargeError,
  createValidationError,
} from './errors';

const DEFAULT_MAX_BODY_BYTES = 1024 * 1024;
const MAX_REPORTED_ERROR_COUNT = 20;

function validateInput<Output>(
  schema: z.ZodType<Output> | undefined,
  input: unknown,
  describeInvalidInput?: RequestDefinition['describeInvalidBody'],
): Output | undefined {
  const result = schema?.safeParse(input);
  if (!result?.error) {
    return result?.data;
  }
  const issues = result.error.issues.slice(0, MAX_REPORTED_ERROR_COUNT);
  const errors = issues.map(({path, message}) => ({field: path.join('.') || 'body', message}));
  throw createValidationError(errors, describeInvalidInput?.(input, issues[0]?.path ?? []));
}

/** Reads an oversized body to its end without keeping it, so that the client gets the response. */
async function readChunks(request: Request, maxByteCount: number): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  request.on('data', (chunk: Buffer) => {
    byteCount += chunk.length;
    if (byteCount <= maxByteCount) {
      chunks.push(chunk);
    }
  });
  await finished(request).catch(() => {
    throw new ApiError('malformed_request', {detail: 'The request was aborted'});
  });
  if (byteCount > maxByteCount) {
    throw createPayloadTooLargeError(maxByteCount);
  }
  return chunks;
}

async function readBody(
  definition: RequestDefinition,
  request: Request,
  response: Response,
): Promise<unknown> {
  // RFC 9110 §8.3. Some clients send bytes with no Content-Type.
  request.headers['content-type'] ??= 'application/octet-stream';
  const type = [...(definition.contentTypes ?? ['application/json'])];
  if (!request.is(type)) {
    const message = `Send a body with Content-Type ${type.join(' or ')}`;
    throw createFieldError('unsupported_media_type', 'Content-Type', message);
  }
  const options = {type, limit: definition.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES};
  if (definition.keepsChunks) {
    return readChunks(request, options.limit);
  }
  if (definition.contentTypes) {
    await promisify(express.raw(options))(request, response);
    return request.body;
  }
  await promisify(express.json(options))(request, response);
  return validateInput(definition.body, request.body, definition.describeInvalidBody);
}

/** Reads and validates each part of `request` that `definition` declares. */
export async function parseRequest(
  definition: RequestDefinition,
  request: Request,
  response: Response,
) {
  const headerNames = Object.keys(definition.headers?.shape ?? {});
  const headers = Object.fromEntries(headerNames.map(name => [name, request.get(name)]));
  const hasBody = definition.body !== undefined || definition.contentTypes !== undefined;
  return {
    params: validateInput(definition.params, request.params),
    query: validateInput(definition.query, request.query),
    headers: validateInput(definition.headers, headers),
    body: hasBody ? await readBody(definition, request, response) : undefined,
  };
}
