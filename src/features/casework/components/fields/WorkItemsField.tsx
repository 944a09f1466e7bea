import {
  createWorkItem,
  joinLabelParts,
  type FieldErrors,
  type WorkItem,
  type WorkSuggestion,
} from '@dewmark/domain';
import {Fragment, useState} from 'react';
import {Stack} from '../../../../shared/components/layout';
import {
  AppText,
  Button,
  ConfirmDialog,
  Divider,
  IconCircle,
  ListRow,
} from '../../../../shared/components/ui';
import {useSession} from '../../../../shared/hooks';
import {WorkItemEditor} from './WorkItemEditor';
import {describeWork} from './WorkItemFields';

interface WorkItemsFieldProps {
  workItems: readonly WorkItem[];
  /** Added with one tap. Those already in `workItems` are not offered. */
  suggestions?: readonly WorkSuggestion[];
  /** Keyed as `validateCaseEvent` keys them, for example `workItems.0.description`. */
  errors?: FieldErrors;
  onChange(workItems: WorkItem[]): void;
}

export function WorkItemsField({
  workItems,
  suggestions = [],
  errors = {},
  onChange,
}: WorkItemsFieldProps) {
  const session = useSession();
  const [itemToRemove, setItemToRemove] = useState<WorkItem | null>(null);
  const unusedSuggestions = suggestions.filter(
    ({description, roomName}) =>
      !workItems.some(item => item.description === description && item.roomName === roomName),
  );

  function addItem(suggestion?: WorkSuggestion) {
    onChange([...workItems, createWorkItem({...suggestion, id: session.createId()})]);
  }

  function updateItem({id}: WorkItem, changes: Partial<WorkItem>) {
    onChange(workItems.map(item => (item.id === id ? {...item, ...changes} : item)));
  }

  function removeItem({id}: WorkItem) {
    setItemToRemove(null);
    onChange(workItems.filter(item => item.id !== id));
  }

  return (
    <Stack gap="lg">
      {workItems.map((item, index) => (
        <Fragment key={item.id}>
          <WorkItemEditor
            workItem={item}
            getError={field => errors[`workItems.${index}.${field}`]}
            onChange={changes => updateItem(item, changes)}
            onRemove={() => (item.description === '' ? removeItem(item) : setItemToRemove(item))}
          />
          <Divider />
        </Fragment>
      ))}
      <Button label="Add work" icon="add" variant="secondary" onPress={addItem} />
      {unusedSuggestions.length > 0 && (
        <Stack gap="xs">
          <AppText variant="label">Suggested work</AppText>
          {unusedSuggestions.map(suggestion => (
            <ListRow
              key={joinLabelParts(suggestion.description, suggestion.roomName)}
              title={suggestion.description}
              subtitle={describeWork(suggestion)}
              leading={<IconCircle icon="add" tone="brand" />}
              onPress={() => addItem(suggestion)}
            />
          ))}
        </Stack>
      )}
      {itemToRemove && (
        <ConfirmDialog
          title="Delete this work item?"
          message="Its description and target dates will be deleted."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => removeItem(itemToRemove)}
          onCancel={() => setItemToRemove(null)}
        />
      )}
    </Stack>
  );
}
