import type {ReactNode} from 'react';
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
  const {data: caseDetail, status, refetch} = useCase(caseId);
  if (caseDetail) {
    return children(caseDetail);
  }
  return (
    <>
      {fallbackHeader}
      <ScrollContent>
        {status === 'pending' && <SkeletonCards />}
        {status === 'error' && (
          <LoadErrorState title="This case could not be opened" onRetry={refetch} />
        )}
        {status === 'success' && (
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
