import {
  buildSignatureMessage,
  type ChainEntry,
  computeSealHash,
  extractSurveyRecord,
  formatDateTime,
  isDeepEqual,
  parseSealedDocument,
  type SealedDocument,
} from '@dewmark/domain';
import {encryptJson} from '../../crypto/cipher';
import {computeSha256} from '../../crypto/hash';
import type {Context} from '../../dependencies';
import {ApiError} from '../../http/errors';
import {appendAuditEvent} from '../audit/service';
import type {CaseChange} from '../cases/caseChange';
import type {Case} from '../cases/schemas';
import {findSurvey, isSurveySealed} from '../surveys/surveyList';
import {buildLostSealInsert, selectLostSeals} from './queries';
import {assertParentIsNewest, assertPhotosStored} from './sealChecks';
import {appendSeal} from './sealSurvey';

interface Replacement {
  orgId: string;
  uprn: string;
  sealHash: string;
  replacementSealHash: string;
}

function buildReplacementMessage({
  orgId,
  uprn,
  sealHash,
  replacementSealHash,
}: Replacement): string {
  return `lost:${orgId}:${uprn}:${sealHash}:${replacementSealHash}`;
}

/** Returns the document of `entry` if this server signed it for this survey of this case. */
function verifyLostSeal(
  {signer}: CaseChange,
  {orgId, uprn, id: caseId}: Case,
  surveyId: string,
  entry: ChainEntry,
): SealedDocument {
  const {canonicalJson, prevSealHash, sealHash} = entry;
  const isAuthentic =
    canonicalJson !== null &&
    computeSealHash(canonicalJson, prevSealHash, computeSha256) === sealHash &&
    signer.verifySignature({...entry, message: buildSignatureMessage({...entry, orgId, uprn})});
  const document = isAuthentic ? parseSealedDocument(canonicalJson) : null;
  if (document?.caseId !== caseId || document.survey.id !== surveyId) {
    throw new ApiError('invalid_lost_seal');
  }
  return document;
}

async function recordReplacement(
  change: CaseChange,
  caseCopy: Case,
  {survey, version, sealedAt}: SealedDocument,
  entry: ChainEntry,
): Promise<Case> {
  const {orgId, uprn} = caseCopy;
  const {sealHash} = entry;
  const replacementSealHash = findSurvey(caseCopy, survey.id)?.sealHash ?? sealHash;
  const lostSeals = await selectLostSeals(change.database, orgId, uprn);
  if (replacementSealHash === sealHash || lostSeals.some(row => row.sealHash === sealHash)) {
    return caseCopy;
  }
  const replacement = {orgId, uprn, sealHash, replacementSealHash};
  change.addWrite(
    buildLostSealInsert(change.database, {
      ...replacement,
      ...change.signer.signMessage(buildReplacementMessage(replacement)),
      encryptedEntry: encryptJson(change.cipher, entry, `lostSeals/${sealHash}`),
    }),
  );
  return appendAuditEvent(change, caseCopy, {
    action: 'lostSealRecorded',
    detail:
      `Version ${version} was first sealed on ${formatDateTime(sealedAt)}. The server was then ` +
      'restored from a backup, so the survey was sealed again from a device’s signed copy.',
    changes: [{label: 'Seal hash', before: sealHash, after: replacementSealHash}],
  });
}

/**
 * Seals again a survey whose seal was lost in a restore from backup. The content and the author
 * come from the signed document, so any device that holds it can return it, and none can alter it.
 */
export async function restoreLostSeal(
  change: CaseChange,
  caseCopy: Case,
  surveyId: string,
  entry: ChainEntry,
): Promise<Case> {
  const document = verifyLostSeal(change, caseCopy, surveyId, entry);
  if (isSurveySealed(caseCopy, surveyId)) {
    const survey = findSurvey(caseCopy, surveyId);
    if (!survey || !isDeepEqual(extractSurveyRecord(survey), document.survey)) {
      throw new ApiError('survey_already_sealed');
    }
    return recordReplacement(change, caseCopy, document, entry);
  }
  assertParentIsNewest(caseCopy, document.survey);
  await assertPhotosStored(change, document.survey);
  const sealedCase = appendSeal(change, caseCopy, document.survey, document.author);
  return recordReplacement(change, sealedCase, document, entry);
}

/** Returns the hashes of the lost seals whose replacement the server has signed for. */
export async function loadReplacedSealHashes(
  {database, signer}: Context,
  orgId: string,
  uprn: string,
): Promise<Set<string>> {
  const rows = await selectLostSeals(database, orgId, uprn);
  return new Set(
    rows
      .filter(row => signer.verifySignature({...row, message: buildReplacementMessage(row)}))
      .map(row => row.sealHash),
  );
}
