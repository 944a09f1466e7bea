import createClient from 'openapi-fetch';
import {DEFAULT_POSITION} from '../../../dev/state/defaultPosition';
import type {components, paths} from '../../../src/services/api/schema';
import type {TestOrganisation, TestUser} from '../../support/organisation';

type Schemas = components['schemas'];

const FIRST_UPRN = 100_023_336_956;

/** Returns the body of a successful response, and throws for any other. */
export async function getResponseData<Data>(
  request: Promise<{data?: Data; error?: unknown; response: Response}>,
): Promise<Data> {
  const {data, error, response} = await request;
  if (data === undefined) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data;
}

/** Arranges and reads an organisation's data through the REST API, as its administrator. */
export function createOrganisationApi(baseUrl: string, organisation: TestOrganisation) {
  function createUserClient({accessToken}: TestUser) {
    return createClient<paths>({baseUrl, headers: {Authorization: `Bearer ${accessToken}`}});
  }

  const client = createUserClient(organisation.admin);
  let nextUprn = FIRST_UPRN;

  return {
    createUserClient,

    /** By default, the case is reported now, assigned to `surveyor` and pinned where the device is. */
    createCase(fields: Partial<Schemas['NewCase']> = {}) {
      const body = {
        uprn: String(nextUprn++),
        address: '14 Alder Road, Millbeck, MB4 2QT',
        reportedAt: new Date().toISOString(),
        assigneeId: organisation.surveyor.id,
        ...DEFAULT_POSITION,
        ...fields,
      };
      return getResponseData(client.POST('/cases', {body}));
    },

    getCase(id: string) {
      return getResponseData(client.GET('/cases/{id}', {params: {path: {id}}}));
    },

    recordEvent(id: string, body: Schemas['NewCaseEvent']) {
      return getResponseData(client.POST('/cases/{id}/events', {params: {path: {id}}, body}));
    },

    disableUser({id}: TestUser) {
      return getResponseData(
        client.PATCH('/users/{id}', {params: {path: {id}}, body: {disabled: true}}),
      );
    },
  };
}

export type OrganisationApi = ReturnType<typeof createOrganisationApi>;
