import {
  formatShortDate,
  isWorkOutstanding,
  joinLabelParts,
  listWorkItems,
  WORK_KIND_LABELS,
  WORK_STATUS_LABELS,
  type WorkItemProgress,
  type WorkStatus,
} from '@dewmark/domain';
import {Row, Stack} from '../../../../shared/components/layout';
import {Badge, Caption, Card, DividedList, Icon, Touchable} from '../../../../shared/components/ui';
import type {Tone} from '../../../../theme';
import {PhotoStrip} from '../../../capture';
import type {CaseSectionProps} from '../../hooks/useCaseActions';
import {StatusRow} from './StatusRow';

const WORK_STATUS_TONES: Record<WorkStatus, Tone> = {
  notStarted: 'neutral',
  arranged: 'info',
  started: 'info',
  completed: 'success',
  notRequired: 'neutral',
};

function describeWorkItem(item: WorkItemProgress): string {
  const {completedDate, targetFinishDate, orderReference} = item;
  const target = targetFinishDate && `Finish by ${formatShortDate(targetFinishDate)}`;
  return joinLabelParts(
    WORK_KIND_LABELS[item.kind],
    item.roomName,
    completedDate ? `Done ${formatShortDate(completedDate)}` : target,
    item.contractor,
    orderReference && `Order ${orderReference}`,
  );
}

export function WorkItemsCard({input, actions}: CaseSectionProps) {
  const workItems = listWorkItems(input);
  if (workItems.length === 0) {
    return null;
  }
  const outstandingCount = workItems.filter(isWorkOutstanding).length;
  return (
    <Card
      title="Work"
      accessory={
        <Caption>
          {outstandingCount > 0
            ? `${outstandingCount} of ${workItems.length} outstanding`
            : 'Nothing outstanding'}
        </Caption>
      }>
      <DividedList>
        {workItems.map(item => (
          <Stack key={item.id} gap="sm">
            <Touchable
              accessibilityHint="Updates its progress"
              onPress={() => actions.openEventForm('workItemUpdated', item.id)}>
              <StatusRow
                title={item.description}
                caption={describeWorkItem(item)}
                badge={
                  <Row gap="xs">
                    <Badge
                      label={WORK_STATUS_LABELS[item.status]}
                      tone={WORK_STATUS_TONES[item.status]}
                    />
                    <Icon name="chevron-forward" size={16} color="secondaryText" />
                  </Row>
                }
              />
            </Touchable>
            {item.photo && <PhotoStrip caseId={input.caseRecord.id} photos={[item.photo]} />}
          </Stack>
        ))}
      </DividedList>
    </Card>
  );
}
