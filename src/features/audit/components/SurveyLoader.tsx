import type {ReactNode} from 'react';
import type {CaseDetail, SurveyDetail} from '../../../services/session';
import {ScrollContent} from '../../../shared/components/layout';
import {EmptyState, LoadErrorState, SkeletonCards} from '../../../shared/components/ui';
import {useSurvey} from '../../../shared/hooks';
import {CaseLoader} from '../../casework';

export interface SurveyProps {
  survey: SurveyDetail;
  caseDetail: CaseDetail;
}

interface SurveyLoaderProps {
  surveyId: string;
  /** Shown above the loading, error and not-found states. */
  fallbackHeader: ReactNode;
  children(props: SurveyProps): ReactNode;
}

export function SurveyLoader({surveyId, fallbackHeader, children}: SurveyLoaderProps) {
  const {data: survey, status, refetch} = useSurvey(surveyId);
  if (survey) {
    return (
      <CaseLoader caseId={survey.record.caseId} fallbackHeader={fallbackHeader}>
        {caseDetail => children({survey, caseDetail})}
      </CaseLoader>
    );
  }
  return (
    <>
      {fallbackHeader}
      <ScrollContent>
        {status === 'pending' && <SkeletonCards />}
        {status === 'error' && (
          <LoadErrorState title="This survey could not be opened" onRetry={refetch} />
        )}
        {status === 'success' && (
          <EmptyState
            icon="document-text-outline"
            tone="neutral"
            title="This survey is no longer on this device"
            message="Its case was reassigned, or its changes moved to a new correction. Go back and check the case."
          />
        )}
      </ScrollContent>
    </>
  );
}
