import {getKeys} from '../../getKeys';
import type {Role} from '../../organisation/types';
import {evaluateCase} from '../clocks/caseState';
import {isFurtherInvestigationNeeded, isSafetyClockDeferred} from '../clocks/investigations';
import {isMilestoneOpen} from '../clocks/milestoneState';
import type {CaseClockInput} from '../clocks/types';
import {isWorkOutstanding, listWorkItems} from '../clocks/workItems';
import {getActiveEvents} from '../eventQueries';
import type {CaseEventType} from '../events';
import {canRecordEventType, canUseClosureType, canVoidEvent} from './permissions';

/** What the user does, for buttons, menus and form titles. */
export const CASE_EVENT_ACTION_LABELS: Record<CaseEventType, string> = {
  emergencyRaised: 'Raise emergency',
  emergencyCleared: 'Clear emergency',
  emergencyActionCompleted: 'Record emergency made safe',
  investigationCompleted: 'Record investigation',
  summarySent: 'Send written summary',
  safetyWorkCompleted: 'Record safety work done',
  preventativeWorkArranged: 'Record preventative work arranged',
  preventativeWorkStarted: 'Record preventative work started',
  preventativeWorkCompleted: 'Record preventative work done',
  inspectionRequested: 'Record inspection request',
  materialChangeReported: 'Record material change',
  accessAttempted: 'Log no access',
  contactLogged: 'Log contact',
  accommodationOffered: 'Record accommodation offer',
  milestoneWaived: 'Waive milestone',
  workItemUpdated: 'Update work item',
  surveyApproved: 'Approve survey',
  surveyReturned: 'Return survey',
  eventVoided: 'Void entry',
  caseClosed: 'Close case',
  caseReopened: 'Reopen case',
};

type RecordableEventInput = CaseClockInput & {hasSealedSurvey: boolean};

function getApplicability(input: RecordableEventInput, role: Role): Record<CaseEventType, boolean> {
  const {milestones, isClosed} = evaluateCase(input);
  const openKinds = new Set(milestones.filter(isMilestoneOpen).map(({kind}) => kind));
  const workItems = listWorkItems(input);
  const outstandingWorkKinds = new Set(workItems.filter(isWorkOutstanding).map(({kind}) => kind));
  const isPreventativeClockOpen =
    openKinds.has('preventativeAction') || openKinds.has('preventativeStart');
  return {
    emergencyActionCompleted: openKinds.has('emergency'),
    investigationCompleted: openKinds.has('investigation') || isFurtherInvestigationNeeded(input),
    summarySent: openKinds.has('summary'),
    safetyWorkCompleted:
      openKinds.has('safetyWork') ||
      isSafetyClockDeferred(input, milestones) ||
      (outstandingWorkKinds.has('safety') && !openKinds.has('emergency')),
    preventativeWorkArranged: openKinds.has('preventativeAction'),
    preventativeWorkStarted: isPreventativeClockOpen,
    preventativeWorkCompleted: isPreventativeClockOpen || outstandingWorkKinds.has('preventative'),
    workItemUpdated: workItems.length > 0,
    accessAttempted: !isClosed,
    contactLogged: true,
    accommodationOffered: !isClosed,
    inspectionRequested: true,
    materialChangeReported: true,
    emergencyRaised: !openKinds.has('emergency'),
    emergencyCleared: openKinds.has('emergency'),
    milestoneWaived: openKinds.size > 0,
    surveyApproved: input.hasSealedSurvey,
    surveyReturned: input.hasSealedSurvey,
    eventVoided: getActiveEvents(input.events).some(event => canVoidEvent(role, event)),
    caseClosed: !isClosed && (openKinds.size === 0 || canUseClosureType(role, 'duplicate')),
    caseReopened: isClosed,
  };
}

/** Returns the event types to offer `role` for this case, those that complete a milestone first. */
export function listRecordableEventTypes(input: RecordableEventInput, role: Role): CaseEventType[] {
  const applicability = getApplicability(input, role);
  return getKeys(applicability).filter(
    type => applicability[type] && canRecordEventType(role, type),
  );
}
