import {describe, expect, test} from 'vitest';
import {
  buildCaseRecord,
  buildFinalisedSurvey,
  buildNewCaseItem,
  buildPhoto,
  buildSealItem,
} from '../support/builders';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';
import {OPERATIONS} from './operations';

const server = await startTestServer();
const {admin} = await createTestOrganisation(server);

function listParameters(location: 'path' | 'query') {
  return OPERATIONS.flatMap(operation =>
    operation.parameters
      .filter(parameter => parameter.in === location)
      .map(({name}) => ({...operation, name})),
  );
}

/** Returns the path of every property of `value`, at any depth, joined with dots. */
function listFields(value: unknown, prefix = ''): string[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    prefix + key,
    ...listFields(child, `${prefix}${key}.`),
  ]);
}

function replaceField(value: object, field: string, replacement: unknown): object {
  const copy = structuredClone(value);
  const keys = field.split('.');
  const parent = keys
    .slice(0, -1)
    .reduce((object, key) => Reflect.get(object, key) as object, copy);
  Reflect.set(parent, keys.at(-1)!, replacement);
  return copy;
}

describe.each(OPERATIONS.filter(({hasJsonBody}) => hasJsonBody))(
  '$operationId',
  ({method, path}) => {
    test('answers 400 to truncated JSON', async () => {
      const response = await admin.sendRequest(method, path.replace(/\{\w+\}/g, admin.id), {
        body: Buffer.from('{"a":'),
      });

      expect(response).toMatchObject({status: 400, body: {code: 'malformed_request'}});
    });

    test('names the body when it is not an object', async () => {
      const response = await admin.sendRequest(method, path.replace(/\{\w+\}/g, admin.id), {
        body: [],
      });

      expect(response).toMatchObject({status: 422, body: {errors: [{field: 'body'}]}});
    });
  },
);

test.each(listParameters('path'))(
  '$operationId answers 422 to a NUL in $name',
  async ({method, path}) => {
    expect((await admin.sendRequest(method, path.replace(/\{\w+\}/g, '%00'))).status).toBe(422);
  },
);

test.each(listParameters('query'))(
  '$operationId survives a NUL in the query parameter $name',
  async ({method, path, name}) => {
    const response = await admin.sendRequest(method, path.replace(/\{\w+\}/g, admin.id), {
      query: {[name]: 'a\u0000'},
    });

    expect(response.status).toBeLessThan(500);
  },
);

test('names each field of a push that has the wrong type', async () => {
  const record = buildCaseRecord();
  const survey = buildFinalisedSurvey(record.id, {photos: [buildPhoto()]});
  const body = {caseId: record.id, items: [buildNewCaseItem(record), buildSealItem(survey)]};
  const fields = listFields(body);

  const responses = await Promise.all(
    fields.map(field => admin.post('/sync/push', replaceField(body, field, [[]]))),
  );

  const namedFields = responses.map((response, index) =>
    response.body.errors?.[0]?.field.slice(0, fields[index]?.length),
  );
  expect(namedFields).toEqual(fields);
});

test('names Content-Type when a body is not JSON', async () => {
  const response = await admin.sendRequest('post', '/cases', {
    headers: {'Content-Type': 'text/plain'},
    body: Buffer.from('uprn=1'),
  });

  expect(response).toMatchObject({status: 415, body: {errors: [{field: 'Content-Type'}]}});
});

test('answers 400 to a path that is not valid percent-encoding', async () => {
  expect((await admin.get('/cases/%E0%A4%A')).status).toBe(400);
});

test('answers an unknown path with problem details', async () => {
  const response = await admin.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.headers.get('Content-Type')).toBe('application/problem+json; charset=utf-8');
});
