import {IoCheckmarkDone} from 'react-icons/io5';
import {api} from '@/api';
import {POLLING_OPTIONS, useCaseColumns} from '@/features/cases';
import {Card, EmptyState, LinkButton, QueryResult, Table} from '@/ui';

const ROW_COUNT = 6;

export function NextDeadlinesCard() {
  const columns = useCaseColumns([
    'property',
    'hazards',
    'nextMilestone',
    'clock',
    'assignee',
    'survey',
  ]);
  const query = api.useQuery(
    'get',
    '/overview/cases',
    {params: {query: {view: 'open', limit: ROW_COUNT}}},
    POLLING_OPTIONS,
  );
  return (
    <Card
      title="Next deadlines"
      actions={
        <LinkButton variant="text" size="small" to="/cases">
          All cases
        </LinkButton>
      }
      isFlush>
      <QueryResult query={query}>
        {({items}) =>
          items.length > 0 ? (
            <Table label="Next deadlines" columns={columns} rows={items} getRowId={row => row.id} />
          ) : (
            <EmptyState
              icon={IoCheckmarkDone}
              title="No open cases"
              message="Choose New case when a tenant reports a problem. Its deadlines appear here."
            />
          )
        }
      </QueryResult>
    </Card>
  );
}
