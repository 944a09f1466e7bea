import {
  createWorkItem,
  joinLabelParts,
  suggestWorkItems,
  type WorkSuggestion,
} from '@dewmark/domain';
import {useState} from 'react';
import {Field} from '../../../../../shared/components/form';
import {Button, Card, DividedList, IconCircle, ListRow} from '../../../../../shared/components/ui';
import {useSession} from '../../../../../shared/hooks';
import {describeWork} from '../../../../casework';
import {insertItem} from '../../../draft/surveyEdits';
import {useDraft, useDraftEditor} from '../../../hooks/useDraft';
import {WorkItemForm} from './WorkItemForm';

export function WorksForm() {
  const {createId} = useSession();
  const {editDraft} = useDraftEditor();
  const workItemIds = useDraft(({record}) => record.conclusion.workItems.map(({id}) => id));
  const suggestions = useDraft(({record}) => suggestWorkItems(record));
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function addWorkItem(suggestion?: WorkSuggestion): string {
    const workItem = createWorkItem({id: createId(), ...suggestion});
    editDraft(insertItem('workItem', workItem));
    return workItem.id;
  }

  return (
    <Card title="Works" subtitle="Add a suggestion, then tap it to edit it or set dates.">
      {workItemIds.map((id, index) => (
        <WorkItemForm
          key={id}
          workItemId={id}
          name={`Work item ${index + 1}`}
          isExpanded={id === expandedId}
          onToggle={() => setExpandedId(id === expandedId ? null : id)}
        />
      ))}
      <Button
        label="Add work item"
        icon="add"
        variant="secondary"
        onPress={() => setExpandedId(addWorkItem())}
      />
      {suggestions.length > 0 && (
        <Field label="Suggested by your findings">
          <DividedList>
            {suggestions.map(suggestion => (
              <ListRow
                key={joinLabelParts(suggestion.roomName, suggestion.description)}
                title={suggestion.description}
                subtitle={describeWork(suggestion)}
                leading={<IconCircle icon="add" tone="brand" />}
                onPress={() => addWorkItem(suggestion)}
              />
            ))}
          </DividedList>
        </Field>
      )}
    </Card>
  );
}
