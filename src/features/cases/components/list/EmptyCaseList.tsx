import {isDeepEqual} from '@dewmark/domain';
import {useQuery} from '@tanstack/react-query';
import {Button, EmptyState, LoadErrorState, SkeletonCards} from '../../../../shared/components/ui';
import {ANY_CASE_QUERY_KEY, useSession} from '../../../../shared/hooks';
import {useSyncSummary} from '../../../sync';
import type {CaseListState} from '../../hooks/useCaseList';
import {DEFAULT_LIST_FILTERS} from '../../listFilters';

function useTotalCaseCount() {
  const {cases} = useSession();
  return useQuery({
    queryKey: [...ANY_CASE_QUERY_KEY, 'totalCount'],
    queryFn: async () => (await cases.listCases({}, {limit: 0})).totalCount,
  });
}

/** Explains why the list has no rows. */
export function EmptyCaseList({list}: {list: CaseListState}) {
  const totalCount = useTotalCaseCount();
  const hasCompletedPull = useSyncSummary(summary => summary.hasCompletedPull);
  const canPull = useSyncSummary(summary => summary.isOnline && summary.lastError === null);

  if (list.status === 'error') {
    return <LoadErrorState title="Your cases could not be loaded" onRetry={list.reloadRows} />;
  }
  if (list.status === 'pending' || totalCount.isPending || (!hasCompletedPull && canPull)) {
    return <SkeletonCards cardCount={4} />;
  }
  if (totalCount.data === 0) {
    return (
      <EmptyState
        icon="briefcase-outline"
        title="No cases yet — create one or wait for assignment"
        message={
          hasCompletedPull
            ? 'You can create a case and survey it with no connection.'
            : 'Any cases assigned to you will download when this device can sync.'
        }
      />
    );
  }
  if (isDeepEqual(list.filters, DEFAULT_LIST_FILTERS)) {
    return (
      <EmptyState icon="checkmark-done-outline" tone="success" title="Every case is closed">
        <Button
          label="Show closed cases"
          variant="secondary"
          onPress={() => list.updateFilters({status: 'closed'})}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No cases match"
      message="Check the address or UPRN, or change the filters.">
      <Button
        label="Clear filters"
        variant="secondary"
        onPress={() => list.updateFilters(DEFAULT_LIST_FILTERS)}
      />
    </EmptyState>
  );
}
