import {sign} from 'node:crypto';
import {
  buildSignatureMessage,
  computeSealHash,
  extractSurveyRecord,
  findMissingItems,
  recomputeSurvey,
  SEAL_FORMAT_VERSION,
  type SealedDocument,
} from '@dewmark/domain';
import type {Case, Survey} from '../../../src/services/api/types';
import {computeSha256} from '../builders';
import {
  addAuditEvent,
  getActor,
  PRIVATE_SIGNING_KEY,
  ProblemError,
  PUBLIC_SIGNING_KEY,
  type Caller,
} from './state';

function sortObjectKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject
    ? Object.fromEntries(
        Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
      )
    : value;
}

function checkSealable(
  {tenant}: Caller,
  copy: Case,
  survey: Survey,
  chainHead: string | null,
): void {
  const {parentId} = survey;
  if (
    parentId &&
    copy.surveys.some(other => other.parentId === parentId && other.status === 'sealed')
  ) {
    throw new ProblemError('parent_superseded');
  }
  const missingItems = findMissingItems(extractSurveyRecord(survey), copy.hazardTypes);
  if (missingItems.length > 0) {
    throw new ProblemError('survey_incomplete', {missingItems});
  }
  const photoIds = survey.photos.map(({id}) => id).filter(id => !tenant.data.photos[id]);
  if (photoIds.length > 0) {
    throw new ProblemError('photos_missing', {photoIds});
  }
  const currentHead = tenant.data.chains[copy.uprn]?.at(-1)?.sealHash ?? null;
  if (chainHead !== currentHead) {
    throw new ProblemError('chain_head_changed', {chainHead: currentHead});
  }
}

/** Seals `survey`, which is one of `copy.surveys`, and revises every case at its property. */
export function sealSurvey(
  caller: Caller,
  copy: Case,
  survey: Survey,
  prevSealHash: string | null,
): void {
  checkSealable(caller, copy, survey, prevSealHash);
  const {data} = caller.tenant;
  const chain = (data.chains[copy.uprn] ??= []);
  const identity = {
    caseId: copy.id,
    chainIndex: chain.length + 1,
    version: survey.version,
    sealedAt: caller.now,
  };
  const document: SealedDocument = {
    ...identity,
    formatVersion: SEAL_FORMAT_VERSION,
    orgId: copy.orgId,
    uprn: copy.uprn,
    address: copy.address,
    parentId: survey.parentId,
    correctionReason: survey.correctionReason,
    author: getActor(caller.user),
    survey: recomputeSurvey(extractSurveyRecord(survey)),
  };
  const canonicalJson = JSON.stringify(document, sortObjectKeys);
  const sealHash = computeSealHash(canonicalJson, prevSealHash, computeSha256);
  const message = buildSignatureMessage({...document, prevSealHash, sealHash});
  const signature = sign(null, Buffer.from(message), PRIVATE_SIGNING_KEY).toString('base64');

  chain.push({
    ...identity,
    surveyId: survey.id,
    canonicalJson,
    prevSealHash,
    sealHash,
    signature,
    keyId: PUBLIC_SIGNING_KEY.keyId,
  });
  Object.assign(survey, {status: 'sealed', sealHash, prevSealHash, sealedAt: caller.now});
  addAuditEvent(caller, copy, {action: 'surveySealed', detail: `Version ${survey.version} sealed`});
  for (const stored of Object.values(data.cases).filter(other => other.copy.uprn === copy.uprn)) {
    stored.copy.revision = ++data.revision;
  }
}
