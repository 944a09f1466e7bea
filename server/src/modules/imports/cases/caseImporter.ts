import {
  formatDate,
  formatDateTime,
  HAZARD_LABELS,
  joinLabelParts,
  MILESTONE_LABELS,
} from '@dewmark/domain';
import {ApiError} from '../../../http/errors';
import {appendAuditEvent} from '../../audit/service';
import {openCase} from '../../cases/caseRecord';
import {changeCase} from '../../cases/changeCase';
import {appendValidatedEvent} from '../../events/service';
import type {Importer, ImportRequest} from '../importer';
import type {RejectedRow} from '../schemas';
import {CASE_FIELDS, type CaseField, MILESTONE_FIELDS, type MilestoneField} from './caseFields';
import {type CaseItem, planCases} from './planCases';
import {hasEventOfType} from './planEvents';

/** Each case is one transaction, and most of the connection pool is left for other requests. */
const CONCURRENT_CASE_COUNT = 4;

const MILESTONE_NAMES: Record<MilestoneField, string> = {
  investigationCompleted: MILESTONE_LABELS.investigation,
  emergencyActionCompleted: MILESTONE_LABELS.emergency,
  summarySent: MILESTONE_LABELS.summary,
  safetyWorkCompleted: MILESTONE_LABELS.safetyWork,
};

function describeMilestones({row}: CaseItem): string {
  const lines = MILESTONE_FIELDS.flatMap(field => {
    const doneDate = row.doneDates[field];
    return doneDate ? [`${MILESTONE_NAMES[field]}, ${formatDate(doneDate.date)}`] : [];
  });
  return lines.join('\n') || 'Nothing yet';
}

function describeHazards({row, record}: CaseItem): string {
  const hazards = record.hazardTypes.map(type => HAZARD_LABELS[type]).join(', ');
  return joinLabelParts(hazards, row.isEmergency ? 'Emergency' : null);
}

function describeAssignee({effect, row}: CaseItem): string {
  return effect === 'new' ? (row.assignee?.displayName ?? 'Unassigned') : 'No change';
}

async function saveCase(
  {context, principal}: ImportRequest,
  {rowNumber, record, newEvents}: CaseItem,
): Promise<RejectedRow | null> {
  try {
    await changeCase(context, principal, {
      caseId: record.id,
      uprns: [record.uprn],
      isImport: true,
      async apply(change, storedCase) {
        const caseCopy = appendAuditEvent(change, storedCase ?? (await openCase(change, record)), {
          action: 'caseEdited',
          detail: `Details imported from row ${rowNumber} of a spreadsheet.`,
        });
        return newEvents
          .filter(event => !hasEventOfType(caseCopy.events, event.type))
          .reduce((changed, event) => appendValidatedEvent(change, changed, event), caseCopy);
      },
    });
    return null;
  } catch (error) {
    if (error instanceof ApiError) {
      return {rowNumber, reason: `${error.message}.`};
    }
    throw error;
  }
}

export const caseImporter: Importer<CaseField, CaseItem> = {
  definitions: CASE_FIELDS,
  templateFields: [
    'externalRef',
    'uprn',
    'address',
    'reportedAt',
    'reportedTime',
    'hazardTypes',
    'emergency',
    'assignee',
    'emergencyActionCompleted',
    'investigationCompleted',
    'outcome',
    'summarySent',
    'summaryMethod',
    'safetyWorkCompleted',
    'reportedProblem',
    'tenantName',
    'tenantPhone',
    'vulnerabilities',
  ],
  sampleColumns: {
    Address: ({record}) => record.address,
    Reference: ({row}) => row.externalRef,
    Reported: ({record}) => formatDateTime(record.reportedAt),
    Hazards: describeHazards,
    'Assigned to': describeAssignee,
    'Already done': describeMilestones,
  },
  createPlan: planCases,
  saveBatchSize: CONCURRENT_CASE_COUNT,
  async saveBatch(request, items) {
    const failures = await Promise.all(items.map(item => saveCase(request, item)));
    return failures.filter(failure => failure !== null);
  },
};
