import {LIMITS} from '../../limits';
import {CAUSE_LABELS, type Conclusion, type InvestigationOutcome} from '../../survey/conclusion';
import type {HazardScore} from '../../survey/hazardScore';
import type {SurveyRecord} from '../../survey/types';
import {joinWithAnd} from '../../text';
import {compareMinutes} from '../../time';
import {computeMilestones, findOpenEmergency} from '../clocks/caseState';
import {isMilestoneOpen} from '../clocks/milestoneState';
import {getEventsByOccurrence} from '../clocks/timeline';
import type {CaseClockInput} from '../clocks/types';
import {filterEvents} from '../eventQueries';
import type {CaseEventPayload} from '../events';

export type InvestigationPayload = Extract<CaseEventPayload, {type: 'investigationCompleted'}>;

/** A survey's outcome is optional, so a form must ask for it when it is null. */
export type InvestigationDraft = Omit<InvestigationPayload, 'outcome'> & {
  outcome: InvestigationOutcome | null;
};

type ConcludedSurvey = Pick<SurveyRecord, 'id' | 'conclusion'> & {
  hazardScores: readonly Pick<HazardScore, 'hazard'>[];
};

function describeFindings({reasons, causes}: Conclusion): string {
  if (causes.length === 0) {
    return reasons;
  }
  const causeList = joinWithAnd(causes.map(cause => CAUSE_LABELS[cause].toLowerCase()));
  const causeSentence = `${causes.length === 1 ? 'Cause' : 'Causes'}: ${causeList}.`;
  const findings = `${reasons.trim()}\n${causeSentence}`.trim();
  // The surveyor's own words are never cut short to make room for the causes.
  return findings.length > LIMITS.noteLength ? reasons : findings;
}

/** Prefills an `investigationCompleted` payload from a survey's conclusion, or leaves it blank. */
export function buildInvestigationDraft(survey: ConcludedSurvey | null): InvestigationDraft {
  return {
    type: 'investigationCompleted',
    outcome: survey?.conclusion.outcome ?? null,
    hazardTypes: survey?.hazardScores.map(({hazard}) => hazard) ?? [],
    findings: survey ? describeFindings(survey.conclusion) : '',
    needsFurtherInvestigation: false,
    workItems: survey?.conclusion.workItems ?? [],
    surveyId: survey?.id ?? null,
  };
}

function isEmergencyInvestigated(input: CaseClockInput): boolean {
  const milestones = computeMilestones(input);
  const emergencyStartsAt = findOpenEmergency(milestones)?.startsAt ?? input.caseRecord.reportedAt;
  const isInvestigationOpen = milestones
    .filter(isMilestoneOpen)
    .some(({kind}) => kind === 'investigation');
  const investigations = filterEvents(getEventsByOccurrence(input), 'investigationCompleted');
  return (
    !isInvestigationOpen &&
    investigations.some(({occurredAt}) => compareMinutes(occurredAt, emergencyStartsAt) >= 0)
  );
}

/**
 * Returns the investigation to record with an `emergencyActionCompleted`, at the same `occurredAt`,
 * or null if the emergency already has one. `input` is the case before either event. Without a
 * concluded survey the required work is unknown, so a further investigation is needed (reg 8).
 */
export function buildCompanionInvestigation(
  input: CaseClockInput,
  {note, survey}: {note: string; survey: ConcludedSurvey | null},
): InvestigationPayload | null {
  if (isEmergencyInvestigated(input)) {
    return null;
  }
  const draft = buildInvestigationDraft(survey);
  return {
    ...draft,
    outcome: 'emergencyHazard',
    findings: draft.findings || note,
    needsFurtherInvestigation: draft.outcome === null,
  };
}
