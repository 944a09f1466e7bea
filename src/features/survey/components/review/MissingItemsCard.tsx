import {
  findMissingItems,
  formatCount,
  formatSurveyCounts,
  SURVEY_STEP_LABELS,
} from '@dewmark/domain';
import {
  AppText,
  Card,
  DividedList,
  Icon,
  IconCircle,
  ListRow,
} from '../../../../shared/components/ui';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';

export function MissingItemsCard() {
  const {openStep} = useDraftEditor();
  const {record, caseHazardTypes} = useDraft(draft => draft);
  const missingItems = findMissingItems(record, caseHazardTypes);
  if (missingItems.length === 0) {
    return (
      <Card
        title="Ready to finalise"
        subtitle={formatSurveyCounts(record)}
        accessory={<IconCircle icon="checkmark" tone="success" size={40} isSolid />}>
        <AppText color="secondaryText">
          Finalising locks this survey and queues it to be sealed. It needs no connection. After
          that, any change is a correction.
        </AppText>
      </Card>
    );
  }
  return (
    <Card
      title={`${formatCount(missingItems.length, 'item')} to finish before you finalise`}
      subtitle={formatSurveyCounts(record)}>
      <DividedList>
        {missingItems.map(({step, itemId, message}, index) => (
          <ListRow
            key={index}
            title={message}
            subtitle={`Open in ${SURVEY_STEP_LABELS[step]}`}
            leading={<IconCircle icon="alert" tone="warning" />}
            trailing={<Icon name="chevron-forward" size={18} color="secondaryText" />}
            onPress={() => openStep(step, itemId === null ? null : {itemId})}
          />
        ))}
      </DividedList>
    </Card>
  );
}
