import type {WorkItem} from '@dewmark/domain';
import {useState} from 'react';
import {DateField, FieldRow, MIN_DATE_FIELD_WIDTH} from '../../../../shared/components/form';
import {Row, Stack} from '../../../../shared/components/layout';
import {IconButton, ListRow} from '../../../../shared/components/ui';
import {describeWork, WorkItemFields} from './WorkItemFields';

interface WorkItemEditorProps {
  workItem: WorkItem;
  getError(field: keyof WorkItem): string | undefined;
  onChange(changes: Partial<WorkItem>): void;
  onRemove(): void;
}

/** The target dates are always in view. The other fields open for a new item, or on request. */
export function WorkItemEditor({workItem, getError, onChange, onRemove}: WorkItemEditorProps) {
  const {description} = workItem;
  const [isExpanded, setIsExpanded] = useState(description === '');
  const title = description.trim() || 'New work item';
  return (
    <Stack role="group" aria-label={title}>
      <ListRow
        title={title}
        subtitle={describeWork(workItem)}
        trailing={
          <Row gap="none">
            {!isExpanded && (
              <IconButton
                icon="create-outline"
                label={`Edit ${title}`}
                color="brand"
                onPress={() => setIsExpanded(true)}
              />
            )}
            <IconButton
              icon="trash-outline"
              label={`Delete ${title}`}
              color="secondaryText"
              onPress={onRemove}
            />
          </Row>
        }
      />
      {isExpanded && (
        <WorkItemFields
          workItem={workItem}
          descriptionError={getError('description')}
          onChange={onChange}
        />
      )}
      <FieldRow minFieldWidth={MIN_DATE_FIELD_WIDTH}>
        <DateField
          label="Target start"
          value={workItem.targetStartDate}
          error={getError('targetStartDate')}
          onChange={targetStartDate => onChange({targetStartDate})}
        />
        <DateField
          label="Target finish"
          value={workItem.targetFinishDate}
          error={getError('targetFinishDate')}
          onChange={targetFinishDate => onChange({targetFinishDate})}
        />
      </FieldRow>
    </Stack>
  );
}
