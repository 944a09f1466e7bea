import {findCorrectionReasonProblem, findMissingItems, type SurveyRecord} from '@dewmark/domain';
import {ApiError} from '../../http/errors';
import type {CaseChange} from '../cases/caseChange';
import type {Case} from '../cases/schemas';
import {selectPhotos} from '../photos/queries';
import {findSurvey} from '../surveys/surveyList';

export function assertParentIsNewest(caseCopy: Case, {parentId}: SurveyRecord): void {
  if (parentId === null) {
    return;
  }
  if (findSurvey(caseCopy, parentId)?.status !== 'sealed') {
    throw new ApiError('parent_not_found');
  }
  if (caseCopy.surveys.some(survey => survey.status === 'sealed' && survey.parentId === parentId)) {
    throw new ApiError('parent_superseded');
  }
}

function findReviewProblem({finalisedAt, parentId, correctionReason}: SurveyRecord): string | null {
  if (finalisedAt === null) {
    return 'Finalise the survey';
  }
  return parentId === null ? null : findCorrectionReasonProblem(correctionReason ?? '');
}

export function assertSurveyComplete(caseCopy: Case, survey: SurveyRecord): void {
  const missingItems = findMissingItems(survey, caseCopy.hazardTypes);
  const reviewProblem = findReviewProblem(survey);
  if (reviewProblem !== null) {
    missingItems.push({step: 'review', itemId: null, message: reviewProblem});
  }
  if (missingItems.length > 0) {
    const detail = missingItems.map(item => item.message).join('. ');
    throw new ApiError('survey_incomplete', {detail, missingItems});
  }
}

export async function assertPhotosStored(
  {database, principal}: CaseChange,
  {caseId, photos}: SurveyRecord,
): Promise<void> {
  const rows = await selectPhotos(
    database,
    principal.orgId,
    photos.map(photo => photo.id),
  );
  const storedHashes = new Map(
    rows.filter(row => row.caseId === caseId).map(row => [row.id, row.sha256]),
  );
  const photoIds = photos
    .filter(photo => storedHashes.get(photo.id) !== photo.sha256)
    .map(photo => photo.id);
  if (photoIds.length > 0) {
    throw new ApiError('photos_missing', {photoIds});
  }
}

export function getChainHead({chain}: Case): string | null {
  return chain.at(-1)?.sealHash ?? null;
}

export function assertChainHead(caseCopy: Case, expectedChainHead: string | null): void {
  const chainHead = getChainHead(caseCopy);
  if (chainHead !== expectedChainHead) {
    throw new ApiError('chain_head_changed', {chainHead});
  }
}
