import type {InvestigationOutcome} from '../../survey/conclusion';
import {parseMilestoneKind} from '../clocks/clock';
import {type Investigation, listInvestigations} from '../clocks/investigations';
import {filterEvents, getInvestigatedHazardTypes} from '../eventQueries';
import {describeHazards} from './hazardWording';
import {
  createLetter,
  createSection,
  formatLetterDate,
  type Letter,
  type LetterInput,
  type LetterSection,
  splitParagraphs,
} from './letter';
import {listCompletedWork, listPlannedActions} from './workWording';

/** Reg 9(3)(a)(i), with the definitions of reg 3 in plain English. */
const OUTCOME_PARAGRAPHS: Record<InvestigationOutcome, string> = {
  noHazard:
    'We did not find a significant hazard or an emergency hazard. This means that we found no serious risk to the health or safety of your household.',
  significantHazard:
    'We found a significant hazard. This means a risk to health or safety that we need to deal with urgently.',
  emergencyHazard:
    'We found an emergency hazard. This means an immediate and serious risk to health or safety.',
};

function buildFindingsSection({event}: Investigation, input: LetterInput): LetterSection {
  const hazards = describeHazards(getInvestigatedHazardTypes(event, input.caseRecord));
  const hazardParagraphs = event.outcome === 'noHazard' ? [] : [`The hazard is ${hazards}.`];
  return createSection('What we found', [
    OUTCOME_PARAGRAPHS[event.outcome],
    ...hazardParagraphs,
    ...splitParagraphs(event.findings),
  ]);
}

function buildCompletedWorkSection(
  {event, madeSafeAt}: Investigation,
  input: LetterInput,
): LetterSection {
  const wasMadeSafe = event.outcome !== 'noHazard' && madeSafeAt !== null;
  const paragraphs = wasMadeSafe
    ? [`We made your home safe on ${formatLetterDate(madeSafeAt)}.`]
    : [];
  return createSection('What we have done', paragraphs, listCompletedWork(input));
}

/** Reg 9(3)(c): that no further action is required, and why. */
function explainNoAction({event, laterEvents}: Investigation): string[] {
  const statement = 'We do not need to take any further action';
  if (event.outcome === 'noHazard') {
    return [`${statement}, because we did not find a significant or emergency hazard.`];
  }
  const cancellationReasons = filterEvents(laterEvents, 'milestoneWaived', 'emergencyCleared')
    .filter(
      cancellation =>
        cancellation.type === 'emergencyCleared' ||
        parseMilestoneKind(cancellation.milestoneId) !== 'summary',
    )
    .flatMap(({reason}) => splitParagraphs(reason));
  return cancellationReasons.length > 0
    ? [`${statement}. This is why:`, ...cancellationReasons]
    : [`${statement}, because all the work that was needed is finished.`];
}

function buildActionSection(investigation: Investigation, input: LetterInput): LetterSection {
  const actions = listPlannedActions(input);
  const paragraphs =
    actions.length === 0
      ? explainNoAction(investigation)
      : ['We will contact you to agree a time before each visit. This is what we will do:'];
  return createSection('What happens next', paragraphs, actions);
}

/** Builds the reg 9 summary of the latest investigation. Returns null if there is none. */
export function buildWrittenSummary(input: LetterInput): Letter | null {
  const investigation = listInvestigations(input).at(-1);
  if (!investigation) {
    return null;
  }
  const reportDate = formatLetterDate(investigation.cycleStartedAt);
  const investigationDate = formatLetterDate(investigation.event.occurredAt);
  return createLetter(input, {
    title: 'Summary of our investigation at your home',
    paragraphs: [
      `We were told about a problem in your home on ${reportDate}, and we finished our investigation on ${investigationDate}. This letter explains what we found and what happens next.`,
    ],
    sections: [
      buildFindingsSection(investigation, input),
      buildCompletedWorkSection(investigation, input),
      buildActionSection(investigation, input),
    ],
  });
}
