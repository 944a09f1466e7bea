import {
  getMilestoneCaption,
  getMilestoneDetailBadge,
  isMilestoneOpen,
  joinLabelParts,
  MILESTONE_BASIS_LABELS,
  MILESTONE_LABELS,
} from '@dewmark/domain';
import {MILESTONE_ICONS} from '@/features/cases';
import {Badge, Button, Card} from '@/ui';
import {ListRow} from './ListRow';
import {useCaseContext} from './useCaseContext';

export function MilestonesCard() {
  const {input, openEventForm} = useCaseContext();
  return (
    <Card title="Milestones">
      {input.caseRecord.milestones.map(milestone => {
        const {text, tone, state} = getMilestoneDetailBadge(
          milestone,
          input.now,
          input.bankHolidays,
        );
        return (
          <ListRow
            key={milestone.id}
            icon={MILESTONE_ICONS[state]}
            tone={tone}
            title={MILESTONE_LABELS[milestone.kind]}
            caption={joinLabelParts(
              getMilestoneCaption(milestone),
              MILESTONE_BASIS_LABELS[milestone.basis],
            )}>
            <Badge tone={tone}>{text}</Badge>
            {isMilestoneOpen(milestone) && (
              <Button
                variant="text"
                size="small"
                onClick={() => openEventForm({type: 'milestoneWaived', targetId: milestone.id})}>
                Waive
              </Button>
            )}
          </ListRow>
        );
      })}
    </Card>
  );
}
