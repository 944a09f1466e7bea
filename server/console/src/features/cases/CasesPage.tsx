import {keepPreviousData} from '@tanstack/react-query';
import {IoAdd, IoBriefcaseOutline, IoSearchOutline} from 'react-icons/io5';
import {api} from '@/api';
import {
  Button,
  Card,
  EmptyState,
  LinkButton,
  Page,
  Pagination,
  QueryResult,
  useCursorPagination,
} from '@/ui';
import {CaseFilters} from './CaseFilters';
import {CaseTable} from './CaseTable';
import {ExportMenu} from './ExportMenu';
import {POLLING_OPTIONS} from './polling';
import {RefreshFailureBanner} from './RefreshFailureBanner';
import {type CaseFilter, useCaseFilter} from './useCaseFilter';

const PAGE_SIZE = 50;

function NoCases({filter, onShowAll}: {filter: CaseFilter; onShowAll: () => void}) {
  const {view, search, assigneeId, hazardType, status} = filter;
  if (search || assigneeId || hazardType || status || (view !== 'open' && view !== 'all')) {
    return (
      <EmptyState
        icon={IoSearchOutline}
        title="No cases match"
        message="Check the spelling, or choose other filters. Closed cases are under Closed and All."
        action={<Button onClick={onShowAll}>Show all cases</Button>}
      />
    );
  }
  return (
    <EmptyState
      icon={IoBriefcaseOutline}
      title="No open cases"
      message="Add a case when a tenant reports a problem, or import the ones in your spreadsheet."
      action={<LinkButton to="/cases/import">Import cases</LinkButton>}
    />
  );
}

export function CasesPage() {
  const {filter, updateFilter, showAllCases} = useCaseFilter();
  const pagination = useCursorPagination(JSON.stringify(filter));
  const query = api.useQuery(
    'get',
    '/overview/cases',
    {params: {query: {...filter, cursor: pagination.cursor, limit: PAGE_SIZE}}},
    {...POLLING_OPTIONS, placeholderData: keepPreviousData},
  );

  return (
    <Page
      title="Cases"
      subtitle="Tick cases to assign them together"
      actions={
        <>
          <LinkButton to="/cases/import">Import</LinkButton>
          <ExportMenu filter={filter} />
          <LinkButton variant="primary" icon={IoAdd} to="/cases/new">
            New case
          </LinkButton>
        </>
      }>
      <RefreshFailureBanner query={query} />
      <CaseFilters filter={filter} onChange={updateFilter} />
      <Card isFlush>
        <QueryResult query={query}>
          {({items, nextCursor}) => (
            <>
              {items.length > 0 ? (
                <CaseTable
                  rows={items}
                  sort={{key: filter.sort, direction: filter.direction}}
                  onSortChange={({key, direction}) => updateFilter({sort: key, direction})}
                />
              ) : (
                <NoCases filter={filter} onShowAll={showAllCases} />
              )}
              <Pagination pagination={pagination} nextCursor={nextCursor} />
            </>
          )}
        </QueryResult>
      </Card>
    </Page>
  );
}
