import {
  getEarlierInstant,
  getEndOfLondonDay,
  getLaterInstant,
  isMilestoneOpen,
  isSafetyMilestone,
  isWorkOutstanding,
  listWorkItems,
  TRADE_LABELS,
  WORK_KIND_LABELS,
  type WorkItem,
} from '@dewmark/domain';
import type {Case} from '../cases/schemas';
import {buildDewmarkReference, buildUprnReference} from './references';
import type {HactCodes, RaiseRepair} from './schemas';

/**
 * A target date never postpones safety work past its open deadline. The standard requires a time,
 * so an item with neither takes the case's last deadline.
 */
function getCompletionDeadline({milestones, reportedAt}: Case, item: WorkItem): string {
  const safetyMilestones = item.kind === 'safety' ? milestones.filter(isSafetyMilestone) : [];
  const deadlines = safetyMilestones.filter(isMilestoneOpen).map(({dueAt}) => dueAt);
  if (item.targetFinishDate) {
    deadlines.push(getEndOfLondonDay(item.targetFinishDate));
  }
  return deadlines.length > 0
    ? deadlines.reduce(getEarlierInstant)
    : milestones.map(({dueAt}) => dueAt).reduce(getLaterInstant, reportedAt);
}

function buildRaiseRepair(caseCopy: Case, item: WorkItem, codes: HactCodes): RaiseRepair {
  const isEmergency = caseCopy.emergency && item.kind === 'safety';
  const {priorityCode, workClassCode} = codes[isEmergency ? 'emergency' : item.kind];
  return {
    DescriptionOfWork: item.description,
    Priority: {
      PriorityCode: priorityCode,
      RequiredCompletionDateTime: getCompletionDeadline(caseCopy, item),
    },
    WorkClass: {
      WorkClassCode: workClassCode,
      WorkClassDescription: `${WORK_KIND_LABELS[item.kind]} work`,
    },
    DateReported: caseCopy.reportedAt,
    LocationOfRepair: item.roomName || undefined,
    SitePropertyUnit: [
      {
        Reference: [buildUprnReference(caseCopy.uprn)],
        Address: {AddressLine: caseCopy.address.split(/\s*,\s*/), Country: 'GB'},
      },
    ],
    WorkElement: [
      {
        Reference: buildDewmarkReference(item.id, 'Work item'),
        RateScheduleItem: [{CustomName: TRADE_LABELS[item.trade ?? 'general']}],
      },
    ],
  };
}

/** Finished work is left out, because its message would raise a second order. */
export function buildRaiseRepairs(caseCopy: Case, codes: HactCodes): RaiseRepair[] {
  return listWorkItems({caseRecord: caseCopy, events: caseCopy.events})
    .filter(isWorkOutstanding)
    .map(item => buildRaiseRepair(caseCopy, item, codes));
}
