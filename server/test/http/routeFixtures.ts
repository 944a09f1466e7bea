import {upsertProperties} from '../../src/modules/properties/queries';
import type {WebhookDelivery} from '../../src/modules/webhooks/schemas';
import {createApiKeyClient} from '../support/apiKeys';
import {
  ADDRESS,
  buildEventItem,
  buildFinalisedSurvey,
  buildPhoto,
  PHOTO_BYTES,
  UPRN,
  VISITED_AT,
} from '../support/builders';
import type {Client, RequestOptions} from '../support/client';
import {createAssignedCase} from '../support/organisation';
import type {TestServer} from '../support/server';
import type {Operation} from './operations';

/** Creates an organisation that owns one of everything that a route can name. */
export async function createTenant(server: TestServer) {
  const fixture = await createAssignedCase(server);
  const {orgId, admin, surveyor, caseId} = fixture;
  const photo = buildPhoto();
  const {surveyId} = await surveyor.sealSurvey(buildFinalisedSurvey(caseId, {photos: [photo]}));
  await upsertProperties(server.context.database, orgId, [
    {uprn: UPRN, address: ADDRESS, lat: null, lng: null},
  ]);
  const apiKey = await createApiKeyClient(server, admin);
  await admin.sendRequest('put', '/webhook', {body: {url: `${server.baseUrl}/receivers/${orgId}`}});
  const delivery = await admin.post<WebhookDelivery>('/webhook/test');

  /** The value of a path parameter, by the segment before it. */
  const pathValues: Record<string, string> = {
    'api-keys': apiKey.id,
    cases: caseId,
    deliveries: delivery.body.event.id,
    letters: 'safetyAdvice',
    photos: photo.id,
    properties: UPRN,
    surveys: surveyId,
    users: surveyor.id,
  };
  return {...fixture, photo, apiKey, pathValues};
}

type Tenant = Awaited<ReturnType<typeof createTenant>>;

/** The rest of a valid request, for each operation that names a resource and needs more than a path. */
export const REQUEST_FIXTURES: Record<string, (tenant: Tenant) => RequestOptions> = {
  assignCases: ({caseId, surveyor}) => ({body: {caseIds: [caseId], assigneeId: surveyor.id}}),
  downloadLetter: () => ({query: {isSafeToStay: 'true'}}),
  pushItems: ({caseId}) => ({body: {caseId, items: [buildEventItem()]}}),
  recordCaseEvent: () => ({body: {type: 'contactLogged', occurredAt: VISITED_AT}}),
  resetPassword: () => ({body: {password: 'a-new-password'}}),
  updateCase: () => ({body: {tenantName: 'Amina Begum'}}),
  updateUser: () => ({body: {displayName: 'Sam Jones'}}),
  uploadPhoto: ({caseId, photo}) => ({
    query: {caseId},
    headers: {'Content-Type': photo.contentType, 'X-Content-SHA256': photo.sha256},
    body: PHOTO_BYTES,
  }),
};

/** Sends a valid request for `tenant`'s resources as `client`. */
export function sendFixtureRequest(
  client: Client,
  {operationId, method, path}: Operation,
  tenant: Tenant,
) {
  const resolvedPath = path.replace(
    /([\w-]+)\/\{\w+\}/g,
    (_match, segment: string) => `${segment}/${tenant.pathValues[segment]}`,
  );
  return client.sendRequest(method, resolvedPath, REQUEST_FIXTURES[operationId]?.(tenant));
}
