import {LIMITS} from '../../limits';
import type {WorkItem} from '../../survey/conclusion';
import {convertToLondonDate, formatDate} from '../../time';
import type {CaseClockInput} from '../clocks/types';
import {listWorkItems} from '../clocks/workItems';
import type {CaseEventOfType} from '../events';
import {checkDate, checkLength, checkRequiredText, type FieldChecks} from './fieldErrors';

function checkTargetOrder({targetStartDate, targetFinishDate}: WorkItem): string | null {
  return targetStartDate !== null && targetFinishDate !== null && targetFinishDate < targetStartDate
    ? 'Choose a finish date on or after the start date'
    : null;
}

export function checkWorkItems(workItems: readonly WorkItem[]): FieldChecks {
  const itemIds = workItems.map(({id}) => id);
  return Object.fromEntries(
    workItems.flatMap((item, index) =>
      Object.entries({
        id: itemIds.indexOf(item.id) < index ? 'This work item is listed twice' : null,
        description: checkRequiredText(item.description, 'Describe the work'),
        roomName: checkLength(item.roomName, LIMITS.nameLength),
        targetStartDate: checkDate(item.targetStartDate),
        targetFinishDate: checkDate(item.targetFinishDate) ?? checkTargetOrder(item),
      }).map(([field, message]) => [`workItems.${index}.${field}`, message]),
    ),
  );
}

function checkCompletedDate(date: string | null, {caseRecord, now}: CaseClockInput): string | null {
  if (date === null) {
    return null;
  }
  const reportedDate = convertToLondonDate(caseRecord.reportedAt);
  if (date < reportedDate) {
    return `This is before the report (${formatDate(reportedDate)}). Choose that date or a later one`;
  }
  return date > convertToLondonDate(now) ? 'This is in the future. Choose today or earlier' : null;
}

export function checkWorkItemUpdate(
  update: Omit<CaseEventOfType<'workItemUpdated'>, 'id'>,
  input: CaseClockInput,
): FieldChecks {
  const isKnownItem = listWorkItems(input).some(({id}) => id === update.workItemId);
  return {
    workItemId: isKnownItem ? null : 'Choose a work item on this case',
    contractor: checkLength(update.contractor, LIMITS.nameLength),
    orderReference: checkLength(update.orderReference, LIMITS.nameLength),
    completedDate:
      checkDate(update.completedDate) ?? checkCompletedDate(update.completedDate, input),
  };
}
