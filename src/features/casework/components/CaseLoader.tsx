import {useState, type ReactNode} from 'react';
import type {CaseDetail} from '../../../services/session';
import {ScrollContent} from '../../../shared/components/layout';
import {EmptyState, LoadErrorState, SkeletonCards} from '../../../shared/components/ui';
import {useCase} from '../../../shared/hooks';

interface CaseLoaderProps {
  caseId: string;
  /** Shown above the loading, error and not-found states. */
  fallbackHeader?: ReactNode;
  children(caseDetail: CaseDetail): ReactNode;
}

export function CaseLoader({caseId, fallbackHeader, children}: CaseLoaderProps) {
  const {
    data: caseDetail,
    isPending,
    isStale,
    isFetchedAfterMount,
    isError,
    refetch,
  } = useCase(caseId);
  // A form reads its initial values once, so it must not start from an outdated cache entry.
  const [wasStaleOnMount] = useState(isStale);
  const isLoading = isPending || (wasStaleOnMount && !isFetchedAfterMount);
  if (caseDetail && !isLoading) {
    return children(caseDetail);
  }
  return (
    <>
      {fallbackHeader}
      <ScrollContent>
        {isLoading && <SkeletonCards />}
        {!isLoading && isError && (
          <LoadErrorState title="This case could not be opened" onRetry={refetch} />
        )}
        {!isLoading && !isError && (
          <EmptyState
            icon="swap-horizontal-outline"
            tone="neutral"
            title="This case is no longer on this device"
            message="It was reassigned, or closed more than 90 days ago. The office keeps its history."
          />
        )}
      </ScrollContent>
    </>
  );
}
