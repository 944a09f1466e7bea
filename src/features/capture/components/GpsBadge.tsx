import {findGpsFixProblem, formatGpsAccuracy} from '@dewmark/domain';
import {Badge} from '../../../shared/components/ui';
import {useNow} from '../../../shared/hooks';
import {useGpsFix} from '../hooks/useGpsFix';

/** Shows the signal's quality, and keeps a recent fix ready for the camera while it is mounted. */
export function GpsBadge() {
  const {fix, isPermissionDenied} = useGpsFix();
  const problem = findGpsFixProblem(fix, Date.parse(useNow()));
  if (isPermissionDenied) {
    return <Badge label="Location off" tone="warning" icon="location-outline" />;
  }
  if (fix === null || problem === 'staleFix') {
    return <Badge label="Finding GPS" icon="locate-outline" />;
  }
  if (problem === 'mockedFix') {
    return <Badge label="GPS simulated" tone="warning" icon="warning" />;
  }
  return (
    <Badge
      label={`GPS ${formatGpsAccuracy(fix.accuracyM)}`}
      tone={problem ? 'warning' : 'success'}
      icon={problem ? 'warning' : 'locate'}
    />
  );
}
