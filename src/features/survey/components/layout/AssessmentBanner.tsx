import type {Assessment} from '@dewmark/domain';
import {Banner} from '../../../../shared/components/ui';

export function AssessmentBanner({assessment}: {assessment: Assessment | null}) {
  return (
    assessment && (
      <Banner tone={assessment.tone} title={assessment.label} message={assessment.detail} />
    )
  );
}
