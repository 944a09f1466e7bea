import {describe, expect, test} from 'vitest';
import {upsertProperties} from '../../src/modules/properties/queries';
import type {Property} from '../../src/modules/properties/schemas';
import type {PropertyPullResult} from '../../src/modules/sync/schemas';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

function buildProperty(doorNumber: number): Property {
  return {uprn: String(doorNumber), address: `${doorNumber} Alder Road`, lat: 53.7, lng: -1.8};
}

async function createRegister(propertyCount: number) {
  const {orgId, surveyor} = await createTestOrganisation(server);
  const saveProperties = (properties: Property[]) =>
    upsertProperties(server.context.database, orgId, properties);
  const pullProperties = async (since = '') =>
    (await surveyor.get<PropertyPullResult>('/sync/properties', {since})).body;
  await saveProperties(Array.from({length: propertyCount}, (_, index) => buildProperty(index + 1)));
  return {surveyor, saveProperties, pullProperties};
}

describe('GET /properties/{uprn}', () => {
  test('answers 404 for a UPRN that is not in the register', async () => {
    const {surveyor} = await createRegister(1);

    expect((await surveyor.get('/properties/2')).status).toBe(404);
  });

  test('finds a property by a UPRN with leading zeros', async () => {
    const {surveyor} = await createRegister(1);

    expect((await surveyor.get('/properties/001')).body).toMatchObject({
      uprn: '1',
      address: '1 Alder Road',
      lat: 53.7,
      lng: -1.8,
    });
  });
});

describe('GET /sync/properties', () => {
  test('pages through properties that share one revision', async () => {
    const {pullProperties} = await createRegister(5001);

    const firstPage = await pullProperties();
    const lastPage = await pullProperties(firstPage.cursor);

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(
      new Set([...firstPage.properties, ...lastPage.properties].map(({uprn}) => uprn)).size,
    ).toBe(5001);
  });

  test('returns only the properties whose values changed', async () => {
    const {saveProperties, pullProperties} = await createRegister(2);
    const {cursor} = await pullProperties();
    await saveProperties([buildProperty(1), {...buildProperty(2), address: '2a Alder Road'}]);

    expect((await pullProperties(cursor)).properties).toMatchObject([{address: '2a Alder Road'}]);
  });
});
