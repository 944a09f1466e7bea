import {type ActivityEntry, type TimelineEntry} from '@dewmark/domain';
import type {SurveyDetail} from '../../../../services/session';
import type {IconName} from '../../../../shared/components/ui';
import type {Tone} from '../../../../theme';
import {STATUS_APPEARANCES} from '../VersionParts';

interface Marker {
  icon: IconName;
  tone: Tone;
  isSolid?: boolean;
}

const COMPLETION: Marker = {icon: 'checkmark', tone: 'success'};
const CONFLICT: Marker = {icon: 'git-merge-outline', tone: 'warning'};
const WORK: Marker = {icon: 'construct-outline', tone: 'neutral'};
const DEFAULT_MARKER: Marker = {icon: 'create-outline', tone: 'neutral'};

const ACTIVITY_MARKERS: Partial<Record<ActivityEntry['type'], Marker>> = {
  caseCreated: {icon: 'flag-outline', tone: 'neutral'},
  caseAssigned: {icon: 'person-outline', tone: 'neutral'},
  caseClosed: {icon: 'archive-outline', tone: 'neutral'},
  caseReopened: {icon: 'refresh', tone: 'warning'},
  emergencyRaised: {icon: 'flash', tone: 'danger'},
  emergencyCleared: {icon: 'flash-off-outline', tone: 'neutral'},
  emergencyActionCompleted: COMPLETION,
  investigationCompleted: COMPLETION,
  summarySent: COMPLETION,
  safetyWorkCompleted: COMPLETION,
  preventativeWorkCompleted: COMPLETION,
  surveyApproved: COMPLETION,
  preventativeWorkArranged: WORK,
  preventativeWorkStarted: WORK,
  workItemUpdated: WORK,
  accessAttempted: {icon: 'key-outline', tone: 'warning'},
  contactLogged: {icon: 'chatbubble-outline', tone: 'neutral'},
  accommodationOffered: {icon: 'home-outline', tone: 'neutral'},
  surveyReturned: {icon: 'arrow-undo-outline', tone: 'warning'},
  surveyDiscarded: {icon: 'trash-outline', tone: 'neutral'},
  conflictOverwritten: CONFLICT,
  draftValuesOmitted: CONFLICT,
  surveyDiscardIgnored: CONFLICT,
  lostSealRecorded: {icon: 'server-outline', tone: 'warning'},
  clockSkewDetected: {icon: 'time-outline', tone: 'warning'},
};

export function getEntryMarker(entry: TimelineEntry<SurveyDetail>): Marker {
  if (entry.kind === 'version') {
    return {...STATUS_APPEARANCES[entry.survey.status], isSolid: entry.survey.isNewestVersion};
  }
  if (entry.voidNote !== undefined) {
    return {icon: 'ban-outline', tone: 'neutral'};
  }
  return ACTIVITY_MARKERS[entry.type] ?? DEFAULT_MARKER;
}
