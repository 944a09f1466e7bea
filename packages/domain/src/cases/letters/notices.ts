import {listInvestigations} from '../clocks/investigations';
import {getInvestigatedHazardTypes} from '../eventQueries';
import type {HazardType} from '../hazardTypes';
import {describeHazards, listSafetyAdvice} from './hazardWording';
import {
  createLetter,
  createSection,
  formatLetterDate,
  type Letter,
  type LetterInput,
  splitParagraphs,
} from './letter';
import {listCompletedWork, listPlannedActions} from './workWording';

export interface SafetyAdviceOptions {
  /** The landlord's opinion that the advice makes the risk tolerable for occupation (reg 17(3)). */
  isSafeToStay: boolean;
  /** Advice particular to this home, one step a line. */
  additionalAdvice: string;
}

function getCurrentHazardTypes(input: LetterInput): HazardType[] {
  const investigation = listInvestigations(input).at(-1);
  return investigation
    ? getInvestigatedHazardTypes(investigation.event, input.caseRecord)
    : input.caseRecord.hazardTypes;
}

/** Regs 16 and 17. */
export function buildSafetyAdviceLetter(
  input: LetterInput,
  {isSafeToStay, additionalAdvice}: SafetyAdviceOptions,
): Letter {
  const hazardTypes = getCurrentHazardTypes(input);
  const opinion = isSafeToStay
    ? 'We think that these steps will lower the risk enough for you to stay at home until the work is finished.'
    : 'We do not think that any steps you can take will lower the risk enough for you to stay at home safely until the work is finished. While anyone is there, these steps will help to reduce the risk.';
  return createLetter(input, {
    title: 'Keeping safe until we finish the work',
    paragraphs: [
      `We are sorry that your home is affected by ${describeHazards(hazardTypes)}. This letter explains what you can do until we have made it safe.`,
    ],
    sections: [
      createSection(
        'What you can do for now',
        [opinion],
        [...splitParagraphs(additionalAdvice), ...listSafetyAdvice(hazardTypes)],
      ),
      createSection('Somewhere else to stay', [
        'If we cannot make your home safe in time, we will offer your household somewhere suitable to stay, at no cost to you. You do not have to accept.',
      ]),
      createSection('If anyone feels unwell', [
        'Speak to your GP or call NHS 111. If anyone is struggling to breathe or is in immediate danger, call 999.',
      ]),
    ],
  });
}

/** Reg 14(4). While any action is outstanding, the letter is only a progress update. */
export function buildWorkCompletedLetter(input: LetterInput): Letter {
  const plannedActions = listPlannedActions(input);
  const isFinished = plannedActions.length === 0;
  const work = `the work to deal with ${describeHazards(getCurrentHazardTypes(input))} in your home`;
  const opening = isFinished ? `We have finished ${work}.` : `This is an update on ${work}.`;
  return createLetter(input, {
    title: isFinished ? 'The work at your home is finished' : 'An update on the work at your home',
    paragraphs: [`${opening} Thank you for your patience.`],
    sections: [
      createSection('What we have done', [], listCompletedWork(input)),
      createSection('What is still to do', [], plannedActions),
      createSection('If the problem comes back', [
        'Please tell us straight away, and we will look into it again.',
      ]),
    ],
  });
}

/** Reg 14(5). `reason` is written for the tenant. */
export function buildNoFurtherActionLetter(input: LetterInput, {reason}: {reason: string}): Letter {
  const reportDate = formatLetterDate(input.caseRecord.reportedAt);
  return createLetter(input, {
    title: 'Our decision about the problem in your home',
    paragraphs: [
      `We have looked into the problem that was reported on ${reportDate}, and we do not need to take any further action.`,
    ],
    sections: [
      createSection('Why we decided this', splitParagraphs(reason)),
      createSection('If you disagree or something changes', [
        'Please tell us. If nobody has visited your home to look at the problem, you can ask us to inspect it in person.',
      ]),
    ],
  });
}
