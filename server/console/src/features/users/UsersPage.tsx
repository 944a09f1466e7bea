import {formatCount} from '@dewmark/domain';
import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {IoAdd, IoSearchOutline} from 'react-icons/io5';
import {api} from '@/api';
import {useSession} from '@/session';
import {
  Button,
  Card,
  createOptions,
  EmptyState,
  FilterPills,
  Page,
  Pagination,
  QueryResult,
  Row,
  SearchField,
  useCursorPagination,
} from '@/ui';
import {NewUserDialog} from './NewUserDialog';
import {UserTable} from './UserTable';

const FILTER_LABELS = {
  all: 'All',
  active: 'Active',
  disabled: 'Disabled',
  unsynced: 'Unsynced',
};

export function UsersPage() {
  const {organisation} = useSession();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('all');
  const [isCreatingUser, setIsCreatingUser] = useState(false);
  const pagination = useCursorPagination(`${filter}:${search}`);
  const query = api.useQuery(
    'get',
    '/users',
    {params: {query: {search, filter, cursor: pagination.cursor}}},
    {placeholderData: keepPreviousData},
  );
  const activeUserCount = organisation.members.filter(member => !member.disabled).length;

  function clearFilters() {
    setSearch('');
    setFilter('all');
  }

  return (
    <Page
      title="Users"
      subtitle={`${formatCount(activeUserCount, 'active user')} · Organisation code ${organisation.orgCode}`}
      actions={
        <Button variant="primary" icon={IoAdd} onClick={() => setIsCreatingUser(true)}>
          New user
        </Button>
      }>
      <Row gap="md">
        <SearchField label="Search name or username" value={search} onChange={setSearch} />
        <FilterPills
          label="Show"
          options={createOptions(FILTER_LABELS)}
          value={filter}
          onChange={setFilter}
        />
      </Row>
      <Card isFlush>
        <QueryResult query={query}>
          {({items, nextCursor}) =>
            items.length > 0 ? (
              <>
                <UserTable users={items} />
                <Pagination pagination={pagination} nextCursor={nextCursor} />
              </>
            ) : (
              <EmptyState
                icon={IoSearchOutline}
                title="No users match"
                message="Check the spelling, or choose another filter."
                action={<Button onClick={clearFilters}>Show all users</Button>}
              />
            )
          }
        </QueryResult>
      </Card>
      {isCreatingUser && <NewUserDialog onClose={() => setIsCreatingUser(false)} />}
    </Page>
  );
}
