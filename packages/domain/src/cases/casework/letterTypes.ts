import {getKeys} from '../../getKeys';
import {isMilestoneOpen, isSafetyMilestone} from '../clocks/milestoneState';
import {listWorkItems} from '../clocks/workItems';
import {filterEvents, getActiveEvents} from '../eventQueries';
import type {Letter} from '../letters/letter';
import {
  buildNoFurtherActionLetter,
  buildSafetyAdviceLetter,
  buildWorkCompletedLetter,
} from '../letters/notices';
import {listClosureWarnings} from '../workflow/closing';
import type {CaseInput} from './caseInput';

export const LETTER_TYPE_LABELS = {
  summary: 'Written summary',
  safetyAdvice: 'Safety advice',
  workCompleted: 'Work update',
  noFurtherAction: 'No further action',
} as const;
export type LetterType = keyof typeof LETTER_TYPE_LABELS;

export type NoticeType = Exclude<LetterType, 'summary'>;

export interface NoticeOptions {
  isSafeToStay: boolean | null;
  additionalAdvice: string;
  reason: string;
}

export const EMPTY_NOTICE_OPTIONS: NoticeOptions = {
  isSafeToStay: null,
  additionalAdvice: '',
  reason: '',
};

/** Returns the letters whose statements would be true of the case. */
export function listApplicableLetterTypes(input: CaseInput): LetterType[] {
  const {milestones} = input.caseRecord;
  const safetyMilestones = milestones.filter(isSafetyMilestone);
  const hasActionOutstanding =
    milestones.filter(isMilestoneOpen).some(({kind}) => kind !== 'summary') ||
    listClosureWarnings(input).length > 0;
  const applicability: Record<LetterType, boolean> = {
    summary: filterEvents(getActiveEvents(input.events), 'investigationCompleted').length > 0,
    safetyAdvice: safetyMilestones.some(isMilestoneOpen),
    workCompleted:
      safetyMilestones.some(({doneAt}) => doneAt !== null) ||
      listWorkItems(input).some(({status}) => status === 'completed'),
    noFurtherAction: !hasActionOutstanding,
  };
  return getKeys(applicability).filter(type => applicability[type]);
}

/** Returns null until `options` holds the decision that the letter must state. */
export function buildNotice(
  type: NoticeType,
  input: CaseInput,
  {isSafeToStay, additionalAdvice, reason}: NoticeOptions,
): Letter | null {
  switch (type) {
    case 'safetyAdvice':
      return isSafeToStay === null
        ? null
        : buildSafetyAdviceLetter(input, {isSafeToStay, additionalAdvice});
    case 'workCompleted':
      return buildWorkCompletedLetter(input);
    case 'noFurtherAction':
      return reason.trim() === '' ? null : buildNoFurtherActionLetter(input, {reason});
  }
}
