import {
  filterEvents,
  getActiveEvents,
  isMilestoneOpen,
  isSafetyMilestone,
  listClosureWarnings,
  listWorkItems,
  getKeys,
} from '@dewmark/domain';
import type {CaseInput} from './caseInput';

export const LETTER_TYPE_LABELS = {
  summary: 'Written summary',
  safetyAdvice: 'Safety advice',
  workCompleted: 'Work update',
  noFurtherAction: 'No further action',
} as const;
export type LetterType = keyof typeof LETTER_TYPE_LABELS;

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
