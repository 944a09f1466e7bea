import type {WorkItem} from '../../survey/conclusion';
import {convertToLondonDate, formatShortDate} from '../../time';
import {isWorkOutstanding, listWorkItems} from '../clocks/workItems';
import {type LetterInput, listContactLines} from './letter';
import {findSafetyDeadline} from './workWording';

const NO_CONTACT_WARNING =
  'The summary must say how to contact the landlord. Ask your administrator to add contact details.';

function findTargetWarning(
  {kind, description, targetStartDate, targetFinishDate}: WorkItem,
  today: string,
  safetyDueDate: string | null,
): string | null {
  if (targetStartDate === null || targetFinishDate === null) {
    return `“${description}” needs a target start date and a target finish date.`;
  }
  if (targetFinishDate < today) {
    return `The target finish date of “${description}” has passed.`;
  }
  return kind === 'safety' && safetyDueDate !== null && targetFinishDate > safetyDueDate
    ? `“${description}” is planned to finish after the safety deadline (${formatShortDate(safetyDueDate)}).`
    : null;
}

/** Returns, for the sender, each way in which the summary falls short of the regulations. */
export function listSummaryWarnings(input: LetterInput): string[] {
  const today = convertToLondonDate(input.now);
  const safetyDeadline = findSafetyDeadline(input);
  const safetyDueDate = safetyDeadline && convertToLondonDate(safetyDeadline.dueAt);
  const warnings = listWorkItems(input)
    .filter(isWorkOutstanding)
    .flatMap(item => findTargetWarning(item, today, safetyDueDate) ?? []);
  return listContactLines(input.organisation).length > 0
    ? warnings
    : [...warnings, NO_CONTACT_WARNING];
}
