import type {LetterInput} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import type {BinaryContent} from '../../http/defineRoute';
import {ApiError} from '../../http/errors';
import type {Principal} from '../auth/principal';
import {getCase} from '../cases/service';
import {selectOrganisation} from '../organisations/queries';
import {composeLetter} from './letters/composeLetter';
import {findSealedSurveyCase} from './queries';
import type {LetterQuery, LetterType} from './schemas';
import {type DocumentSource, findOriginal, loadDocumentSource, type VerifiedSeal} from './source';

// The renderers are imported on demand, because PDFKit and its fonts hold memory once loaded.

const LETTER_FILE_NAMES: Record<LetterType, string> = {
  summary: 'written-summary',
  safetyAdvice: 'safety-advice',
  workCompleted: 'work-completed',
  noFurtherAction: 'no-further-action',
};

/** `visitedAt` comes from the original, because a correction can be made at the office. */
export async function loadVerifiedSeal(
  context: Context,
  principal: Principal,
  surveyId: string,
): Promise<{source: DocumentSource; seal: VerifiedSeal; visitedAt: string}> {
  const row = await findSealedSurveyCase(context.database, principal.orgId, surveyId);
  if (!row) {
    throw new ApiError('not_found', {detail: 'The survey does not exist or is not sealed yet'});
  }
  const source = await loadDocumentSource(context, principal, row.caseId);
  const seal = source.seals.find(({survey}) => survey.id === surveyId);
  if (!seal) {
    throw new ApiError('seal_broken');
  }
  return {source, seal, visitedAt: findOriginal(seal, source.seals).survey.startedAt};
}

export async function getSurveyReport(
  context: Context,
  principal: Principal,
  surveyId: string,
): Promise<BinaryContent> {
  const {source, seal} = await loadVerifiedSeal(context, principal, surveyId);
  const {renderReport} = await import('./report/renderReport');
  return {
    contentType: 'application/pdf',
    fileName: `survey-report-${seal.uprn}-v${seal.version}.pdf`,
    bytes: renderReport(source, seal),
  };
}

export async function loadLetterInput(
  context: Context,
  principal: Principal,
  caseId: string,
): Promise<LetterInput> {
  const caseRecord = await getCase(context, principal, caseId);
  const organisation = await selectOrganisation(context.database, principal.orgId);
  return {
    caseRecord,
    organisation,
    events: caseRecord.events,
    clockDefaults: caseRecord.clockDefaults,
    bankHolidays: organisation.bankHolidays,
    now: context.getCurrentTime(),
  };
}

export async function getLetter(
  context: Context,
  principal: Principal,
  caseId: string,
  {type, isLargePrint, ...query}: LetterQuery & {type: LetterType},
): Promise<BinaryContent> {
  const input = await loadLetterInput(context, principal, caseId);
  const text = composeLetter(type, input, query);
  const {renderLetter} = await import('./letters/renderLetter');
  const suffix = isLargePrint ? '-large-print' : '';
  return {
    contentType: 'application/pdf',
    fileName: `${LETTER_FILE_NAMES[type]}-${input.caseRecord.uprn}${suffix}.pdf`,
    bytes: renderLetter(text, {author: input.organisation.name, isLargePrint}),
  };
}

export async function getEvidenceBundle(
  context: Context,
  principal: Principal,
  caseId: string,
): Promise<BinaryContent> {
  const source = await loadDocumentSource(context, principal, caseId);
  const {streamBundle} = await import('./bundle/streamBundle');
  return {
    contentType: 'application/zip',
    fileName: `evidence-${source.caseCopy.uprn}.zip`,
    bytes: streamBundle(source),
  };
}
