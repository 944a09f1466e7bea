import {keepPreviousData} from '@tanstack/react-query';
import {IoConstructOutline} from 'react-icons/io5';
import {api, type Schemas} from '@/api';
import {CaseLink, POLLING_OPTIONS, useWorkColumns} from '@/features/cases';
import {type Column, type CursorPagination, EmptyState, Pagination, QueryResult, Table} from '@/ui';

const PROPERTY_COLUMN: Column<Schemas['OutstandingWork']> = {
  header: 'Property',
  renderCell: work => <CaseLink {...work} />,
};

interface OutstandingWorksProps {
  /** The number of cases whose work items are listed. */
  caseCount: number;
  pagination?: CursorPagination;
}

export function OutstandingWorks({caseCount, pagination}: OutstandingWorksProps) {
  const workColumns = useWorkColumns();
  const query = api.useQuery(
    'get',
    '/overview/works',
    {params: {query: {limit: caseCount, cursor: pagination?.cursor}}},
    {...POLLING_OPTIONS, placeholderData: keepPreviousData},
  );
  return (
    <QueryResult query={query}>
      {({items, nextCursor}) => (
        <>
          {items.length > 0 ? (
            <Table
              label="Outstanding works"
              columns={[PROPERTY_COLUMN, ...workColumns]}
              rows={items}
              getRowId={work => `${work.caseId}:${work.id}`}
            />
          ) : (
            <EmptyState
              icon={IoConstructOutline}
              title="No work is outstanding"
              message="Work that an investigation identifies is listed here until it is finished."
            />
          )}
          {pagination && <Pagination pagination={pagination} nextCursor={nextCursor} />}
        </>
      )}
    </QueryResult>
  );
}
