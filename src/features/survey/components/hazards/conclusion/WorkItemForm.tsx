import type {WorkItem} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../../shared/components/layout';
import {Card, IconCircle, ListRow} from '../../../../../shared/components/ui';
import {SPACING} from '../../../../../theme';
import {describeWork, WorkItemFields} from '../../../../casework';
import {removeItem} from '../../../draft/surveyEdits';
import {useDraft, useItem, useUpdateItem} from '../../../hooks/useDraft';
import {DateRangeFields} from '../../fields/DateRangeFields';
import {DeleteButton} from '../../fields/DeleteButton';

function ExpandedFields({workItem}: {workItem: WorkItem}) {
  const updateWorkItem = useUpdateItem('workItem', workItem.id);
  const roomNames = useDraft(({record}) => record.rooms.map(room => room.name));
  return (
    <>
      <WorkItemFields workItem={workItem} roomNames={roomNames} onChange={updateWorkItem} />
      <DateRangeFields
        startLabel="Target start"
        endLabel="Target finish"
        startDate={workItem.targetStartDate}
        endDate={workItem.targetFinishDate}
        onChange={({startDate, endDate}) =>
          updateWorkItem({targetStartDate: startDate, targetFinishDate: endDate})
        }
      />
    </>
  );
}

interface WorkItemFormProps {
  workItemId: string;
  name: string;
  isExpanded: boolean;
  onToggle(): void;
}

export function WorkItemForm({workItemId, name, isExpanded, onToggle}: WorkItemFormProps) {
  const workItem = useItem('workItem', workItemId);
  if (!workItem) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Stack flex={1}>
          <ListRow
            title={isExpanded ? name : workItem.description || name}
            subtitle={isExpanded ? undefined : describeWork(workItem)}
            leading={<IconCircle icon={isExpanded ? 'chevron-up' : 'create-outline'} />}
            onPress={onToggle}
          />
        </Stack>
        <DeleteButton itemName={name} edit={removeItem('workItem', workItemId)} />
      </Row>
      {isExpanded && <ExpandedFields workItem={workItem} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
});
