import {
  buildNoFurtherActionLetter,
  buildSafetyAdviceLetter,
  buildWorkCompletedLetter,
  buildWrittenSummary,
  compareMinutes,
  filterEvents,
  getActiveEvents,
  type LetterInput,
  renderLetterText,
} from '@dewmark/domain';
import {ApiError, createFieldError} from '../../../http/errors';
import type {LetterQuery, LetterType} from '../schemas';

/** Returns the active investigations and summaries in order of occurrence. */
function listFindingEvents({events}: LetterInput) {
  return filterEvents(getActiveEvents(events), 'investigationCompleted', 'summarySent').sort(
    (first, second) => compareMinutes(first.occurredAt, second.occurredAt),
  );
}

function findLatestInvestigation(input: LetterInput) {
  return filterEvents(listFindingEvents(input), 'investigationCompleted').at(-1);
}

/** An investigation after the last summary needs a new summary, so the earlier text is not used. */
function findIssuedText(input: LetterInput): string | undefined {
  const events = listFindingEvents(input);
  const investigationIndex = events.findLastIndex(({type}) => type === 'investigationCompleted');
  return filterEvents(events.slice(investigationIndex + 1), 'summarySent')
    .flatMap(({issuedText}) => issuedText || [])
    .at(-1);
}

function composeSummary(input: LetterInput): string {
  const summary = buildWrittenSummary(input);
  const text = findIssuedText(input) ?? (summary && renderLetterText(summary));
  if (!text) {
    throw new ApiError('investigation_required');
  }
  return text;
}

function composeSafetyAdvice(input: LetterInput, query: LetterQuery): string {
  const {isSafeToStay, additionalAdvice = ''} = query;
  // Either answer is the landlord's opinion in law, so neither can be a default.
  if (isSafeToStay === undefined) {
    const message = 'Say whether it is safe to stay at home';
    throw createFieldError('validation_failed', 'isSafeToStay', message);
  }
  return renderLetterText(buildSafetyAdviceLetter(input, {isSafeToStay, additionalAdvice}));
}

function composeWorkCompleted(input: LetterInput): string {
  if (!findLatestInvestigation(input)) {
    throw new ApiError('investigation_required');
  }
  return renderLetterText(buildWorkCompletedLetter(input));
}

function composeNoFurtherAction(input: LetterInput, query: LetterQuery): string {
  const investigation = findLatestInvestigation(input);
  const findings = investigation?.outcome === 'noHazard' ? investigation.findings.trim() : '';
  const reason = query.reason || findings;
  if (reason === '') {
    throw createFieldError('validation_failed', 'reason', 'Say why no further action is needed');
  }
  return renderLetterText(buildNoFurtherActionLetter(input, {reason}));
}

const COMPOSERS: Record<LetterType, (input: LetterInput, query: LetterQuery) => string> = {
  summary: composeSummary,
  safetyAdvice: composeSafetyAdvice,
  workCompleted: composeWorkCompleted,
  noFurtherAction: composeNoFurtherAction,
};

/** Returns the letter as the text that the app shares and `summarySent.issuedText` stores. */
export function composeLetter(type: LetterType, input: LetterInput, query: LetterQuery): string {
  return COMPOSERS[type](input, query);
}
