import {
  CASE_EVENT_LABELS,
  formatDateTime,
  getMilestoneCaption,
  joinLabelParts,
  listWorkItems,
  MILESTONE_LABELS,
} from '@dewmark/domain';
import type {CaseInput} from '@/features/cases';

/** Names the milestone, event, survey or work item whose id is `targetId`. */
export function describeEventTarget(
  input: CaseInput,
  targetId: string | undefined,
): string | undefined {
  const {milestones, events, surveys} = input.caseRecord;
  const targets = [
    ...milestones.map(milestone => ({
      id: milestone.id,
      text: joinLabelParts(MILESTONE_LABELS[milestone.kind], getMilestoneCaption(milestone)),
    })),
    ...events.map(({id, type, occurredAt}) => ({
      id,
      text: joinLabelParts(CASE_EVENT_LABELS[type], formatDateTime(occurredAt)),
    })),
    ...surveys.map(({id, version, createdBy}) => ({
      id,
      text: joinLabelParts(`Version ${version}`, createdBy.displayName),
    })),
    ...listWorkItems(input).map(({id, description}) => ({id, text: description})),
  ];
  return targets.find(({id}) => id === targetId)?.text;
}
