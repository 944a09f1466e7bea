import {expect, test} from 'vitest';
import {upsertProperties} from '../../src/modules/properties/queries';
import type {PropertyPage} from '../../src/modules/properties/schemas';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();
const {orgId, lead} = await createTestOrganisation(server);
await upsertProperties(server.context.database, orgId, [
  {uprn: '9001', address: '14 Alder Road, Halifax, HX1 2AB', lat: 53.7, lng: -1.8},
  {uprn: '9002', address: '7 St John’s Court, Halifax, HX3 6RT', lat: 53.7, lng: -1.8},
  {uprn: '9103', address: '22 Alder Road, Elland, HX5 0DE', lat: null, lng: null},
]);
await lead.createCase({uprn: '9002'});

async function listProperties(query: Record<string, string>): Promise<PropertyPage> {
  return (await lead.get<PropertyPage>('/properties', query)).body;
}

test.each<[Record<string, string>, string[]]>([
  [{search: 'halifax alder'}, ['9001']],
  [{search: 'alder ell'}, ['9103']],
  [{search: 'hx12ab'}, ['9001']],
  [{search: "John's"}, ['9002']],
  [{search: 'johns'}, ['9002']],
  [{search: '0900'}, ['9001', '9002']],
  [{search: 'birch'}, []],
  [{filter: 'noPin'}, ['9103']],
  [{filter: 'openCases'}, ['9002']],
])('finds the properties that match %j', async (query, expectedUprns) => {
  const {items} = await listProperties(query);

  expect(items.map(property => property.uprn)).toEqual(expectedUprns);
});

test('counts the open cases of each property', async () => {
  const {items} = await listProperties({});

  expect(items.map(property => property.openCaseCount)).toEqual([0, 1, 0]);
});

test('continues from the cursor, with the total of every page', async () => {
  const {nextCursor} = await listProperties({limit: '2'});

  const lastPage = await listProperties({limit: '2', cursor: nextCursor!});

  expect(lastPage).toMatchObject({items: [{uprn: '9103'}], nextCursor: null, totalCount: 3});
});
