import {formatCount, getKeys} from '@dewmark/domain';
import {keepPreviousData} from '@tanstack/react-query';
import {IoCloudUploadOutline, IoHomeOutline, IoSearchOutline} from 'react-icons/io5';
import {useSearchParams} from 'react-router';
import {api} from '@/api';
import {
  Button,
  Card,
  createOptions,
  EmptyState,
  FilterPills,
  LinkButton,
  Page,
  Pagination,
  QueryResult,
  Row,
  SearchField,
  useCursorPagination,
} from '@/ui';
import {PropertyTable} from './PropertyTable';

const PAGE_SIZE = 25;
const FILTER_LABELS = {all: 'All', openCases: 'With open cases', noPin: 'No map pin'};

function ImportLink() {
  return (
    <LinkButton variant="primary" icon={IoCloudUploadOutline} to="/properties/import">
      Import properties
    </LinkButton>
  );
}

function describeCount(totalCount: number | undefined, isFiltered: boolean): string {
  if (totalCount === undefined) {
    return 'Your property register';
  }
  return `${formatCount(totalCount, 'property', 'properties')} ${isFiltered ? 'found' : 'in your register'}`;
}

export function PropertiesPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const search = searchParams.get('search') ?? '';
  const filter = getKeys(FILTER_LABELS).find(key => key === searchParams.get('filter')) ?? 'all';
  const isFiltered = search !== '' || filter !== 'all';
  const pagination = useCursorPagination(`${filter}:${search}`);
  const query = api.useQuery(
    'get',
    '/properties',
    {params: {query: {search, filter, cursor: pagination.cursor, limit: PAGE_SIZE}}},
    {placeholderData: keepPreviousData},
  );

  if (!isFiltered && !query.isPlaceholderData && query.data?.totalCount === 0) {
    return (
      <Page title="Properties" subtitle="Your property register">
        <Card isFlush>
          <EmptyState
            icon={IoHomeOutline}
            title="No properties yet"
            message="Import your stock list from a spreadsheet. Surveyors can then find any home by its address, even offline."
            action={<ImportLink />}
          />
        </Card>
      </Page>
    );
  }

  function updateFilters(update: {search?: string; filter?: string}) {
    setSearchParams({search, filter, ...update}, {replace: true});
  }

  return (
    <Page
      title="Properties"
      subtitle={describeCount(query.data?.totalCount, isFiltered)}
      actions={<ImportLink />}>
      <Row gap="md">
        <SearchField
          label="Search address, postcode or UPRN"
          value={search}
          onChange={value => updateFilters({search: value})}
        />
        <FilterPills
          label="Show"
          options={createOptions(FILTER_LABELS)}
          value={filter}
          onChange={value => updateFilters({filter: value})}
        />
      </Row>
      <Card isFlush>
        <QueryResult query={query}>
          {({items, nextCursor}) =>
            items.length > 0 ? (
              <>
                <PropertyTable properties={items} />
                <Pagination pagination={pagination} nextCursor={nextCursor} />
              </>
            ) : (
              <EmptyState
                icon={IoSearchOutline}
                title="No properties match"
                message="Check the spelling, or choose another filter."
                action={<Button onClick={() => setSearchParams({})}>Show all properties</Button>}
              />
            )
          }
        </QueryResult>
      </Card>
    </Page>
  );
}
