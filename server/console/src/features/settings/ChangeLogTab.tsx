import {formatDateTime} from '@dewmark/domain';
import {keepPreviousData} from '@tanstack/react-query';
import {api, type Schemas} from '@/api';
import {
  Card,
  ChangeList,
  type Column,
  Pagination,
  QueryResult,
  Stack,
  Table,
  useCursorPagination,
} from '@/ui';

const PAGE_SIZE = 25;

const COLUMNS: Column<Schemas['AdminLogEntry']>[] = [
  {
    header: 'Change',
    renderCell: ({detail, changes}) => (
      <Stack gap="xs">
        <strong>{detail}</strong>
        {changes.length > 0 && <ChangeList changes={changes} />}
      </Stack>
    ),
  },
  {header: 'By', renderCell: ({actor}) => actor.displayName},
  {header: 'When', isSingleLine: true, renderCell: ({at}) => formatDateTime(at)},
];

/** Has no empty state, because sign-up writes the first entry. */
export function ChangeLogTab() {
  const pagination = useCursorPagination();
  const query = api.useQuery(
    'get',
    '/admin-log',
    {params: {query: {cursor: pagination.cursor, limit: PAGE_SIZE}}},
    {placeholderData: keepPreviousData},
  );

  return (
    <Card
      title="Change log"
      description="Every change to users and settings, newest first. Entries cannot be edited or removed."
      isFlush>
      <QueryResult query={query}>
        {({items, nextCursor}) => (
          <>
            <Table label="Changes" columns={COLUMNS} rows={items} getRowId={entry => entry.id} />
            <Pagination pagination={pagination} nextCursor={nextCursor} />
          </>
        )}
      </QueryResult>
    </Card>
  );
}
