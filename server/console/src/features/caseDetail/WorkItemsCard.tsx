import {listWorkItems, type WorkItemProgress} from '@dewmark/domain';
import {useWorkColumns} from '@/features/cases';
import {Button, Card, type Column, Table} from '@/ui';
import {useCaseContext} from './useCaseContext';

export function WorkItemsCard() {
  const {input, openEventForm} = useCaseContext();
  const workColumns = useWorkColumns();
  const workItems = listWorkItems(input);
  if (workItems.length === 0) {
    return null;
  }

  const actionColumn: Column<WorkItemProgress> = {
    header: 'Actions',
    isActions: true,
    renderCell: ({id, description}) => (
      <Button
        variant="text"
        size="small"
        aria-label={`Update ${description}`}
        onClick={() => openEventForm({type: 'workItemUpdated', targetId: id})}>
        Update
      </Button>
    ),
  };
  return (
    <Card title="Work" isFlush>
      <Table
        label="Work items"
        columns={[...workColumns, actionColumn]}
        rows={workItems}
        getRowId={item => item.id}
      />
    </Card>
  );
}
