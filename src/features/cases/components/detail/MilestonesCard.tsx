import {
  filterEvents,
  getActiveEvents,
  getMilestoneCaption,
  getMilestoneDetailBadge,
  joinLabelParts,
  MILESTONE_BASIS_LABELS,
  MILESTONE_LABELS,
  MILESTONE_STATE_LABELS,
  OUTCOME_LABELS,
  type CaseEventRecord,
  type Milestone,
  type MilestoneKind,
} from '@dewmark/domain';
import {View} from 'react-native';
import {
  Badge,
  Card,
  DividedList,
  IconCircle,
  type IconName,
} from '../../../../shared/components/ui';
import type {CaseInput} from '../../../casework';
import {StatusRow} from './StatusRow';

const MILESTONE_ICONS: Record<MilestoneKind, IconName> = {
  emergency: 'flash-outline',
  investigation: 'search-outline',
  summary: 'mail-outline',
  safetyWork: 'construct-outline',
  preventativeAction: 'shield-outline',
  preventativeStart: 'hammer-outline',
};

/** Returns the reason for a waiver or the outcome of an investigation, if there is one. */
function describeResult({id, kind, doneAt}: Milestone, events: CaseEventRecord[]): string | null {
  const waiver = filterEvents(events, 'milestoneWaived').find(event => event.milestoneId === id);
  if (waiver) {
    return `Waived: ${waiver.reason}`;
  }
  const investigation = filterEvents(events, 'investigationCompleted').find(
    event => kind === 'investigation' && event.occurredAt === doneAt,
  );
  return investigation ? OUTCOME_LABELS[investigation.outcome] : null;
}

function MilestoneRow({milestone, input}: {milestone: Milestone; input: CaseInput}) {
  const {kind, basis} = milestone;
  const {text, tone, state} = getMilestoneDetailBadge(milestone, input.now, input.bankHolidays);
  return (
    <View role="group" aria-label={`${MILESTONE_LABELS[kind]}: ${MILESTONE_STATE_LABELS[state]}`}>
      <StatusRow
        title={MILESTONE_LABELS[kind]}
        caption={joinLabelParts(getMilestoneCaption(milestone), MILESTONE_BASIS_LABELS[basis])}
        note={describeResult(milestone, getActiveEvents(input.events))}
        leading={
          <IconCircle
            icon={state === 'met' ? 'checkmark' : MILESTONE_ICONS[kind]}
            tone={state === 'pending' ? 'neutral' : tone}
          />
        }
        badge={<Badge label={text} tone={tone} />}
      />
    </View>
  );
}

export function MilestonesCard({input}: {input: CaseInput}) {
  return (
    <Card title="Milestones">
      <DividedList>
        {input.caseRecord.milestones.map(milestone => (
          <MilestoneRow key={milestone.id} milestone={milestone} input={input} />
        ))}
      </DividedList>
    </Card>
  );
}
