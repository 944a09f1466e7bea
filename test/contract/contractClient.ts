import {randomUUID} from 'node:crypto';
import type {CaseRecord, Photo, SurveyRecord} from '@dewmark/domain';
import createClient from 'openapi-fetch';
import {uploadPhoto} from '../../src/services/api/endpoints/photos.api';
import {pushItems} from '../../src/services/api/endpoints/sync.api';
import type {paths} from '../../src/services/api/schema';
import type {OutboxItem} from '../../src/services/api/types';
import {buildCaseItem, buildSealItem, buildSurveyItem} from '../../src/services/sync/outboxItems';
import {buildCaseRecord, TEST_NOW} from '../support/builders';
import type {TestServer} from '../support/fakeServices';
import type {TestOrganisation} from '../support/organisation';

/** The server under test. Tests share its organisation, and each creates its own case. */
export interface ContractTarget extends TestServer {
  organisation: TestOrganisation;
}

let lastUprn = 0;

export function createApi({baseUrl, sendRequest}: TestServer, {accessToken = ''} = {}) {
  const headers = accessToken ? {Authorization: `Bearer ${accessToken}`} : {};
  return createClient<paths>({baseUrl, fetch: sendRequest, headers});
}

function createCaseClient(
  target: ContractTarget,
  user: {accessToken: string},
  caseRecord: CaseRecord,
) {
  const api = createApi(target, user);
  const caseId = caseRecord.id;
  const push = (items: OutboxItem[], chainHead: string | null = null) =>
    pushItems(api, {caseId, items, chainHead});
  return {
    api,
    push,
    pushCaseEdit: (fields: Partial<CaseRecord>) =>
      push([buildCaseItem(randomUUID(), caseRecord, {...caseRecord, ...fields})]),
    pushSurvey: (baseRecord: SurveyRecord | null, record: SurveyRecord) =>
      push([buildSurveyItem(randomUUID(), baseRecord, record)]),
    pushSeal: (record: SurveyRecord, chainHead?: string) =>
      push([buildSealItem(randomUUID(), {...record, finalisedAt: TEST_NOW})], chainHead),
    uploadPhoto: (photo: Photo, bytes: Uint8Array) => uploadPhoto(api, {...photo, caseId, bytes}),
  };
}

/** Creates the surveyor's case at a new property, and returns each user's client for it. */
export async function createContractCase(target: ContractTarget) {
  const {lead, surveyor, secondSurveyor} = target.organisation;
  const caseRecord = buildCaseRecord({uprn: String(++lastUprn), assigneeId: surveyor.id});
  const client = createCaseClient(target, surveyor, caseRecord);
  const result = await client.push([buildCaseItem(randomUUID(), null, caseRecord)]);
  return {
    caseId: caseRecord.id,
    createdCase: result.case,
    client,
    leadClient: createCaseClient(target, lead, caseRecord),
    otherSurveyorClient: createCaseClient(target, secondSurveyor, caseRecord),
  };
}
