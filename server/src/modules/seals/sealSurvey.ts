import {
  buildSealedSurvey,
  buildSignatureMessage,
  computeSealHash,
  diffSurveys,
  extractSurveyRecord,
  mergeRecord,
  recomputeSurvey,
  SEAL_FORMAT_VERSION,
  type SealedDocument,
  type SurveyRecord,
} from '@dewmark/domain';
import canonicalize from 'canonicalize';
import {computeSha256} from '../../crypto/hash';
import {ApiError} from '../../http/errors';
import {buildJobInsert} from '../../jobs/scheduleJob';
import {appendAuditEvent, auditFieldChanges} from '../audit/service';
import type {CaseChange} from '../cases/caseChange';
import type {Case} from '../cases/schemas';
import type {SurveyEdit} from '../surveys/service';
import {findSurvey, isSurveySealed, putSurvey} from '../surveys/surveyList';
import type {Actor} from '../users/schemas';
import {buildSealLocation} from './entries';
import {buildSealInsert} from './queries';
import type {SignedEntry} from './schemas';
import {
  assertChainHead,
  assertParentIsNewest,
  assertPhotosStored,
  assertSurveyComplete,
  getChainHead,
} from './sealChecks';

function buildDocument(
  caseCopy: Case,
  survey: SurveyRecord,
  author: Actor,
  sealedAt: string,
): SealedDocument {
  return {
    formatVersion: SEAL_FORMAT_VERSION,
    orgId: caseCopy.orgId,
    uprn: caseCopy.uprn,
    address: caseCopy.address,
    caseId: caseCopy.id,
    chainIndex: (caseCopy.chain.at(-1)?.chainIndex ?? 0) + 1,
    version: (findSurvey(caseCopy, survey.parentId)?.version ?? 0) + 1,
    parentId: survey.parentId,
    correctionReason: survey.correctionReason,
    author,
    sealedAt,
    survey,
  };
}

/** Hashes and signs a survey that has passed its checks, and adds it to the property's chain. */
export function appendSeal(
  change: CaseChange,
  caseCopy: Case,
  survey: SurveyRecord,
  author: Actor,
): Case {
  const document = buildDocument(caseCopy, survey, author, change.now);
  const {orgId, uprn, caseId, chainIndex, version, sealedAt} = document;
  // canonicalize returns undefined only for a value that JSON cannot represent.
  const canonicalJson = canonicalize(document) as string;
  const prevSealHash = getChainHead(caseCopy);
  const link = {
    chainIndex,
    prevSealHash,
    sealHash: computeSealHash(canonicalJson, prevSealHash, computeSha256),
  };
  const signature = change.signer.signMessage(buildSignatureMessage({...link, orgId, uprn}));
  const entry: SignedEntry = {
    ...link,
    ...signature,
    caseId,
    surveyId: survey.id,
    version,
    sealedAt,
  };

  const encryptedCanonicalJson = change.cipher.encrypt(canonicalJson, buildSealLocation(survey.id));
  change.addWrite(
    buildSealInsert(change.database, {...entry, orgId, uprn, encryptedCanonicalJson}),
  );
  change.addWrite(
    buildJobInsert(change.database, {name: 'storeSignedCopy', payload: {orgId, uprn, entry}}),
  );

  const sealedCase = {
    ...putSurvey(caseCopy, buildSealedSurvey(document, entry)),
    chain: [...caseCopy.chain, {...entry, canonicalJson}],
  };
  return appendAuditEvent(change, sealedCase, {
    action: 'surveySealed',
    detail: `${survey.parentId ? 'Correction' : 'Survey'} sealed as version ${version}.`,
  });
}

/** Audits the values that another device saved to the draft and the finalised survey lacks. */
function auditOmittedValues(
  change: CaseChange,
  caseCopy: Case,
  {baseRecord, record}: SurveyEdit,
): Case {
  const draft = findSurvey(caseCopy, record.id);
  if (!draft) {
    return caseCopy;
  }
  const withDraftValues = mergeRecord(baseRecord, extractSurveyRecord(draft), record).record;
  return auditFieldChanges(change, caseCopy, {
    action: 'draftValuesOmitted',
    detail: 'Changes saved to the draft on another device are not in the sealed survey.',
    changes: diffSurveys(withDraftValues, record),
  });
}

/** Seals exactly what the surveyor reviewed, `edit.record`, with its derived values recomputed. */
export async function sealSurvey(
  change: CaseChange,
  caseCopy: Case,
  edit: SurveyEdit,
  chainHead: string | null,
): Promise<Case> {
  const survey = recomputeSurvey(edit.record);
  if (isSurveySealed(caseCopy, survey.id)) {
    throw new ApiError('survey_already_sealed');
  }
  assertParentIsNewest(caseCopy, survey);
  assertSurveyComplete(caseCopy, survey);
  await assertPhotosStored(change, survey);
  assertChainHead(caseCopy, chainHead);
  return appendSeal(change, auditOmittedValues(change, caseCopy, edit), survey, edit.author);
}
