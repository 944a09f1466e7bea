import {
  joinLabelParts,
  TRADE_LABELS,
  WORK_KIND_LABELS,
  type WorkItem,
  type WorkSuggestion,
} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {buildOptions, ChoiceField} from '../../../../../shared/components/form';
import {Row, Stack} from '../../../../../shared/components/layout';
import {Card, IconCircle, ListRow} from '../../../../../shared/components/ui';
import {SPACING} from '../../../../../theme';
import {removeItem} from '../../../draft/surveyEdits';
import {useDraft, useItem, useUpdateItem} from '../../../hooks/useDraft';
import {DateRangeFields} from '../../fields/DateRangeFields';
import {DeleteButton} from '../../fields/DeleteButton';
import {NoteField} from '../../fields/NoteField';
import {SelectField} from '../../fields/SelectField';
import {FieldRow} from '../../layout/FieldRow';

const WHOLE_HOME_LABEL = 'Whole home';

export function describeWork({kind, roomName, trade}: WorkSuggestion): string {
  return joinLabelParts(
    WORK_KIND_LABELS[kind],
    roomName || WHOLE_HOME_LABEL,
    trade && TRADE_LABELS[trade],
  );
}

function WorkItemFields({workItem}: {workItem: WorkItem}) {
  const updateWorkItem = useUpdateItem('workItem', workItem.id);
  const roomNames = useDraft(({record}) => record.rooms.map(room => room.name));
  const roomOptions = [...new Set(['', ...roomNames, workItem.roomName])].map(value => ({
    value,
    label: value || WHOLE_HOME_LABEL,
  }));
  return (
    <>
      <NoteField
        label="Work needed"
        value={workItem.description}
        onChangeText={description => updateWorkItem({description})}
      />
      <ChoiceField
        label="Kind"
        options={buildOptions(WORK_KIND_LABELS)}
        value={workItem.kind}
        onChange={kind => updateWorkItem({kind})}
      />
      <FieldRow minFieldWidth={190}>
        <SelectField
          label="Room"
          options={roomOptions}
          value={workItem.roomName}
          onChange={roomName => updateWorkItem({roomName})}
        />
        <SelectField
          label="Trade"
          options={buildOptions(TRADE_LABELS)}
          value={workItem.trade}
          onChange={trade => updateWorkItem({trade})}
        />
      </FieldRow>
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
      {isExpanded && <WorkItemFields workItem={workItem} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
});
