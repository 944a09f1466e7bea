import {type FieldChange, formatDateTime} from '@dewmark/domain';
import {keepPreviousData} from '@tanstack/react-query';
import {IoArrowForward} from 'react-icons/io5';
import {api, type Schemas} from '@/api';
import {Card, type Column, Pagination, QueryResult, Table, useCursorPagination} from '@/ui';
import styles from './Settings.module.css';

const PAGE_SIZE = 25;

function ChangeLine({label, before, after}: FieldChange) {
  return (
    <p className={styles.change}>
      {label}: {before !== null && <del>{before}</del>}{' '}
      {before !== null && after !== null && <IoArrowForward />}{' '}
      {after !== null && <ins>{after}</ins>}
    </p>
  );
}

const COLUMNS: Column<Schemas['AdminLogEntry']>[] = [
  {
    header: 'Change',
    renderCell: ({detail, changes}) => (
      <>
        <strong>{detail}</strong>
        {changes.map((change, index) => (
          <ChangeLine key={index} {...change} />
        ))}
      </>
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
