import {CASE_STATUS_LABELS, getKeys, HAZARD_LABELS} from '@dewmark/domain';
import {useSearchParams} from 'react-router';
import {useSession} from '@/session';

export const VIEW_LABELS = {
  open: 'Open',
  emergency: 'Emergency',
  overdue: 'Overdue',
  dueSoon: 'Due soon',
  unassigned: 'Unassigned',
  awaitingReview: 'Awaiting review',
  outstandingWork: 'Work outstanding',
  closed: 'Closed',
  all: 'All',
};

const SORT_KEYS = ['deadline', 'address', 'reportedAt'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

/** A value that is not one of the choices is ignored, because the URL can be edited or outdated. */
function parseFilter(params: URLSearchParams, memberIds: string[]) {
  function readChoice<Value extends string>(name: string, choices: readonly Value[]) {
    return choices.find(choice => choice === params.get(name));
  }
  return {
    view: readChoice('view', getKeys(VIEW_LABELS)) ?? 'open',
    search: params.get('search') ?? '',
    assigneeId: readChoice('assigneeId', memberIds),
    hazardType: readChoice('hazardType', getKeys(HAZARD_LABELS)),
    status: readChoice('status', getKeys(CASE_STATUS_LABELS)),
    sort: readChoice('sort', SORT_KEYS) ?? 'deadline',
    direction: readChoice('direction', ['ascending', 'descending']) ?? 'ascending',
  };
}

export type CaseFilter = ReturnType<typeof parseFilter>;
/** An empty string removes the parameter. */
export type CaseFilterChanges = Partial<Record<keyof CaseFilter, string>>;

/** Keeps the case table's search, filters and sort order in the URL. */
export function useCaseFilter() {
  const memberIds = useSession().organisation.members.map(member => member.id);
  const [searchParams, setSearchParams] = useSearchParams();

  function updateFilter(changes: CaseFilterChanges) {
    // `searchParams` is stale when a click follows the blur that commits the search text.
    const currentParams = Object.fromEntries(new URLSearchParams(window.location.search));
    const entries = Object.entries({...currentParams, ...changes});
    setSearchParams(
      entries.filter(([, value]) => value !== ''),
      {replace: true},
    );
  }

  return {
    filter: parseFilter(searchParams, memberIds),
    updateFilter,
    showAllCases: () => setSearchParams({view: 'all'}),
  };
}
