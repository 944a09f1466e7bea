import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {CasePage, CaseRow} from '../../../services/session';
import {ANY_CASE_QUERY_KEY, useNow, useSession} from '../../../shared/hooks';
import {convertToCaseFilter, DEFAULT_LIST_FILTERS, type ListFilters} from '../listFilters';

const CASE_LIST_QUERY_KEY = [...ANY_CASE_QUERY_KEY, 'caseList'];

function selectRows({pages}: InfiniteData<CasePage>): CaseRow[] {
  return pages.flatMap(page => page.rows);
}

export function useCaseList() {
  const {cases} = useSession();
  const queryClient = useQueryClient();
  const now = useNow();
  const isFocused = useIsFocused();
  const [filters, setFilters] = useState(DEFAULT_LIST_FILTERS);
  const rowFilter = convertToCaseFilter(filters);
  const countFilter = {...rowFilter, clockState: undefined};

  const rowsQuery = useInfiniteQuery({
    queryKey: [...CASE_LIST_QUERY_KEY, 'rows', rowFilter],
    queryFn: ({pageParam}) => cases.listCases(rowFilter, {offset: pageParam}),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: selectRows,
    placeholderData: keepPreviousData,
    subscribed: isFocused,
  });
  const countsQuery = useQuery({
    queryKey: [...CASE_LIST_QUERY_KEY, 'counts', countFilter],
    queryFn: () => cases.countClockStates(countFilter),
    placeholderData: keepPreviousData,
    subscribed: isFocused,
  });

  // The counts, and the rows that match a clock or Today filter, depend on the time.
  useEffect(() => {
    void queryClient.invalidateQueries({queryKey: CASE_LIST_QUERY_KEY}, {cancelRefetch: false});
  }, [queryClient, now]);

  return {
    now,
    filters,
    rows: rowsQuery.data,
    counts: countsQuery.data,
    status: rowsQuery.status,
    updateFilters: (changes: Partial<ListFilters>) =>
      setFilters(current => ({...current, ...changes})),
    reloadRows: rowsQuery.refetch,
    loadNextPage() {
      if (rowsQuery.hasNextPage && !rowsQuery.isFetchingNextPage) {
        void rowsQuery.fetchNextPage();
      }
    },
  };
}

export type CaseListState = ReturnType<typeof useCaseList>;
