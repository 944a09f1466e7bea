import type {WorkItem} from '../../survey/conclusion';
import type {Photo} from '../../survey/photo';
import {convertToLondonDate} from '../../time';
import {filterEvents, getActiveEvents} from '../eventQueries';
import type {CaseEventRecord} from '../events';
import {type Investigation, listInvestigations} from './investigations';
import type {CaseHistory} from './types';

export const WORK_STATUS_LABELS = {
  notStarted: 'Not started',
  arranged: 'Arranged',
  started: 'Started',
  completed: 'Completed',
  notRequired: 'Not required',
} as const;
export type WorkStatus = keyof typeof WORK_STATUS_LABELS;

export interface WorkItemProgress extends WorkItem {
  status: WorkStatus;
  contractor: string;
  orderReference: string;
  completedDate: string | null;
  photo: Photo | null;
}

/** Returns the date of the event that completed all work of the item's kind. */
function findKindCompletionDate(item: WorkItem, investigation: Investigation): string | null {
  const completedAt =
    item.kind === 'safety'
      ? investigation.madeSafeAt
      : filterEvents(investigation.laterEvents, 'preventativeWorkCompleted')[0]?.occurredAt;
  return completedAt ? convertToLondonDate(completedAt) : null;
}

function getWorkStatus(
  item: Omit<WorkItemProgress, 'status'>,
  investigation: Investigation,
): WorkStatus {
  if (item.completedDate !== null) {
    return 'completed';
  }
  if (investigation.overturnedAt !== null) {
    return 'notRequired';
  }
  const progressEvents = item.kind === 'preventative' ? investigation.laterEvents : [];
  if (progressEvents.some(({type}) => type === 'preventativeWorkStarted')) {
    return 'started';
  }
  const isOrdered = item.contractor !== '' || item.orderReference !== '';
  const isArranged = progressEvents.some(({type}) => type === 'preventativeWorkArranged');
  return isOrdered || isArranged ? 'arranged' : 'notStarted';
}

/** Returns the items that `investigation` identified, each with its last update to arrive. */
export function listInvestigationWork(
  investigation: Investigation,
  events: readonly CaseEventRecord[],
): WorkItemProgress[] {
  const updates = filterEvents(getActiveEvents(events), 'workItemUpdated');
  return investigation.newWorkItems.map(item => {
    const itemUpdates = updates.filter(({workItemId}) => workItemId === item.id);
    const lastUpdate = itemUpdates.at(-1);
    const progress = {
      ...item,
      contractor: lastUpdate?.contractor ?? '',
      orderReference: lastUpdate?.orderReference ?? '',
      completedDate: lastUpdate?.completedDate ?? findKindCompletionDate(item, investigation),
      photo: itemUpdates.filter(({photo}) => photo !== null).at(-1)?.photo ?? null,
    };
    return {...progress, status: getWorkStatus(progress, investigation)};
  });
}

/** Returns every work item of a case. An item that a later cycle names again appears once. */
export function listWorkItems(history: CaseHistory): WorkItemProgress[] {
  const items = listInvestigations(history).flatMap(investigation =>
    listInvestigationWork(investigation, history.events),
  );
  return [...new Map(items.map(item => [item.id, item])).values()];
}

export function isWorkOutstanding({status}: Pick<WorkItemProgress, 'status'>): boolean {
  return status !== 'completed' && status !== 'notRequired';
}
