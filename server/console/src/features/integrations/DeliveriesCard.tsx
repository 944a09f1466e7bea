import {formatCount, formatDateTime} from '@dewmark/domain';
import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {IoFileTrayOutline} from 'react-icons/io5';
import {Link} from 'react-router';
import {api} from '@/api';
import {
  Button,
  Caption,
  Card,
  type Column,
  createOptions,
  EmptyState,
  FilterPills,
  Pagination,
  QueryResult,
  Table,
  useCursorPagination,
} from '@/ui';
import {DeliveryDialog} from './DeliveryDialog';
import {type Delivery, DeliveryBadge, EVENT_LABELS} from './deliveryDisplay';

const PAGE_SIZE = 25;
const REFRESH_INTERVAL_MS = 5000;
const FILTER_OPTIONS = createOptions({all: 'All', pending: 'Waiting', failed: 'Failed'});

const EMPTY_TEXTS = {
  all: {title: 'No deliveries yet', message: 'Send a test to check that your system answers.'},
  pending: {
    title: 'Nothing is waiting',
    message: 'An event is listed here until it is delivered or its retries end.',
  },
  failed: {title: 'Nothing has failed', message: 'An event is listed here when its retries end.'},
};

type Filter = keyof typeof EMPTY_TEXTS;

const COLUMNS: Column<Delivery>[] = [
  {
    header: 'Event',
    renderCell: ({event: {type, data}}) => (
      <>
        <strong>{EVENT_LABELS[type]}</strong>
        {type !== 'endpoint.test' && (
          <Caption>
            <Link to={`/cases/${data.caseId}`}>{data.externalRef ?? `UPRN ${data.uprn}`}</Link>
          </Caption>
        )}
      </>
    ),
  },
  {header: 'When', isSingleLine: true, renderCell: ({event}) => formatDateTime(event.timestamp)},
  {header: 'Status', renderCell: delivery => <DeliveryBadge delivery={delivery} />},
  {
    header: 'Result',
    renderCell: ({lastResult, attemptCount}) => (
      <>
        {lastResult}
        <Caption>
          {attemptCount > 0 ? formatCount(attemptCount, 'attempt') : 'Not sent yet'}
        </Caption>
      </>
    ),
  },
];

export function DeliveriesCard() {
  const [filter, setFilter] = useState<Filter>('all');
  const [selectedDelivery, setSelectedDelivery] = useState<Delivery | null>(null);
  const pagination = useCursorPagination(filter);
  const status = filter === 'all' ? undefined : filter;
  const query = api.useQuery(
    'get',
    '/webhook/deliveries',
    {params: {query: {status, cursor: pagination.cursor, limit: PAGE_SIZE}}},
    {placeholderData: keepPreviousData, refetchInterval: REFRESH_INTERVAL_MS},
  );

  const actionsColumn: Column<Delivery> = {
    header: 'Actions',
    isActions: true,
    renderCell: delivery => (
      <Button size="small" onClick={() => setSelectedDelivery(delivery)}>
        Details
      </Button>
    ),
  };

  return (
    <Card
      title="Deliveries"
      description="The last 30 days. An event that is not accepted is retried for three days."
      actions={
        <FilterPills label="Status" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      }
      isFlush>
      <QueryResult query={query}>
        {({items, nextCursor}) => (
          <>
            {items.length > 0 ? (
              <Table
                label="Deliveries"
                columns={[...COLUMNS, actionsColumn]}
                rows={items}
                getRowId={({event}) => event.id}
              />
            ) : (
              <EmptyState icon={IoFileTrayOutline} {...EMPTY_TEXTS[filter]} />
            )}
            <Pagination pagination={pagination} nextCursor={nextCursor} />
          </>
        )}
      </QueryResult>
      {selectedDelivery && (
        <DeliveryDialog delivery={selectedDelivery} onClose={() => setSelectedDelivery(null)} />
      )}
    </Card>
  );
}
